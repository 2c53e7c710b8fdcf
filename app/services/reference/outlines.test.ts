import {DETAIL_LEVELS} from '../../domain/geometry/outline';
import {countVertices} from '../../domain/geometry/ring';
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
