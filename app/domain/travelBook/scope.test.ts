import {exceedsBookLimits, selectBookTrips} from './scope';

const TRIPS = [
  {id: 'summer', startDate: '2025-07-01', endDate: '2025-07-09'},
  {id: 'newYear', startDate: '2024-12-28', endDate: '2025-01-03'},
  {id: 'spring', startDate: '2024-04-01', endDate: '2024-04-05'},
];

test.each([
  [{kind: 'all'}, ['spring', 'newYear', 'summer']],
  [{kind: 'year', year: 2024}, ['spring', 'newYear']],
  [{kind: 'year', year: 2025}, ['newYear', 'summer']],
  [{kind: 'trip', tripId: 'spring'}, ['spring']],
])('selectBookTrips for %j returns %j', (scope, expectedIds) => {
  expect(selectBookTrips(TRIPS, scope).map(trip => trip.id)).toEqual(
    expectedIds,
  );
});

test.each([
  [100, 10, false],
  [101, 0, true],
  [1, 1001, true],
])(
  'exceedsBookLimits for %d trips of %d photos is %s',
  (tripCount, photoCount, isExceeded) => {
    expect(exceedsBookLimits(Array(tripCount).fill({photoCount}))).toBe(
      isExceeded,
    );
  },
);
