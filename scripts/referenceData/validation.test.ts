import {getCountries} from '../../app/services/reference/countries';
import {validateCities, validateCountries, validateSites} from './validation';

function replaceCountryFields(iso2, fields) {
  return getCountries().map(country =>
    country.iso2 === iso2 ? {...country, ...fields} : country,
  );
}

test.each([
  ['a missing state', 'FR', {isSovereign: false}, 'state count is 194'],
  [
    'a state on another continent',
    'TR',
    {continent: 'EU'},
    'continent AS has 47 states',
  ],
  ['a negative area', 'SJ', {areaKm2: -1}, 'country SJ has areaKm2 -1'],
  [
    'a one-sided border',
    'LK',
    {neighbours: ['IN']},
    'country LK lists neighbour IN',
  ],
])('validateCountries rejects %s', (_description, iso2, fields, message) => {
  expect(() => validateCountries(replaceCountryFields(iso2, fields))).toThrow(
    message,
  );
});

test('validateCities rejects a truncated list', () => {
  expect(() => validateCities([], getCountries())).toThrow(
    'city count 0 is below the minimum 190000',
  );
});

test('validateSites rejects an unknown country code', () => {
  expect(() =>
    validateSites([{id: 7, countryIso2s: ['ZZ']}], getCountries()),
  ).toThrow('site 7 has missing or unknown countryIso2s [ZZ]');
});
