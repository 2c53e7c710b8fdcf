import type {DocumentPicker} from '../../app/services/platform/DocumentPicker';
import type {PhotoPicker} from '../../app/services/platform/PhotoPicker';
import type {ShareSheet} from '../../app/services/platform/ShareSheet';
import type {Switches} from '../fakes/switches';
import type {BrowserFileSystem} from './browserFileSystem';

function chooseFiles(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), options);
    input.type = 'file';
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function createBrowserPhotoPicker(
  fileSystem: BrowserFileSystem,
  switches: Switches,
): PhotoPicker {
  return {
    async pickPhotos(selectionLimit) {
      if (switches.isPhotoPermissionDenied) {
        return {outcome: 'permissionDenied'};
      }
      const files = await chooseFiles({
        accept: 'image/*',
        multiple: selectionLimit !== 1,
      });
      const paths = await Promise.all(
        files.map(file => fileSystem.writeTemporaryFile(file, 'picked')),
      );
      return paths.length > 0
        ? {outcome: 'picked', paths}
        : {outcome: 'cancelled'};
    },
  };
}

export function createBrowserDocumentPicker(
  fileSystem: BrowserFileSystem,
): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({});
      return file
        ? {
            name: file.name,
            path: await fileSystem.writeTemporaryFile(file, 'picked'),
          }
        : null;
    },
  };
}

/** Downloads the shared file. */
export function createBrowserShareSheet(
  fileSystem: BrowserFileSystem,
): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([fileSystem.readBlob(path)], {type: mimeType}),
      );
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
