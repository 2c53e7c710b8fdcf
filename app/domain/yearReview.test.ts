import {computeYearReview, getReviewYears} from './yearReview';

function createTrip(startDate, endDate, countryIso2s = []) {
  return {name: startDate, startDate, endDate, countryIso2s, cityIds: []};
}

function createHistory(trips, marks = []) {
  const countryMarks = new Map(
    marks.map(([refId, status, firstVisitedYear = null]) => [
      refId,
      {refId, status, firstVisitedYear},
    ]),
  );
  return {trips, countryMarks, cityMarks: new Map()};
}

test.each([
  [2025, 340],
  [2026, 28],
])(
  'a trip from 2025-01-26 to 2026-01-28 gives %i %i days',
  (year, expectedDayCount) => {
    const history = createHistory([createTrip('2025-01-26', '2026-01-28')]);

    expect(computeYearReview(history, year).dayCount).toBe(expectedDayCount);
  },
);

test('a first-visited year puts a country in that year without a trip', () => {
  expect(
    computeYearReview(createHistory([], [['PE', 'been', 2019]]), 2019)
      .countryIso2s,
  ).toEqual(['PE']);
});

test("a trip's country that is now Want or unmarked is left out", () => {
  const history = createHistory(
    [createTrip('2025-03-01', '2025-03-09', ['FR', 'ES', 'PT'])],
    [
      ['FR', 'lived'],
      ['ES', 'want'],
    ],
  );

  expect(computeYearReview(history, 2025).countryIso2s).toEqual(['FR']);
});

test('a country with an earlier trip or first-visited year is not first-time', () => {
  const history = createHistory(
    [
      createTrip('2025-03-01', '2025-03-09', ['FR', 'ES', 'PT']),
      createTrip('2020-03-01', '2020-03-09', ['FR']),
    ],
    [
      ['FR', 'been'],
      ['ES', 'been', 2010],
      ['PT', 'been'],
    ],
  );

  expect(computeYearReview(history, 2025).firstTimeIso2s).toEqual(['PT']);
});

test.each([
  [null, []],
  [2025, ['GB']],
])(
  'a trip in a Lived country with first-visited year %p gives the first-time countries %j',
  (firstVisitedYear, expectedIso2s) => {
    const history = createHistory(
      [createTrip('2025-03-01', '2025-03-09', ['GB'])],
      [['GB', 'lived', firstVisitedYear]],
    );

    expect(computeYearReview(history, 2025).firstTimeIso2s).toEqual(
      expectedIso2s,
    );
  },
);

test('the longest trip is chosen among the trips of the year', () => {
  const history = createHistory([
    createTrip('2025-08-01', '2025-08-03'),
    createTrip('2025-03-01', '2025-03-09'),
    createTrip('2024-01-01', '2024-06-01'),
  ]);

  expect(computeYearReview(history, 2025).longestTrip.startDate).toBe(
    '2025-03-01',
  );
});

test('getReviewYears ignores the year of a Want mark', () => {
  const history = createHistory(
    [createTrip('2024-12-25', '2025-01-02')],
    [
      ['PE', 'been', 2019],
      ['JP', 'want', 2015],
    ],
  );

  expect(getReviewYears(history)).toEqual([2025, 2024, 2019]);
});
