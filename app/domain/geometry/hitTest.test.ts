import {getCountries} from '../../services/reference/countries';
import {
  getCountryOutline,
  getCountryOutlines,
} from '../../services/reference/outlines';
import {MIN_RESOLUTION} from './camera';
import {findPlaceAt} from './hitTest';
import {projectCoordinates} from './projection';

const CONTINENT_RESOLUTION = 530;

function findIdAt(
  lat,
  lon,
  resolution = CONTINENT_RESOLUTION,
  hiddenIso2s = [],
) {
  return findPlaceAt(getCountryOutlines(), projectCoordinates({lat, lon}), {
    resolution,
    hiddenIso2s: new Set(hiddenIso2s),
  })?.refId;
}

test('each of the 195 countries is selected, as a country, by a tap at the opening zoom', () => {
  const reachedStates = getCountries()
    .filter(country => country.isSovereign)
    .filter(({iso2}) => {
      const hit = findPlaceAt(
        getCountryOutlines(),
        getCountryOutline(iso2).labelBox,
        {
          resolution: CONTINENT_RESOLUTION,
          hiddenIso2s: new Set(),
        },
      );
      return hit?.refId === iso2;
    });

  expect(reachedStates).toHaveLength(195);
});

test('every region is selected by a tap at the deepest zoom', () => {
  const missedIds = getCountryOutlines()
    .flatMap(country => country.getRegions())
    .filter(({id, labelBox}) => {
      const hit = findPlaceAt(getCountryOutlines(), labelBox, {
        resolution: MIN_RESOLUTION,
        hiddenIso2s: new Set(),
      });
      return hit?.refId !== id;
    })
    .map(region => region.id);

  expect(missedIds).toEqual([]);
});

test.each([
  ['the Vatican', 41.903, 12.453, 'VA'],
  ['Monaco', 43.738, 7.424, 'MC'],
  ['Funafuti', -8.52, 179.2, 'TV'],
  ['Nauru', -0.53, 166.93, 'NR'],
  ['Maseru, inside South Africa', -29.5, 27.9, 'LS'],
  ['Cayenne', 4.5, -52.9, 'GF'],
  ['Simferopol', 44.95, 34.1, 'UA'],
  ['Laayoune', 27.15, -13.2, 'EH'],
  ['Smara', 26.74, -11.68, 'EH'],
  ['Hargeysa', 9.56, 44.06, 'XS'],
  ['Sukhumi', 43.1, 41.1, 'XA'],
  ['the Baikonur lease', 45.96, 63.3, 'KZ'],
  ['the Siachen Glacier', 35.42, 77.1, 'IN'],
])(
  'a tap on %s selects its country or territory',
  (_name, lat, lon, expectedIso2) => {
    expect(findIdAt(lat, lon)).toBe(expectedIso2);
  },
);

test.each([
  ['Russia', 67, 175, 'RU'],
  ['Russia', 67, -177, 'RU'],
  ['Fiji', -17.8, 178, 'FJ'],
  ['Fiji', -18.2, -178.8, 'FJ'],
  ['Kiribati', 1.4, 173, 'KI'],
  ['Kiribati', 1.87, -157.4, 'KI'],
])(
  '%s is selected at %d, %d beside the antimeridian',
  (_name, lat, lon, expectedIso2) => {
    expect(findIdAt(lat, lon)).toBe(expectedIso2);
  },
);

test('a tap on the White House at the deepest zoom selects Washington, D.C.', () => {
  expect(findIdAt(38.8977, -77.0365, MIN_RESOLUTION)).toBe('US-DC');
});

test('a tap selects a region once regions are drawn', () => {
  expect(findIdAt(36.2, 138, 130)).toBe('JP-20');
});

test('a tap on water within a finger of the coast selects that country', () => {
  expect(findIdAt(63, -26)).toBe('IS');
});

test('a tap on open ocean selects nothing', () => {
  expect(findIdAt(30, -45)).toBeUndefined();
});

test('a tap on a hidden territory selects no neighbour', () => {
  expect(findIdAt(42.6, 20.9, CONTINENT_RESOLUTION, ['XK'])).toBeUndefined();
});
