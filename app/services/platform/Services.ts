import type {Archiver} from './Archiver';
import type {Billing} from './Billing';
import type {DatabaseDriver} from './DatabaseDriver';
import type {DatePicker} from './DatePicker';
import type {Device} from './Device';
import type {DocumentPicker} from './DocumentPicker';
import type {FileSystem} from './FileSystem';
import type {ImageResizer} from './ImageResizer';
import type {Keychain} from './Keychain';
import type {KeyValueStore} from './KeyValueStore';
import type {NetworkStatus} from './NetworkStatus';
import type {PdfGenerator} from './PdfGenerator';
import type {PdfViewer} from './PdfViewer';
import type {PhotoPicker} from './PhotoPicker';
import type {ShareSheet} from './ShareSheet';
import type {ViewCapture} from './ViewCapture';
import type {WallpaperPalette} from './WallpaperPalette';

/** Everything that an entry point passes to `App`. */
export interface Services {
  archiver: Archiver;
  /** The origin of the backup server, with no trailing slash. */
  backupServerUrl: string;
  billing: Billing;
  databaseDriver: DatabaseDriver;
  DatePicker: DatePicker;
  device: Device;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  imageResizer: ImageResizer;
  keychain: Keychain;
  keyValueStore: KeyValueStore;
  networkStatus: NetworkStatus;
  pdfGenerator: PdfGenerator;
  PdfViewer: PdfViewer;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  wallpaperPalette: WallpaperPalette;
}
