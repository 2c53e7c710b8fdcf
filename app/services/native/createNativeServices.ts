import {Platform} from 'react-native';

import {referenceChecksum} from '../../../assets/generated/manifest.json';
import {getStoreBillingModule} from '../../../modules/store-billing';
import {getBackupServerUrl} from '../../config/backupServerUrl';
import type {Services} from '../platform/Services';
import {AndroidDatePicker} from './AndroidDatePicker';
import {archiver} from './archiver';
import {createBilling} from './billing';
import {createDatabaseDriver} from './databaseDriver';
import {device} from './device';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {imageResizer} from './imageResizer';
import {IosDatePicker} from './IosDatePicker';
import {keychain} from './keychain';
import {keyValueStore} from './keyValueStore';
import {NativePdfViewer} from './NativePdfViewer';
import {createNetworkStatus} from './networkStatus';
import {pdfGenerator} from './pdfGenerator';
import {photoPicker} from './photoPicker';
import {shareSheet} from './shareSheet';
import {viewCapture} from './viewCapture';
import {wallpaperPalette} from './wallpaperPalette';

export function createNativeServices(
  backupServerUrl: string = getBackupServerUrl(),
): Services {
  const networkStatus = createNetworkStatus();
  return {
    archiver,
    backupServerUrl,
    billing: createBilling(getStoreBillingModule(), networkStatus),
    databaseDriver: createDatabaseDriver(referenceChecksum),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    device,
    documentPicker,
    fileSystem,
    imageResizer,
    keychain,
    keyValueStore,
    networkStatus,
    pdfGenerator,
    PdfViewer: NativePdfViewer,
    photoPicker,
    shareSheet,
    viewCapture,
    wallpaperPalette,
  };
}
