import {computeStreaks} from './streaks';

function createTripsInYears(...years) {
  return years.map(year => ({
    startDate: `${year}-06-01`,
    endDate: `${year}-06-02`,
  }));
}

test('there is no streak without a trip', () => {
  expect(computeStreaks([], 2026)).toBeNull();
});

test('the current streak counts back from the latest year with a trip', () => {
  expect(
    computeStreaks(createTripsInYears(2019, 2023, 2022), 2026).current,
  ).toEqual({startYear: 2022, endYear: 2023, yearCount: 2});
});

test('the best streak can be an earlier one', () => {
  expect(
    computeStreaks(createTripsInYears(2015, 2016, 2017, 2026), 2026).best,
  ).toEqual({startYear: 2015, endYear: 2017, yearCount: 3});
});

test('a trip over New Year counts for both years', () => {
  const trip = {startDate: '2024-12-25', endDate: '2025-01-02'};

  expect(computeStreaks([trip], 2026).current.yearCount).toBe(2);
});

test('a trip after the current year does not end the current streak', () => {
  expect(
    computeStreaks(createTripsInYears(2025, 2026, 2028), 2026).current,
  ).toEqual({startYear: 2025, endYear: 2026, yearCount: 2});
});
