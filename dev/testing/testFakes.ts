import {randomUUID} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';

import {useEffect, type ComponentType} from 'react';

import type {Device} from '../../app/services/platform/Device';
import type {DocumentPicker} from '../../app/services/platform/DocumentPicker';
import type {FileSystem} from '../../app/services/platform/FileSystem';
import type {KeyValueStore} from '../../app/services/platform/KeyValueStore';
import type {
  PdfGenerator,
  PdfRequest,
} from '../../app/services/platform/PdfGenerator';
import type {PhotoPicker} from '../../app/services/platform/PhotoPicker';
import type {ShareSheet} from '../../app/services/platform/ShareSheet';
import type {ViewCapture} from '../../app/services/platform/ViewCapture';
import type {Switches} from '../fakes/switches';
import {createSolidImage} from './nodeImages';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

export interface FakeDevice extends Device {
  /** The argument of each `restartWithDirection` call. */
  restartDirections: boolean[];
  systemColors: {backgroundColor: string; isDark: boolean} | null;
  isLaunchScreenVisible: boolean;
  appSettingsOpenCount: number;
  hapticCount: number;
  /** Read when the app mounts. */
  isScreenReaderEnabled: boolean;
  isScreenKeptAwake: boolean;
}

export function createFakeDevice(
  switches: Switches,
  startsRightToLeft: boolean,
): FakeDevice {
  const device: FakeDevice = {
    appVersion: '1.0.0',
    restartDirections: [],
    systemColors: null,
    isLaunchScreenVisible: true,
    appSettingsOpenCount: 0,
    hapticCount: 0,
    isScreenReaderEnabled: false,
    isScreenKeptAwake: false,
    getLanguageTags: () => switches.languageTags,
    getRegionCode: () => switches.regionCode,
    isRightToLeft: () => device.restartDirections.at(-1) ?? startsRightToLeft,
    restartWithDirection: async isRightToLeft => {
      device.restartDirections.push(isRightToLeft);
    },
    setSystemColors: (backgroundColor, isDark) => {
      device.systemColors = {backgroundColor, isDark};
    },
    hideLaunchScreen: async () => {
      device.isLaunchScreenVisible = false;
    },
    openAppSettings: async () => {
      device.appSettingsOpenCount += 1;
    },
    addScreenReaderListener: listener => {
      listener(device.isScreenReaderEnabled);
      return () => undefined;
    },
    playLightHaptic: () => {
      device.hapticCount += 1;
    },
    keepScreenAwake: () => {
      device.isScreenKeptAwake = true;
      return () => {
        device.isScreenKeptAwake = false;
      };
    },
    createUuid: () => randomUUID(),
  };
  return device;
}

function writeTemporaryCopy(
  fileSystem: FileSystem,
  content: string | Uint8Array,
): string {
  const path = `${fileSystem.cacheDirectory}/picked-${randomUUID()}`;
  writeFileSync(path, content);
  return path;
}

export interface FakePhotoPicker extends PhotoPicker {
  /** The encoded images that the next call picks, whatever its limit. With none, the call is cancelled. */
  nextPhotos: Uint8Array[];
  selectionLimits: (number | null)[];
}

export function createFakePhotoPicker(
  fileSystem: FileSystem,
  switches: Switches,
): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    nextPhotos: [],
    selectionLimits: [],
    async pickPhotos(selectionLimit) {
      picker.selectionLimits.push(selectionLimit);
      if (switches.isPhotoPermissionDenied) {
        return {outcome: 'permissionDenied'};
      }
      const paths = picker.nextPhotos.map(photo =>
        writeTemporaryCopy(fileSystem, photo),
      );
      picker.nextPhotos = [];
      return paths.length > 0
        ? {outcome: 'picked', paths}
        : {outcome: 'cancelled'};
    },
  };
  return picker;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** The document that the next call picks. With null, the call is cancelled. */
  nextDocument: {name: string; content: string | Uint8Array} | null;
}

export function createFakeDocumentPicker(
  fileSystem: FileSystem,
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextDocument: null,
    async pickDocument() {
      const {nextDocument} = picker;
      picker.nextDocument = null;
      return (
        nextDocument && {
          name: nextDocument.name,
          path: writeTemporaryCopy(fileSystem, nextDocument.content),
        }
      );
    },
  };
  return picker;
}

export interface FakeShareSheet extends ShareSheet {
  /** `content` is read during the call, so it outlives a file that the caller removes. */
  sharedFiles: {path: string; mimeType: string; content: Buffer}[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      sharedFiles.push({path, mimeType, content: readFileSync(path)});
    },
  };
}

export interface FakePdfGenerator extends PdfGenerator {
  requests: PdfRequest[];
}

/** Writes the request's HTML, not a PDF, to the `.pdf` path. */
export function createFakePdfGenerator(
  fileSystem: FileSystem,
  switches: Switches,
): FakePdfGenerator {
  const requests: PdfRequest[] = [];
  return {
    requests,
    async generatePdf(request) {
      requests.push(request);
      if (switches.isPdfGenerationFailing) {
        throw new Error('PDF conversion timed out');
      }
      const path = `${fileSystem.cacheDirectory}/${request.fileName}.pdf`;
      await fileSystem.writeText(path, request.html);
      return path;
    },
  };
}

/** Writes a PNG of one colour at the requested size. */
export function createFakeViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(viewRef, size) {
      if (viewRef.current === null) {
        throw new Error('viewRef is not attached to a view');
      }
      const path = `${fileSystem.cacheDirectory}/${randomUUID()}.png`;
      await fileSystem.appendBytes(path, await createSolidImage(size, 'png'));
      return path;
    },
  };
}

export type FakeComponent<Props> = ComponentType<Props> & {
  /** The props of the mounted instance, or null while none is mounted. */
  mountedProps: Props | null;
};

/** Returns a component that renders nothing and exposes its props. */
export function createFakeComponent<Props>(): FakeComponent<Props> {
  function Fake(props: Props): null {
    useEffect(() => {
      Fake.mountedProps = props;
      return () => {
        Fake.mountedProps = null;
      };
    }, [props]);
    return null;
  }
  Fake.mountedProps = null as Props | null;
  return Fake;
}
