import {countCodePoints} from './textLength';
import {foldText} from './textSearch';
import type {RecentSearch} from './userData';

const MAX_RECENT_SEARCH_COUNT = 10;
const MIN_QUERY_LENGTH = 2;

/**
 * Returns `searches` with `search` first, in place of any query that folds to the same text.
 * A query of fewer than two characters is not added.
 */
export function addRecentSearch(
  searches: readonly RecentSearch[],
  search: RecentSearch,
): readonly RecentSearch[] {
  const query = search.query.trim();
  if (countCodePoints(query) < MIN_QUERY_LENGTH) {
    return searches;
  }
  return [
    {...search, query},
    ...searches.filter(other => foldText(other.query) !== foldText(query)),
  ].slice(0, MAX_RECENT_SEARCH_COUNT);
}
