import {
  COORDINATE_UNITS_PER_DEGREE,
  isShortPrefix,
  MAX_CITY_MATCH_COUNT,
  SPELLING_SEPARATOR,
} from '../../domain/cityIndex';
import type {City, CityMatch} from '../../domain/places';
import {
  findMatchRange,
  foldText,
  getQueryVariants,
} from '../../domain/textSearch';
import type {SqlExecutor} from './sqlDatabase';

export interface CitySearchOptions {
  query: string;
  countryIso2?: string;
  showDisputed: boolean;
}

interface CityMatchRow extends City {
  /** The alternate names that fold to the matched key, or null for a key of the city's own name. */
  spellings: string | null;
}

/** Text that ends in a Han character or a Hangul syllable. */
const EAST_ASIAN_NAME_PATTERN = /[\u4e00-\u9fff\uac00-\ud7af]$/;
const CITY_SUFFIXES = [' 시', '시', '市'];

/** Longer than any city's name. A longer query is not folded or sent to SQLite. */
const MAX_QUERY_LENGTH = 200;

/** Larger than the number of cities, so every exact name sorts before every other match. */
const EXACT_NAME_RANK_BONUS = 1_000_000;

/**
 * A large city has dozens of alternate names, so most prefixes match one ("san" matches
 * Shanghai's "Sanchajus"). Such a match sorts after the cities of about 50,000 or more
 * whose own name matches, and before smaller ones.
 */
const ALTERNATE_NAME_RANK_PENALTY = 10_000;

const CITY_COLUMNS = `
  cities.id, cities.name, coalesce(cities.ascii_name, cities.name) AS asciiName,
  cities.country_iso2 AS countryIso2, cities.population,
  CAST(cities.lat AS REAL) / ${COORDINATE_UNITS_PER_DEGREE} AS lat,
  CAST(cities.lon AS REAL) / ${COORDINATE_UNITS_PER_DEGREE} AS lon,
  (SELECT name FROM admin1_names WHERE id = cities.admin1_id) AS admin1`;

/** Returns the spelling that starts as `typedText` does, accents included, or else the first. */
function selectSpelling(spellings: string, typedText: string): string {
  const candidates = spellings.split(SPELLING_SEPARATOR);
  const prefix = typedText.trim().toLowerCase();
  return (
    candidates.find(name => name.toLowerCase().startsWith(prefix)) ??
    candidates[0]
  );
}

/**
 * Returns at most 50 cities with a name or a word of it that starts with `query`:
 * exact names first, then by population. A blank `query` matches nothing.
 */
export async function searchCities(
  database: SqlExecutor,
  {query, countryIso2, showDisputed}: CitySearchOptions,
): Promise<CityMatch[]> {
  const variants =
    query.length > MAX_QUERY_LENGTH ? [] : getQueryVariants(query);
  if (variants.length === 0) {
    return [];
  }
  const keyTable =
    countryIso2 === undefined && isShortPrefix(variants[0])
      ? 'city_short_prefix_keys'
      : 'city_search_keys';

  // With a single min(), SQLite takes `spellings` from the row that holds the minimum.
  // U+10FFFF sorts after every character, so the range holds the keys with that prefix.
  const rows = await database.query<CityMatchRow>(
    `SELECT ${CITY_COLUMNS}, matches.spellings
     FROM (
       SELECT city_rank, spellings, min(CASE
         WHEN is_whole_name AND search_key = variant.value THEN city_rank - ${EXACT_NAME_RANK_BONUS}
         WHEN spellings IS NULL THEN city_rank
         ELSE city_rank + ${ALTERNATE_NAME_RANK_PENALTY}
       END) AS sort_rank
       FROM json_each(?) AS variant
       CROSS JOIN ${keyTable} ON search_key >= variant.value AND search_key < variant.value || char(0x10FFFF)
       WHERE country_iso2 = coalesce(?, country_iso2) AND (? OR NOT is_disputed)
       GROUP BY city_rank
       ORDER BY sort_rank
       LIMIT ${MAX_CITY_MATCH_COUNT}
     ) AS matches
     JOIN cities ON cities.rank = matches.city_rank
     ORDER BY matches.sort_rank`,
    [JSON.stringify(variants), countryIso2 ?? null, Number(showDisputed)],
  );
  return rows.map(({spellings, ...city}) => ({
    city,
    alternateName:
      spellings === null || findMatchRange(city.name, query)
        ? null
        : selectSpelling(spellings, query),
  }));
}

/** Returns the cities by population. An unknown id is left out. */
export function getCitiesByIds(
  database: SqlExecutor,
  ids: readonly number[],
): Promise<City[]> {
  return database.query<City>(
    `SELECT ${CITY_COLUMNS} FROM cities
     WHERE cities.id IN (SELECT value FROM json_each(?))
     ORDER BY rank`,
    [JSON.stringify(ids)],
  );
}

/** Returns the country's 50 most populous cities. */
export function getLargestCities(
  database: SqlExecutor,
  countryIso2: string,
): Promise<City[]> {
  return database.query<City>(
    `SELECT ${CITY_COLUMNS} FROM cities
     WHERE country_iso2 = ?
     ORDER BY rank
     LIMIT ${MAX_CITY_MATCH_COUNT}`,
    [countryIso2],
  );
}

/** GeoNames has many Korean, Japanese and Chinese names only with the word for "city": 교토 시, 경주시, 横滨市. */
function getNameVariants(name: string): string[] {
  const suffixes = EAST_ASIAN_NAME_PATTERN.test(name) ? CITY_SUFFIXES : [];
  return [
    ...getQueryVariants(name),
    ...suffixes.map(suffix => foldText(name + suffix)),
  ];
}

/**
 * Maps `foldText(name)` to every city with that whole name or alternate name, by
 * population. "St Louis" also finds "Saint Louis". A name without a match has no entry.
 */
export async function findCitiesByName(
  database: SqlExecutor,
  names: readonly string[],
): Promise<Map<string, CityMatch[]>> {
  const variantsByName = Object.fromEntries(
    Array.from(new Set(names), name => [foldText(name), getNameVariants(name)]),
  );
  const rows = await database.query<CityMatchRow & {foldedName: string}>(
    `SELECT ${CITY_COLUMNS}, requested.key AS foldedName,
       iif(count(spellings) = count(*), min(spellings), NULL) AS spellings
     FROM json_each(?) AS requested
     CROSS JOIN json_each(requested.value) AS variant
     CROSS JOIN city_search_keys ON search_key = variant.value AND is_whole_name
     JOIN cities ON cities.rank = city_rank
     GROUP BY requested.key, city_rank
     ORDER BY city_rank`,
    [JSON.stringify(variantsByName)],
  );

  const matchesByName = new Map<string, CityMatch[]>();
  for (const {foldedName, spellings, ...city} of rows) {
    const matches = matchesByName.get(foldedName) ?? [];
    matches.push({
      city,
      alternateName: spellings && selectSpelling(spellings, foldedName),
    });
    matchesByName.set(foldedName, matches);
  }
  return matchesByName;
}

export interface CityCounts {
  cityCount: number;
  countryCount: number;
}

/** Counts the known cities among `ids` and the countries that they are in. */
export async function countCities(
  database: SqlExecutor,
  ids: readonly number[],
): Promise<CityCounts> {
  const [counts] = await database.query<CityCounts>(
    `SELECT count(*) AS cityCount, count(DISTINCT country_iso2) AS countryCount
     FROM cities WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return counts;
}
