import type {Gazetteer} from '../../domain/import/gazetteer';
import type {PlaceQuery} from '../../domain/import/importSource';
import {getCityLookups} from '../../domain/import/matchQuery';
import type {Locale} from '../../domain/locales';
import type {City, CityMatch, Region} from '../../domain/places';
import {foldText} from '../../domain/textSearch';
import {getCountry, getIso2ForIso3} from '../reference/countries';
import {getRegion, getRegionIdForHascCode} from '../reference/regions';
import {findCitiesByName, getCitiesByIds} from '../storage/cityRepository';
import type {SqlExecutor} from '../storage/sqlDatabase';
import {
  createNameKey,
  findCountryIso2sByKey,
  findRegionIdsByKey,
} from './nameIndexes';

export interface LoadingGazetteer extends Gazetteer {
  /** Reads the cities that `queries` can refer to, in one query per kind of look-up. */
  loadCities(queries: readonly PlaceQuery[]): Promise<void>;
}

/** A list repeats its countries and regions, and folding a name is the main cost of a look-up. */
function memoize<Result>(
  lookUp: (name: string) => Result,
): (name: string) => Result {
  const results = new Map<string, Result>();
  return name => {
    const result = results.get(name) ?? lookUp(name);
    results.set(name, result);
    return result;
  };
}

function findCountryByCode(code: string): string | undefined {
  if (code.length > 3) {
    return undefined;
  }
  const upperCaseCode = code.toUpperCase();
  return getCountry(upperCaseCode)?.iso2 ?? getIso2ForIso3(upperCaseCode);
}

function getEnglishRegion(id: string): Region | undefined {
  return getRegion(id, 'en');
}

/** Returns a gazetteer for one import. Names in `locale` take precedence over other languages. */
export function createGazetteer(
  referenceDatabase: SqlExecutor,
  locale: Locale,
): LoadingGazetteer {
  const cityMatchesByName = new Map<string, readonly CityMatch[]>();
  const citiesById = new Map<number, City>();
  const getNameKey = memoize(createNameKey);

  return {
    findCountries: memoize(name =>
      findCountryIso2sByKey(getNameKey(name), locale),
    ),
    findCountryByCode,
    findRegions: memoize(name =>
      [
        name.toUpperCase(),
        ...findRegionIdsByKey(getNameKey(name), locale),
      ].flatMap(id => getEnglishRegion(id) ?? []),
    ),
    findRegionByHascCode: code =>
      getEnglishRegion(getRegionIdForHascCode(code) ?? ''),
    getRegion: getEnglishRegion,
    findCities: name => cityMatchesByName.get(name) ?? [],
    getCity: id => citiesById.get(id),

    async loadCities(queries) {
      const {names, ids} = getCityLookups(queries);
      const newNames = [...new Set(names)].filter(
        name => !cityMatchesByName.has(name),
      );
      const matchesByFoldedName = await findCitiesByName(
        referenceDatabase,
        newNames,
      );
      for (const name of newNames) {
        cityMatchesByName.set(
          name,
          matchesByFoldedName.get(foldText(name)) ?? [],
        );
      }
      for (const city of await getCitiesByIds(referenceDatabase, ids)) {
        citiesById.set(city.id, city);
      }
    },
  };
}
