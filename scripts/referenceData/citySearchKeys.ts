import {
  isShortPrefix,
  MAX_CITY_MATCH_COUNT,
  SHORT_PREFIX_LENGTH,
} from '../../app/domain/cityIndex';
import {foldText, getSearchKeys} from '../../app/domain/textSearch';
import type {SourceCity} from './cities';
import {DISPUTED_TERRITORIES} from './corrections';

export interface CitySearchKey {
  searchKey: string;
  cityRank: number;
  countryIso2: string;
  isDisputed: boolean;
  /** False if the key starts at a later word of the name. */
  isWholeName: boolean;
  /** The other names that fold to `searchKey`. Empty for a key of the city's own name. */
  spellings: string[];
}

/** The name and the ASCII name are indexed from each word onward, and an alternate name from its start. */
export function createCitySearchKeys(
  city: SourceCity,
  cityRank: number,
): CitySearchKey[] {
  const {countryIso2} = city;
  const isDisputed = DISPUTED_TERRITORIES.includes(countryIso2);
  const keys = new Map<string, CitySearchKey>();

  function addKey(
    searchKey: string,
    isWholeName: boolean,
    spelling?: string,
  ): void {
    const key = keys.get(searchKey);
    if (key === undefined) {
      const spellings = spelling === undefined ? [] : [spelling];
      keys.set(searchKey, {
        searchKey,
        cityRank,
        countryIso2,
        isDisputed,
        isWholeName,
        spellings,
      });
      return;
    }
    key.isWholeName ||= isWholeName;
    if (
      spelling !== undefined &&
      key.spellings.length > 0 &&
      !key.spellings.includes(spelling)
    ) {
      key.spellings.push(spelling);
    }
  }

  getSearchKeys(city.name).forEach((key, index) => addKey(key, index === 0));
  getSearchKeys(city.asciiName).forEach((key, index) =>
    addKey(key, index === 0, city.asciiName),
  );
  city.alternateNames.forEach(name => addKey(foldText(name), true, name));
  keys.delete('');
  return [...keys.values()];
}

/**
 * Returns the keys that can be in the results of a short prefix: exact names, and the
 * own names of each two-character prefix's largest cities. The results of a single
 * letter are a subset of those. `keys` must be in order of `cityRank`.
 */
export function selectShortPrefixKeys(
  keys: readonly CitySearchKey[],
): CitySearchKey[] {
  const cityRanksByPrefix = new Map<string, Set<number>>();
  const selectedKeys: CitySearchKey[] = [];
  for (const key of keys.filter(({searchKey}) => isShortPrefix(searchKey[0]))) {
    const prefix = key.searchKey.slice(0, SHORT_PREFIX_LENGTH);
    const cityRanks = cityRanksByPrefix.get(prefix) ?? new Set();
    cityRanksByPrefix.set(prefix, cityRanks);

    const isOwnName = key.spellings.length === 0;
    const isExactName = key.isWholeName && key.searchKey === prefix;
    if (isExactName || (isOwnName && cityRanks.size < MAX_CITY_MATCH_COUNT)) {
      selectedKeys.push(key);
    }
    // Disputed cities do not count, so that the results stay full when they are hidden.
    if (isOwnName && !key.isDisputed) {
      cityRanks.add(key.cityRank);
    }
  }
  return selectedKeys;
}
