import {notifyManager, QueryClient} from '@tanstack/react-query';

import type {MarkKind} from '../domain/userData';

// The default is `setTimeout`, which can postpone each result by a frame.
notifyManager.setScheduler(queueMicrotask);

const USER_DATA_KEY = 'userData';

/** Invalidating `userData` reloads every key under it, which a restore or an import needs. */
export const QUERY_KEYS = {
  userData: [USER_DATA_KEY],
  settings: [USER_DATA_KEY, 'settings'],
  allMarks: [USER_DATA_KEY, 'marks'],
  marks: (kind: MarkKind) => [USER_DATA_KEY, 'marks', kind],
  trips: [USER_DATA_KEY, 'trips'],
  unescoVisits: [USER_DATA_KEY, 'unescoVisits'],
  wishItems: [USER_DATA_KEY, 'wishItems'],
  onboarding: ['onboarding'],
} as const;

/**
 * Only the app changes its data, so nothing goes stale until a write says so.
 * The default `networkMode` would pause SQLite reads and writes while offline.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
