import {
  useQueryClient,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {Settings} from '../domain/userData';
import {useDatabases} from '../providers/DatabasesContext';
import {QUERY_KEYS} from '../providers/queryClient';
import {
  getSettings,
  updateSettings,
} from '../services/storage/settingsRepository';
import type {SqlDatabase} from '../services/storage/sqlDatabase';

export function createSettingsQuery(
  database: SqlDatabase,
): UseSuspenseQueryOptions<Settings> {
  return {queryKey: QUERY_KEYS.settings, queryFn: () => getSettings(database)};
}

/** Start-up loads the settings, so this never suspends. */
export function useSettings(): Settings {
  return useSuspenseQuery(createSettingsQuery(useDatabases().userDatabase))
    .data;
}

/** Like `useSettings`, but re-renders the caller only when the value of `key` changes. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  const query = createSettingsQuery(useDatabases().userDatabase);
  return useSuspenseQuery({...query, select: settings => settings[key]}).data;
}

/** Returns a function that stores `changes` and then applies them. It rejects if the write fails. */
export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  const {userDatabase} = useDatabases();
  const queryClient = useQueryClient();
  return useCallback(
    async changes => {
      await updateSettings(userDatabase, changes);
      queryClient.setQueryData<Settings>(
        QUERY_KEYS.settings,
        settings => settings && {...settings, ...changes},
      );
    },
    [queryClient, userDatabase],
  );
}
