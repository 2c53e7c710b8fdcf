import type {QueryClient} from '@tanstack/react-query';

import {createMarksQuery} from '../components/marks/useMarks';
import {selectLocale} from '../domain/locales';
import {MARK_KINDS} from '../domain/userData';
import {createOnboardingQuery} from '../hooks/useOnboarding';
import {createSettingsQuery} from '../hooks/useSettings';
import {removeBackupTemporaryFiles} from '../services/backup/temporaryFiles';
import {startPhotoCleanup} from '../services/photos/photoFiles';
import type {Services} from '../services/platform/Services';
import {
  createReferenceDatabase,
  openUserDatabase,
} from '../services/storage/openDatabases';
import {removeBookFiles} from '../services/travelBook/bookFiles';
import type {Databases} from './DatabasesContext';

/** Opens the user database and caches what the first screen needs, so it draws with no loading state. */
export async function loadStartupData(
  services: Services,
  queryClient: QueryClient,
): Promise<Databases> {
  const {databaseDriver, device, keyValueStore} = services;
  const userDatabase = await openUserDatabase(
    databaseDriver,
    selectLocale(device.getLanguageTags()),
  );
  try {
    await Promise.all([
      queryClient.fetchQuery(createSettingsQuery(userDatabase)),
      queryClient.fetchQuery(createOnboardingQuery(keyValueStore)),
      ...MARK_KINDS.map(kind =>
        queryClient.fetchQuery(createMarksQuery(userDatabase, kind)),
      ),
    ]);
  } catch (error) {
    await userDatabase.close();
    throw error;
  }
  startPhotoCleanup(services.fileSystem, userDatabase);
  // A failed cleanup runs again at the next start-up.
  await removeBackupTemporaryFiles(services.fileSystem).catch(() => undefined);
  await removeBookFiles(services.fileSystem);
  return {
    userDatabase,
    referenceDatabase: createReferenceDatabase(databaseDriver),
  };
}
