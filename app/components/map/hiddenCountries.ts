import {getCountries} from '../../services/reference/countries';

const NO_ISO2S: ReadonlySet<string> = new Set();
const DISPUTED_ISO2S: ReadonlySet<string> = new Set(
  getCountries()
    .filter(country => country.isDisputed)
    .map(country => country.iso2),
);

/** Returns the countries that are drawn as neutral land, without a mark, label or dot. */
export function getHiddenIso2s(showDisputed: boolean): ReadonlySet<string> {
  return showDisputed ? NO_ISO2S : DISPUTED_ISO2S;
}
