import type {DateOrder, ImportSource} from '../../domain/import/importSource';
import {parseText} from '../../domain/import/parseText';
import type {FileSystem} from '../platform/FileSystem';
import type {ImportContext} from './ImportContext';
import {readPolarstepsArchive} from './readPolarstepsArchive';
import {readTextFile} from './readTextFile';

/** Returns the entries of one input. It is called again once the user has chosen a `dateOrder`. */
export type SourceParser = (dateOrder: DateOrder | null) => ImportSource;

/** The first bytes of a ZIP file that has an entry: "PK", 3, 4. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function getStagingRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/importStaging`;
}

/** Removes extracted archives. It never rejects: the next import tries again. */
export async function removeStagedFiles(fileSystem: FileSystem): Promise<void> {
  await fileSystem
    .removePath(getStagingRoot(fileSystem))
    .catch(() => undefined);
}

async function isZipFile(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  if ((await fileSystem.getFileSize(path)) < ZIP_SIGNATURE.length) {
    return false;
  }
  const bytes = await fileSystem.readBytes(path, 0, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Reads and then removes the picker's copy at `path`. An archive's photos stay until `removeStagedFiles`. */
export async function readImportFile(
  context: ImportContext,
  path: string,
): Promise<SourceParser> {
  const {device, fileSystem} = context;
  try {
    await removeStagedFiles(fileSystem);
    if (await isZipFile(fileSystem, path)) {
      const outputDirectory = `${getStagingRoot(fileSystem)}/${device.createUuid()}`;
      const source = await readPolarstepsArchive(
        context,
        path,
        outputDirectory,
      );
      return () => source;
    }
    const text = await readTextFile(fileSystem, path);
    return dateOrder => parseText(text, dateOrder);
  } finally {
    await fileSystem.removePath(path).catch(() => undefined);
  }
}
