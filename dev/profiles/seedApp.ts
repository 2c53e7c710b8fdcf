import {selectLocale} from '../../app/domain/locales';
import type {Settings, TripPhoto} from '../../app/domain/userData';
import {
  getPhotoPath,
  openPhotoDirectory,
} from '../../app/services/photos/photoFiles';
import type {FileSystem} from '../../app/services/platform/FileSystem';
import type {Services} from '../../app/services/platform/Services';
import {saveOnboardingCompleted} from '../../app/services/storage/onboardingRepository';
import {
  createReferenceDatabase,
  openUserDatabase,
} from '../../app/services/storage/openDatabases';
import {updateSettings} from '../../app/services/storage/settingsRepository';
import {FAKE_PURCHASE} from '../fakes/fakeBilling';
import {drawLandscape, LANDSCAPE_COUNT} from './drawLandscape';
import {insertSeedData} from './insertSeedData';
import {loadProfile, type ProfileName} from './profiles';
import type {SeedData} from './seedData';

export interface SeedOptions {
  /** The default is `empty`. */
  profile?: ProfileName;
  /** Each key replaces that key of the profile. */
  data?: SeedData;
  settings?: Partial<Settings>;
  /** The default is true. */
  isOnboarded?: boolean;
}

type SvgToJpegConverter = (svg: string) => Promise<Uint8Array>;

async function writePhotoFiles(
  fileSystem: FileSystem,
  photos: readonly TripPhoto[],
  convertSvgToJpeg: SvgToJpegConverter,
): Promise<void> {
  const images = await Promise.all(
    photos
      .slice(0, LANDSCAPE_COUNT)
      .map((_, index) => convertSvgToJpeg(drawLandscape(index))),
  );
  await openPhotoDirectory(fileSystem);
  await Promise.all(
    photos.map((photo, index) =>
      fileSystem.appendBytes(
        getPhotoPath(fileSystem, photo.localUri),
        images[index % LANDSCAPE_COUNT],
      ),
    ),
  );
}

/** Fills the storage of `services` before the app starts. */
export async function seedApp(
  services: Services,
  {profile = 'empty', data, settings, isOnboarded = true}: SeedOptions,
  convertSvgToJpeg: SvgToJpegConverter,
): Promise<void> {
  const referenceDatabase = createReferenceDatabase(services.databaseDriver);
  const seedData = {
    ...(await loadProfile(referenceDatabase, profile)),
    ...data,
  };
  await referenceDatabase.close();

  const database = await openUserDatabase(
    services.databaseDriver,
    selectLocale(services.device.getLanguageTags()),
  );
  const photos = await insertSeedData(database, seedData);
  await updateSettings(database, {
    purchaseId: settings?.isPro ? FAKE_PURCHASE.purchaseId : null,
    ...settings,
  });
  await database.close();

  if (photos.length > 0 && !seedData.omitsPhotoFiles) {
    await writePhotoFiles(services.fileSystem, photos, convertSvgToJpeg);
  }
  if (isOnboarded) {
    await saveOnboardingCompleted(services.keyValueStore);
  }
}
