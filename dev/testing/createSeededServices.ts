import {isRightToLeft} from '../../app/domain/locales';
import {seedApp, type SeedOptions} from '../profiles/seedApp';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import {convertSvgToJpeg} from './nodeImages';

export type SeededServicesOptions = SeedOptions & TestServicesOptions;

/** Returns test services whose storage is filled. Failure switches take effect after seeding. */
export async function createSeededServices(
  options: SeededServicesOptions = {},
): Promise<TestServices> {
  const services = createTestServices({
    backupServerUrl: options.backupServerUrl,
    isRightToLeft:
      options.isRightToLeft ?? isRightToLeft(options.settings?.locale ?? 'en'),
    switches: {languageTags: options.switches?.languageTags ?? ['en-US']},
  });
  await seedApp(services, options, convertSvgToJpeg);
  Object.assign(
    services.switches,
    {isProOwned: options.settings?.isPro ?? false},
    options.switches,
  );
  return services;
}
