import type {City} from '../places';
import {foldText} from '../textSearch';
import type {Gazetteer} from './gazetteer';

/** Where people write a region's code after a city. Elsewhere, "Berlin, US" would match SV-US in El Salvador. */
const REGION_CODE_COUNTRIES = ['AU', 'BR', 'CA', 'CH', 'DE', 'IN', 'MX', 'US'];

/** Returns the countries that `text` names or is the code of. */
export function findCountryIso2s(
  text: string,
  gazetteer: Gazetteer,
): readonly string[] {
  const iso2 = gazetteer.findCountryByCode(text);
  return iso2 === undefined ? gazetteer.findCountries(text) : [iso2];
}

/** Returns a predicate for whether a city is in the region that `text` names or abbreviates. */
export function createRegionTest(
  text: string,
  gazetteer: Gazetteer,
): (city: City) => boolean {
  const foldedText = foldText(text);
  const code = foldedText.replace(/ /g, '').toUpperCase();
  const regionIds = [
    ...gazetteer.findRegions(text).map(region => region.id),
    ...REGION_CODE_COUNTRIES.map(iso2 => `${iso2}-${code}`),
  ];

  return ({admin1, countryIso2}) => {
    if (admin1 === null) {
      return false;
    }
    if (foldText(admin1) === foldedText) {
      return true;
    }
    return gazetteer
      .findRegions(admin1)
      .some(
        region =>
          region.countryIso2 === countryIso2 && regionIds.includes(region.id),
      );
  };
}

/** Returns a predicate for whether `text` names a city's region or country. */
export function createQualifierTest(
  text: string,
  gazetteer: Gazetteer,
): (city: City) => boolean {
  const countryIso2s = findCountryIso2s(text, gazetteer);
  const isInRegion = createRegionTest(text, gazetteer);
  return city => countryIso2s.includes(city.countryIso2) || isInRegion(city);
}
