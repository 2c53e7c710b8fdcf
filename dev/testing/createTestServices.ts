import type {DatePickerProps} from '../../app/services/platform/DatePicker';
import type {PdfViewerProps} from '../../app/services/platform/PdfViewer';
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
import {createNodeDatabaseDriver} from './nodeDatabaseDriver';
import {createNodeFileSystem} from './nodeFileSystem';
import {createNodeImageResizer} from './nodeImages';
import {createTemporaryDirectory} from './temporaryDirectory';
import * as fakes from './testFakes';

export interface TestServices extends Services {
  switches: Switches;
  userDatabasePath: string;
  billing: FakeBilling;
  DatePicker: fakes.FakeComponent<DatePickerProps>;
  device: fakes.FakeDevice;
  documentPicker: fakes.FakeDocumentPicker;
  pdfGenerator: fakes.FakePdfGenerator;
  PdfViewer: fakes.FakeComponent<PdfViewerProps>;
  photoPicker: fakes.FakePhotoPicker;
  shareSheet: fakes.FakeShareSheet;
}

export interface TestServicesOptions {
  switches?: Partial<Switches>;
  /** Required by a test that makes backup requests. The default is not a valid URL, so no request is sent. */
  backupServerUrl?: string;
  isRightToLeft?: boolean;
}

/** Returns services over a new temporary directory, which is removed after the current test. */
export function createTestServices(
  options: TestServicesOptions = {},
): TestServices {
  const switches = createSwitches(options.switches);
  const rootDirectory = createTemporaryDirectory();
  const userDatabasePath = `${rootDirectory}/user.sqlite`;
  const fileSystem = injectFileSystemFaults(
    createNodeFileSystem(rootDirectory),
    switches,
  );

  return {
    switches,
    userDatabasePath,
    archiver: createZipArchiver(fileSystem),
    backupServerUrl: options.backupServerUrl ?? 'unconfigured-backup-server',
    billing: createFakeBilling(switches),
    databaseDriver: injectDatabaseFaults(
      createNodeDatabaseDriver(userDatabasePath),
      switches,
    ),
    DatePicker: fakes.createFakeComponent(),
    device: fakes.createFakeDevice(switches, options.isRightToLeft ?? false),
    documentPicker: fakes.createFakeDocumentPicker(fileSystem),
    fileSystem,
    imageResizer: createNodeImageResizer(fileSystem),
    keychain: createFakeKeychain(fakes.createMemoryStore()),
    keyValueStore: fakes.createMemoryStore(),
    networkStatus: {isConnected: async () => !switches.isOffline},
    pdfGenerator: fakes.createFakePdfGenerator(fileSystem, switches),
    PdfViewer: fakes.createFakeComponent(),
    photoPicker: fakes.createFakePhotoPicker(fileSystem, switches),
    shareSheet: fakes.createFakeShareSheet(),
    viewCapture: fakes.createFakeViewCapture(fileSystem),
    wallpaperPalette: createFakeWallpaperPalette(switches),
  };
}
