import {getCountries} from './countries';
import {getFlagSvg} from './flags';

test('every country has an SVG flag', () => {
  const countriesWithoutFlag = getCountries().filter(
    ({iso2}) => !getFlagSvg(iso2)?.startsWith('<svg'),
  );

  expect(countriesWithoutFlag).toEqual([]);
});

test('an unknown code has no flag', () => {
  expect(getFlagSvg('ZZ')).toBeUndefined();
});
