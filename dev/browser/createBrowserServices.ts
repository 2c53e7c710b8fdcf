import type {Services} from '../../app/services/platform/Services';
import {createFakeBilling, type FakeBilling} from '../fakes/fakeBilling';
import {createFakeKeychain} from '../fakes/fakeKeychain';
import {createFakeWallpaperPalette} from '../fakes/fakeWallpaperPalette';
import {
  injectDatabaseFaults,
  injectFileSystemFaults,
} from '../fakes/injectFaults';
import {createSwitches, type Switches} from '../fakes/switches';
import {createZipArchiver} from '../fakes/zipArchiver';
import {browserDatabaseDriver} from './browserDatabaseDriver';
import {BrowserDatePicker} from './BrowserDatePicker';
import {browserKeyValueStore, createBrowserDevice} from './browserDevice';
import {openBrowserFileSystem} from './browserFileSystem';
import {
  createBrowserImageResizer,
  createBrowserViewCapture,
} from './browserImages';
import {createBrowserPdfGenerator} from './browserPdfGenerator';
import {createBrowserPdfViewer} from './BrowserPdfViewer';
import {
  createBrowserDocumentPicker,
  createBrowserPhotoPicker,
  createBrowserShareSheet,
} from './browserPickers';

const SWITCHES_KEY = 'switches';

export interface BrowserServices extends Services {
  billing: FakeBilling;
  switches: Switches;
}

/** Returns switches that save each assignment, so they survive a reload and the panel can show them. */
function loadSwitches(): Switches {
  const switches = createSwitches({
    languageTags: [...navigator.languages],
    regionCode: new Intl.Locale(navigator.language).maximize().region ?? 'US',
    ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'),
  });
  return new Proxy(switches, {
    set(target, key, value) {
      Reflect.set(target, key, value);
      localStorage.setItem(SWITCHES_KEY, JSON.stringify(target));
      return true;
    },
  });
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const switches = loadSwitches();
  const {backupServerUrl} = await (await fetch('/config.json')).json();
  const browserFileSystem = await openBrowserFileSystem();
  const fileSystem = injectFileSystemFaults(browserFileSystem, switches);

  return {
    switches,
    archiver: createZipArchiver(fileSystem),
    backupServerUrl,
    billing: createFakeBilling(switches),
    databaseDriver: injectDatabaseFaults(browserDatabaseDriver, switches),
    DatePicker: BrowserDatePicker,
    device: createBrowserDevice(switches),
    documentPicker: createBrowserDocumentPicker(browserFileSystem),
    fileSystem,
    imageResizer: createBrowserImageResizer(browserFileSystem),
    keychain: createFakeKeychain(browserKeyValueStore),
    keyValueStore: browserKeyValueStore,
    networkStatus: {isConnected: async () => !switches.isOffline},
    pdfGenerator: createBrowserPdfGenerator(fileSystem, switches),
    PdfViewer: createBrowserPdfViewer(browserFileSystem),
    photoPicker: createBrowserPhotoPicker(browserFileSystem, switches),
    shareSheet: createBrowserShareSheet(browserFileSystem),
    viewCapture: createBrowserViewCapture(browserFileSystem),
    wallpaperPalette: createFakeWallpaperPalette(switches),
  };
}
