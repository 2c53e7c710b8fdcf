import {isRightToLeft} from '../../app/domain/locales';
import type {Switches} from '../fakes/switches';
import {seedApp, type SeedOptions} from '../profiles/seedApp';
import {removeUserDatabase} from './browserDatabaseDriver';
import {storeLayoutDirection} from './browserDevice';
import {removeAllFiles} from './browserFileSystem';
import {convertSvgToJpeg} from './browserImages';
import {
  createBrowserServices,
  type BrowserServices,
} from './createBrowserServices';

/** The JSON in the `launch` query parameter. Its presence replaces all stored data. */
export interface LaunchOptions extends SeedOptions {
  switches?: Partial<Switches>;
}

/** Returns the services, after resetting and seeding storage if the URL has launch options. */
export async function launchServices(): Promise<BrowserServices> {
  const url = new URL(location.href);
  const launchJson = url.searchParams.get('launch');
  if (launchJson === null) {
    return createBrowserServices();
  }
  url.searchParams.delete('launch');
  history.replaceState(null, '', url);

  const options: LaunchOptions = JSON.parse(launchJson);
  localStorage.clear();
  await Promise.all([removeUserDatabase(), removeAllFiles()]);
  storeLayoutDirection(isRightToLeft(options.settings?.locale ?? 'en'));
  const services = await createBrowserServices();
  await seedApp(services, options, convertSvgToJpeg);
  Object.assign(
    services.switches,
    {isProOwned: options.settings?.isPro ?? false},
    options.switches,
  );
  return services;
}
