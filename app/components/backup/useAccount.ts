import {useQuery, useQueryClient} from '@tanstack/react-query';

import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {readSession} from '../../services/api/readSession';

const ACCOUNT_EMAIL_QUERY_KEY = ['backupAccountEmail'];

/** Returns the signed-in address, null when signed out, and undefined while the keychain is read. */
export function useAccountEmail(): string | null | undefined {
  const {keychain} = useServices();
  const {data} = useQuery({
    queryKey: ACCOUNT_EMAIL_QUERY_KEY,
    queryFn: async () => (await readSession(keychain))?.email ?? null,
  });
  return data;
}

/** Returns a function that reloads the session and the settings. Any request can end the session. */
export function useRefreshAccount(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({queryKey: ACCOUNT_EMAIL_QUERY_KEY}),
      queryClient.invalidateQueries({queryKey: QUERY_KEYS.settings}),
    ]);
}
