import {DETAIL_LEVELS} from '../../domain/geometry/outline';
import {projectCoordinates} from '../../domain/geometry/projection';
import {containsPoint, countVertices} from '../../domain/geometry/ring';
import {getCountries} from './countries';
import {getCountryOutline, getCountryOutlines} from './outlines';

function getRings(outline, level) {
  return outline.getPolygons(level).flatMap(polygon => polygon.getRings());
}

test('every country and territory has an outline', () => {
  expect(getCountryOutlines().map(({id}) => id)).toEqual(
    getCountries().map(({iso2}) => iso2),
  );
});

test('the world level has at most 15,000 vertices', () => {
  const rings = getCountryOutlines().flatMap(outline =>
    getRings(outline, 'world'),
  );

  expect(countVertices(rings)).toBeLessThanOrEqual(15_000);
});

test('every country that the world level omits has a dot', () => {
  const invisibleIso2s = getCountryOutlines()
    .filter(
      outline =>
        getRings(outline, 'world').length === 0 &&
        outline.dotResolution === null,
    )
    .map(({id}) => id);

  expect(invisibleIso2s).toEqual([]);
});

test.each(['FJ', 'KI', 'NZ', 'RU', 'US'])(
  'no polygon of %s spans the map from side to side',
  iso2 => {
    const widths = DETAIL_LEVELS.flatMap(level =>
      getCountryOutline(iso2)
        .getPolygons(level)
        .map(({bounds}) => bounds[2] - bounds[0]),
    );

    expect(Math.max(...widths)).toBeLessThan(500_000);
  },
);

test.each([
  ['Moscow', 'RU-MOW', {lat: 55.75, lon: 37.62}],
  ['Gardez', 'AF-PIA', {lat: 33.6, lon: 69.23}],
  ['Ambato', 'EC-T', {lat: -1.25, lon: -78.62}],
  ['Asmara', 'ER-MA', {lat: 15.34, lon: 38.93}],
  ['Keren', 'ER-AN', {lat: 15.78, lon: 38.45}],
  ['Linden', 'GY-UD', {lat: 6.01, lon: -58.31}],
  ['Parika', 'GY-ES', {lat: 6.8, lon: -58.4}],
])('%s is in the corrected region %s', (_, expectedId, coordinates) => {
  const region = getCountryOutline(expectedId.slice(0, 2))
    .getRegions()
    .find(outline =>
      containsPoint(getRings(outline, 'fine'), projectCoordinates(coordinates)),
    );

  expect(region.id).toBe(expectedId);
});
