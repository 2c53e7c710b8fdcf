import * as v from 'valibot';

import type {RecentSearch} from '../../domain/userData';
import type {KeyValueStore} from '../platform/KeyValueStore';

const STORAGE_KEY = 'recentSearches';

const storedSearchesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({query: v.string(), searchedAt: v.string()})),
);

/** Returns the searches, newest first. A missing or malformed value gives an empty list. */
export async function getRecentSearches(
  store: KeyValueStore,
): Promise<readonly RecentSearch[]> {
  const result = v.safeParse(
    storedSearchesSchema,
    await store.getItem(STORAGE_KEY),
  );
  return result.success ? result.output : [];
}

export function saveRecentSearches(
  store: KeyValueStore,
  searches: readonly RecentSearch[],
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(searches));
}
