// What the build of the city tables and their queries must agree on.

export const MAX_CITY_MATCH_COUNT = 50;

/** A Latin prefix of this length or less matches tens of thousands of search keys. */
export const SHORT_PREFIX_LENGTH = 2;

/** Separates the spellings of one search key in the reference database. No name contains it. */
export const SPELLING_SEPARATOR = '\t';

/** The reference database stores coordinates as integers, at half the size of a REAL. */
export const COORDINATE_UNITS_PER_DEGREE = 100_000;

export function isShortPrefix(foldedQuery: string): boolean {
  return (
    foldedQuery.length <= SHORT_PREFIX_LENGTH && /^[a-z]+$/.test(foldedQuery)
  );
}
