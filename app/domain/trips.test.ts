import {
  addTripCity,
  getAddedPlaces,
  getRemainingPhotoCount,
  getTripErrors,
  isUpcoming,
  setTripCountries,
} from './trips';

const VALID_INPUT = {
  name: 'Christmas in Vienna',
  startDate: '2025-12-25',
  endDate: '2025-12-25',
  note: '',
};

test('a one-day trip is valid', () => {
  expect(getTripErrors(VALID_INPUT)).toEqual({});
});

test('the name limit counts code points', () => {
  expect(getTripErrors({...VALID_INPUT, name: '🌍'.repeat(80)})).toEqual({});
});

test.each([
  ['name', 'nameRequired', ' \n '],
  ['name', 'nameTooLong', 'x'.repeat(81)],
  ['note', 'noteTooLong', 'x'.repeat(10_001)],
  ['startDate', 'dateInvalid', '2025-02-30'],
  ['startDate', 'dateOutOfRange', '1899-12-31'],
  ['endDate', 'dateOutOfRange', '2101-01-01'],
  ['endDate', 'endBeforeStart', '2025-12-24'],
])('an invalid %s reports %s', (field, errorCode, value) => {
  expect(getTripErrors({...VALID_INPUT, [field]: value})).toEqual({
    [field]: errorCode,
  });
});

test('an invalid name does not hide a date error', () => {
  const input = {...VALID_INPUT, name: '', endDate: '2025-12-24'};

  expect(getTripErrors(input)).toEqual({
    name: 'nameRequired',
    endDate: 'endBeforeStart',
  });
});

test.each([
  [3, false, 7],
  [10, false, 0],
  [25, false, 0],
  [25, true, null],
])('getRemainingPhotoCount(%i, %s) is %s', (photoCount, isPro, expected) => {
  expect(getRemainingPhotoCount(photoCount, isPro)).toBe(expected);
});

test('a trip that starts today is not upcoming', () => {
  expect(isUpcoming(VALID_INPUT, '2025-12-25')).toBe(false);
});

test('addTripCity adds the country of the city once', () => {
  const places = [
    {id: 1, countryIso2: 'JP'},
    {id: 2, countryIso2: 'JP'},
  ].reduce(addTripCity, {countryIso2s: ['KR'], cityIds: []});

  expect(places).toEqual({countryIso2s: ['KR', 'JP'], cityIds: [1, 2]});
});

test('setTripCountries removes the cities of a removed country', () => {
  const places = {countryIso2s: ['JP', 'KR'], cityIds: [1, 2]};
  const cities = [
    {id: 1, countryIso2: 'JP'},
    {id: 2, countryIso2: 'KR'},
  ];

  expect(setTripCountries(places, ['KR'], cities)).toEqual({
    countryIso2s: ['KR'],
    cityIds: [2],
  });
});

test('getAddedPlaces omits the saved places', () => {
  const savedPlaces = {countryIso2s: ['JP'], cityIds: [1]};
  const places = {countryIso2s: ['JP', 'KR'], cityIds: [1, 2]};

  expect(getAddedPlaces(savedPlaces, places)).toEqual({
    countryIso2s: ['KR'],
    cityIds: [2],
  });
});
