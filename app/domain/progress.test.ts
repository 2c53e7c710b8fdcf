import {getCountries} from '../services/reference/countries';
import {computeWorldProgress} from './progress';

function computeProgress(statuses) {
  const marks = new Map(
    Object.entries(statuses).map(([refId, status]) => [refId, {refId, status}]),
  );
  return computeWorldProgress(getCountries(), marks);
}

test('one country is 0.5 percent', () => {
  expect(computeProgress({FR: 'been'}).percentage).toBe(0.5);
});

test('Been and Lived count, and Want does not', () => {
  expect(
    computeProgress({FR: 'been', DE: 'lived', PE: 'want'}).visitedCount,
  ).toBe(2);
});

test('territories and disputed territories are counted apart from the 195', () => {
  expect(computeProgress({GL: 'been', XK: 'been'})).toMatchObject({
    visitedCount: 0,
    territoryCount: 2,
  });
});

test('Russia, Türkiye, Cyprus and Greenland give 3 in the header and in the continent sum', () => {
  const {visitedCount, continents} = computeProgress({
    RU: 'been',
    TR: 'been',
    CY: 'been',
    GL: 'been',
  });

  expect(visitedCount).toBe(3);
  expect(
    continents.reduce((sum, continent) => sum + continent.visitedCount, 0),
  ).toBe(3);
});

test('a mark on an unknown code is not counted', () => {
  expect(computeProgress({ZZ: 'been'})).toMatchObject({
    visitedCount: 0,
    territoryCount: 0,
  });
});
