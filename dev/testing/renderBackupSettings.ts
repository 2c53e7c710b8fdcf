import {screen, waitFor} from '@testing-library/react-native';

import {backUpToCloud} from '../../app/services/backup/backUpToCloud';
import type {
  FakeBackupServer,
  FakeBackupServerOptions,
} from '../backupServer/startFakeBackupServer';
import {
  createControl,
  createSignedInDevice,
  startTestServer,
  type UserData,
} from './backupDevice';
import type {RenderAppOptions, RenderedApp} from './renderApp';
import {renderSettings} from './renderSettings';

interface BackupSettingsOptions extends RenderAppOptions {
  /** The default is true. */
  isSignedIn?: boolean;
  /** Backed up to the account by another device. */
  storedData?: UserData;
  serverOptions?: FakeBackupServerOptions;
}

interface RenderedBackupSettings extends RenderedApp {
  server: FakeBackupServer;
}

export function findButton(
  name: string | RegExp,
): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', {name});
}

/** Resolves once the operation's dialog has closed, which is its last state update. */
export function waitUntilDialogCloses(): Promise<void> {
  return waitFor(() =>
    expect(screen.queryAllByText(/^(Cancel|Keep it)$/).length).toBe(0),
  );
}

/** Renders the app against a fake server, by default for a signed-in Pro user, and opens Settings. */
export async function renderBackupSettings({
  isSignedIn = true,
  storedData,
  serverOptions,
  ...options
}: BackupSettingsOptions = {}): Promise<RenderedBackupSettings> {
  const server = await startTestServer(serverOptions);
  const otherDevice = isSignedIn
    ? await createSignedInDevice(server, storedData)
    : null;
  if (otherDevice && storedData) {
    await backUpToCloud(otherDevice, createControl());
  }
  const session = await otherDevice?.keychain.getSession();
  const app = await renderSettings({
    ...options,
    settings: {isPro: true, ...options.settings},
    backupServerUrl: server.url,
    prepare: services => session && services.keychain.setSession(session),
  });
  await screen.findByText(isSignedIn ? 'Signed in' : 'Back up now');
  return {...app, server};
}
