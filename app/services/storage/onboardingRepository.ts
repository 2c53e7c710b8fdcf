import type {KeyValueStore} from '../platform/KeyValueStore';

const STORAGE_KEY = 'onboardingCompleted';

export async function isOnboardingCompleted(
  store: KeyValueStore,
): Promise<boolean> {
  return (await store.getItem(STORAGE_KEY)) === 'true';
}

export function saveOnboardingCompleted(store: KeyValueStore): Promise<void> {
  return store.setItem(STORAGE_KEY, 'true');
}
