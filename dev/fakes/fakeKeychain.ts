import type {Keychain} from '../../app/services/platform/Keychain';
import type {KeyValueStore} from '../../app/services/platform/KeyValueStore';

const SESSION_KEY = 'fakeKeychainSession';

/** Keeps the session unencrypted in `store`. */
export function createFakeKeychain(store: KeyValueStore): Keychain {
  return {
    getSession: async () =>
      JSON.parse((await store.getItem(SESSION_KEY)) ?? 'null'),
    setSession: session => store.setItem(SESSION_KEY, JSON.stringify(session)),
    removeSession: () => store.removeItem(SESSION_KEY),
  };
}
