import {
  useQueryClient,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';

import {QUERY_KEYS} from '../providers/queryClient';
import {useServices} from '../providers/ServicesContext';
import type {KeyValueStore} from '../services/platform/KeyValueStore';
import {
  isOnboardingCompleted,
  saveOnboardingCompleted,
} from '../services/storage/onboardingRepository';

interface Onboarding {
  isCompleted: boolean;
  completeOnboarding: () => Promise<void>;
}

export function createOnboardingQuery(
  store: KeyValueStore,
): UseSuspenseQueryOptions<boolean> {
  return {
    queryKey: QUERY_KEYS.onboarding,
    queryFn: () => isOnboardingCompleted(store),
  };
}

export function useOnboarding(): Onboarding {
  const {keyValueStore} = useServices();
  const queryClient = useQueryClient();
  return {
    isCompleted: useSuspenseQuery(createOnboardingQuery(keyValueStore)).data,
    completeOnboarding: async () => {
      await saveOnboardingCompleted(keyValueStore);
      queryClient.setQueryData(QUERY_KEYS.onboarding, true);
    },
  };
}
