import {
  getCountryOutline,
  getCountryOutlines,
} from '../../services/reference/outlines';
import {layOutLabels} from './labels';

/** Returns the labels of a view centred on `iso2`, in which every outline is called `name`. */
function layOutAround(iso2, resolution, name, cityDots = []) {
  const {x, y} = getCountryOutline(iso2).labelBox;
  return layOutLabels(
    getCountryOutlines(),
    {x, y, resolution, width: 390, height: 800},
    {
      getCountryName: () => name,
      getRegionName: () => name,
    },
    cityDots,
  );
}

function findLabel(iso2, resolution, name) {
  return layOutAround(iso2, resolution, name).find(({id}) => id === iso2);
}

test('a name that is wider than its country has no label', () => {
  expect(findLabel('FR', 2000, 'France')).toBeUndefined();
});

test('a name appears once its country is wide enough', () => {
  expect(findLabel('FR', 450, 'France').lines).toEqual(['France']);
});

test('a long name breaks at the space nearest its middle', () => {
  expect(findLabel('CF', 220, 'Central African Republic').lines).toEqual([
    'Central African',
    'Republic',
  ]);
});

test('a country that is smaller than its name is labelled outside', () => {
  expect(findLabel('MT', 150, 'Malta').placement).toBe('outside');
});

test('region labels replace the label of their country', () => {
  const ids = layOutAround('US', 200, 'Name').map(({id}) => id);

  expect([ids.includes('US-KS'), ids.includes('US')]).toEqual([true, false]);
});

test('a label moves off a city dot', () => {
  const labels = layOutAround('ES', 450, 'Spain', [{x: 195, y: 400}]);

  expect(labels.find(({id}) => id === 'ES').y).toBe(389);
});
