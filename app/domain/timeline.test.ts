import {buildTimeline} from './timeline';

function createTrip(name, startDate, endDate = startDate) {
  return {id: name, name, startDate, endDate};
}

function createMark(refId, status, firstVisitedYear) {
  return {kind: 'country', refId, status, firstVisitedYear};
}

function buildFrom(sources) {
  return buildTimeline({trips: [], marks: [], unescoVisits: [], ...sources});
}

test('years are ordered newest first, whatever the input order', () => {
  const trips = [
    createTrip('A', '2024-05-01'),
    createTrip('B', '2019-05-01'),
    createTrip('C', '2022-05-01'),
  ];

  const years = buildFrom({trips}).map(group => group.year);

  expect(years).toEqual([2024, 2022, 2019]);
});

test('a year lists its dated entries newest first, then its first visits', () => {
  const [{entries}] = buildFrom({
    trips: [createTrip('A', '2024-02-01'), createTrip('B', '2024-09-01')],
    unescoVisits: [{siteId: 7, visitedAt: '2024-06-01'}],
    marks: [createMark('JP', 'been', 2024)],
  });

  expect(entries).toMatchObject([
    {type: 'trip', trip: {name: 'B'}},
    {type: 'siteVisit', siteId: 7},
    {type: 'trip', trip: {name: 'A'}},
    {type: 'firstVisit', mark: {refId: 'JP'}},
  ]);
});

test('a site visit during a trip follows that trip', () => {
  const [{entries}] = buildFrom({
    trips: [createTrip('A', '2024-06-01', '2024-06-10')],
    unescoVisits: [{siteId: 7, visitedAt: '2024-06-10'}],
  });

  expect(entries.map(entry => entry.type)).toEqual(['trip', 'siteVisit']);
});

test('a trip across New Year appears in both years with its days split', () => {
  const trips = [createTrip('A', '2025-12-30', '2026-01-03')];

  expect(buildFrom({trips})).toMatchObject([
    {year: 2026, tripCount: 1, dayCount: 3},
    {year: 2025, tripCount: 1, dayCount: 2},
  ]);
});

test('a Want mark is omitted even if it has a year', () => {
  expect(buildFrom({marks: [createMark('JP', 'want', 2024)]})).toEqual([]);
});

test('undated marks and site visits are omitted', () => {
  const timeline = buildFrom({
    marks: [createMark('JP', 'been', null)],
    unescoVisits: [{siteId: 7, visitedAt: null}],
  });

  expect(timeline).toEqual([]);
});
