import {deleteAccount, deleteSession, verifyCode} from '../api/accountRequests';
import {fetchBackupMetadata} from '../api/backupRequests';
import {getSettings, updateSettings} from '../storage/settingsRepository';
import type {BackupContext} from './BackupContext';

/** Clears `lastBackupAt` if it describes another account's backup, or one that was since replaced. */
async function clearStaleBackupTime({
  database,
  httpClient,
}: BackupContext): Promise<void> {
  const {lastBackupAt, lastBackupChecksum} = await getSettings(database);
  if (lastBackupAt === null) {
    return;
  }
  const storedBackup = await fetchBackupMetadata(httpClient);
  if (storedBackup?.sha256 !== lastBackupChecksum) {
    await updateSettings(database, {lastBackupAt: null});
  }
}

export async function signIn(
  context: BackupContext,
  email: string,
  code: string,
): Promise<void> {
  const token = await verifyCode(context.httpClient, email, code);
  await context.keychain.setSession({email, token});
  // The code is consumed, so a failure from here on must not fail the sign-in.
  await clearStaleBackupTime(context).catch(() => undefined);
}

/** Works offline too: the token is then only removed from the keychain, and expires on the server. */
export async function signOut({
  httpClient,
  keychain,
}: BackupContext): Promise<void> {
  await deleteSession(httpClient).catch(() => undefined);
  await keychain.removeSession();
}

/** Erases the account and its backup on the server. The data on this device stays. */
export async function eraseAccount({
  database,
  httpClient,
  keychain,
}: BackupContext): Promise<void> {
  await deleteAccount(httpClient);
  await keychain.removeSession();
  await updateSettings(database, {
    lastBackupAt: null,
    lastBackupChecksum: null,
  });
}
