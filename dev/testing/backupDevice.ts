import {createHash} from 'node:crypto';
import {existsSync, readdirSync} from 'node:fs';

import {
  getAdapter,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import {requestCode} from '../../app/services/api/accountRequests';
import {createHttpClient} from '../../app/services/api/httpClient';
import {signIn} from '../../app/services/backup/account';
import type {BackupContext} from '../../app/services/backup/BackupContext';
import {
  getBackupFailure,
  type BackupFailure,
} from '../../app/services/backup/backupFailure';
import type {BackupControl} from '../../app/services/backup/backUpToCloud';
import type {RestoreControl} from '../../app/services/backup/restoreArchive';
import {
  getPhotoPath,
  openPhotoDirectory,
} from '../../app/services/photos/photoFiles';
import type {Services} from '../../app/services/platform/Services';
import {openUserDatabase} from '../../app/services/storage/openDatabases';
import {
  getSettings,
  updateSettings,
} from '../../app/services/storage/settingsRepository';
import {
  getUserTables,
  replaceUserTables,
} from '../../app/services/storage/snapshotRepository';
import type {Snapshot, UserTables} from '../../contracts/snapshot';
import type {BackupServer} from '../backupServer/BackupServer';
import {
  startFakeBackupServer,
  type FakeBackupServer,
  type FakeBackupServerOptions,
} from '../backupServer/startFakeBackupServer';
import {addCleanupTask} from './cleanupTasks';
import {createTestServices, type TestServices} from './createTestServices';

export const TEST_EMAIL = 'traveller@example.com';

export type BackupDevice<DeviceServices = TestServices> = DeviceServices &
  BackupContext;

/** Everything that a backup carries. `photoContents` has one entry for each row of `tripPhotos`. */
export interface UserData extends UserTables {
  settings: Snapshot['settings'];
  photoContents: Uint8Array[];
}

type DataStores = Pick<BackupContext, 'database' | 'fileSystem'>;

/** Starts a fake server that stops after the current test. */
export async function startTestServer(
  options?: FakeBackupServerOptions,
): Promise<FakeBackupServer> {
  const server = await startFakeBackupServer(options);
  addCleanupTask(() => server.stop());
  return server;
}

/** Opens the database and the HTTP client over `services`, as the app does at start-up. */
export async function openBackupDevice<DeviceServices extends Services>(
  services: DeviceServices,
): Promise<BackupDevice<DeviceServices>> {
  return {
    ...services,
    database: await openUserDatabase(services.databaseDriver, 'en'),
    httpClient: createHttpClient(services),
  };
}

/** Returns a new device that holds `userData`, or nothing. */
export async function createBackupDevice(
  userData?: UserData,
  backupServerUrl?: string,
): Promise<BackupDevice> {
  const device = await openBackupDevice(createTestServices({backupServerUrl}));
  if (userData) {
    await writeUserData(device, userData);
  }
  return device;
}

export async function createSignedInDevice(
  server: BackupServer,
  userData?: UserData,
  email: string = TEST_EMAIL,
): Promise<BackupDevice> {
  const device = await createBackupDevice(userData, server.url);
  await requestCode(device.httpClient, email);
  await signIn(device, email, server.getLatestCode(email));
  return device;
}

/** Returns a control that confirms every question and never cancels, apart from `overrides`. */
export function createControl(
  overrides: Partial<BackupControl & RestoreControl> = {},
): BackupControl & RestoreControl {
  return {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    confirmOverwrite: async () => true,
    confirmRestore: async () => true,
    ...overrides,
  };
}

/** Returns the failure of `operation`, or null if it succeeds. */
export function catchFailure(
  operation: Promise<unknown>,
): Promise<BackupFailure | null> {
  return operation.then(() => null, getBackupFailure);
}

export async function writeUserData(
  {database, fileSystem}: DataStores,
  userData: UserData,
): Promise<void> {
  await openPhotoDirectory(fileSystem);
  for (const [index, {localUri}] of userData.tripPhotos.entries()) {
    const path = getPhotoPath(fileSystem, localUri);
    await fileSystem.removePath(path);
    await fileSystem.appendBytes(path, userData.photoContents[index]);
  }
  await replaceUserTables(database, userData);
  await updateSettings(database, userData.settings);
}

function sortRows<Row>(rows: readonly Row[], key: keyof Row): Row[] {
  return [...rows].sort((left, right) => (left[key] < right[key] ? -1 : 1));
}

/**
 * Returns `userData` in a form that compares equal across devices: each photo's
 * SHA-256 replaces its file name, and the tables that have no order are sorted.
 */
export function normalizeUserData({
  photoContents,
  ...userData
}: UserData): object {
  return {
    ...userData,
    placeMarks: sortRows(userData.placeMarks, 'id'),
    unescoVisits: sortRows(userData.unescoVisits, 'siteId'),
    wishItems: sortRows(userData.wishItems, 'id'),
    tripPhotos: userData.tripPhotos.map((photo, index) => ({
      ...photo,
      localUri: createHash('sha256').update(photoContents[index]).digest('hex'),
    })),
  };
}

/** Rejects if a photo row has no file. */
export async function readNormalizedUserData({
  database,
  fileSystem,
}: DataStores): Promise<object> {
  const tables = await getUserTables(database);
  const {themeId, showDisputed, locale} = await getSettings(database);
  const photoContents = await Promise.all(
    tables.tripPhotos.map(async ({localUri}) =>
      Buffer.from(
        await fileSystem.readBase64(getPhotoPath(fileSystem, localUri)),
        'base64',
      ),
    ),
  );
  return normalizeUserData({
    ...tables,
    settings: {themeId, showDisputed, locale},
    photoContents,
  });
}

/** Returns the path of each file under `directory`, relative to it. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) {
    return [];
  }
  return Array.from(
    readdirSync(directory, {recursive: true, withFileTypes: true}),
  )
    .filter(entry => entry.isFile())
    .map(entry =>
      `${entry.parentPath}/${entry.name}`.slice(directory.length + 1),
    )
    .sort();
}

/** Routes each request of `httpClient` through `handleRequest`, which calls `sendRequest` to reach the server. */
export function interceptRequests(
  httpClient: AxiosInstance,
  handleRequest: (
    config: InternalAxiosRequestConfig,
    sendRequest: () => Promise<AxiosResponse>,
  ) => Promise<AxiosResponse>,
): void {
  const adapter = getAdapter(httpClient.defaults.adapter);
  httpClient.defaults.adapter = config =>
    handleRequest(config, () => adapter(config));
}
