import {applyStatus, applyVisitYear, getNextStatus} from './marks';

test.each([
  [null, 'been'],
  ['been', 'want'],
  ['want', 'lived'],
  ['lived', null],
])('getNextStatus after %s is %s', (status, expectedStatus) => {
  expect(getNextStatus(status)).toBe(expectedStatus);
});

test('applyStatus keeps the first-visited year', () => {
  expect(
    applyStatus({status: 'been', firstVisitedYear: 2019}, 'lived'),
  ).toEqual({status: 'lived', firstVisitedYear: 2019});
});

test.each([
  [null, 'been'],
  [{status: 'want', firstVisitedYear: null}, 'been'],
  [{status: 'lived', firstVisitedYear: null}, 'lived'],
])('applyVisitYear on %j gives %s', (value, expectedStatus) => {
  expect(applyVisitYear(value, 2019)).toEqual({
    status: expectedStatus,
    firstVisitedYear: 2019,
  });
});

test('removing the year of an unmarked place leaves it unmarked', () => {
  expect(applyVisitYear(null, null)).toBeNull();
});
