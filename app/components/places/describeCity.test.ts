import {describeCityRegion} from './describeCity';

const BUENOS_AIRES = {admin1: 'Buenos Aires F.D.'};

test.each([
  ['en', 'Buenos Aires F.D.'],
  ['ar', 'Buenos Aires F.D.\u200e'],
])('describeCityRegion keeps the period last in %s', (locale, expected) => {
  expect(describeCityRegion(BUENOS_AIRES, locale)).toBe(expected);
});

test('describeCityRegion returns null for a city without a region', () => {
  expect(describeCityRegion({admin1: null}, 'ar')).toBeNull();
});
