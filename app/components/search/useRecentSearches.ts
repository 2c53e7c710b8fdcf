import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {addRecentSearch} from '../../domain/recentSearches';
import type {RecentSearch} from '../../domain/userData';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {
  getRecentSearches,
  saveRecentSearches,
} from '../../services/storage/recentSearchRepository';

const QUERY_KEY = ['recentSearches'];

type SearchesUpdate = (
  searches: readonly RecentSearch[],
) => readonly RecentSearch[];

interface RecentSearchActions {
  saveQuery: (query: string) => void;
  /** Shows a snackbar with Undo. */
  clearSearches: () => void;
}

export function useRecentSearches(): UseQueryResult<readonly RecentSearch[]> {
  const {keyValueStore} = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getRecentSearches(keyValueStore),
  });
}

export function useRecentSearchActions(): RecentSearchActions {
  const {t} = useTranslation();
  const {keyValueStore} = useServices();
  const queryClient = useQueryClient();
  const runSaveOperation = useSaveOperation();

  return useMemo(() => {
    /** Resolves to the searches before `update`. */
    async function updateSearches(
      update: SearchesUpdate,
    ): Promise<readonly RecentSearch[]> {
      const previousSearches = await getRecentSearches(keyValueStore);
      const searches = update(previousSearches);
      await saveRecentSearches(keyValueStore, searches);
      queryClient.setQueryData(QUERY_KEY, searches);
      return previousSearches;
    }

    return {
      saveQuery(query) {
        const search = {query, searchedAt: new Date().toISOString()};
        // A failure snackbar would replace the Undo of the mark that this tap also made.
        updateSearches(searches => addRecentSearch(searches, search)).catch(
          () => {},
        );
      },
      clearSearches: () =>
        runSaveOperation(async () => {
          const previousSearches = await updateSearches(() => []);
          showSnackbar(t('search.recentCleared'), [
            {
              label: t('common.undo'),
              onPress: () =>
                runSaveOperation(() => updateSearches(() => previousSearches)),
            },
          ]);
        }),
    };
  }, [keyValueStore, queryClient, runSaveOperation, t]);
}
