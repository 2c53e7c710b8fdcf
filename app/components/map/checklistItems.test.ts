import {buildChecklistItems, CHECKLIST_GROUPS} from './checklistItems';
import {getHiddenIso2s} from './hiddenCountries';

function getListedIso2s(showDisputed) {
  return CHECKLIST_GROUPS.flatMap(group =>
    buildChecklistItems(group, getHiddenIso2s(showDisputed), 'en'),
  )
    .filter(item => item.type === 'country')
    .map(item => item.key);
}

test('the groups together list all 253 countries and territories', () => {
  expect(new Set(getListedIso2s(true)).size).toBe(253);
});

test('the six disputed territories are not listed while they are hidden', () => {
  expect(getListedIso2s(false)).toHaveLength(247);
});
