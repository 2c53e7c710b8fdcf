import type {BackupSession, Keychain} from '../platform/Keychain';

/** An unreadable keychain entry counts as signed out, so the user can sign in again and replace it. */
export function readSession(keychain: Keychain): Promise<BackupSession | null> {
  return keychain.getSession().catch(() => null);
}
