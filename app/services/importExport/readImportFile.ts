import {assertTextSize} from '../../domain/import/limits';
import {decodeText} from '../../domain/import/parseText';
import type {FileSystem} from '../platform/FileSystem';

/** The first bytes of a ZIP file that has an entry: "PK", 3, 4. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export async function isZipFile(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  if ((await fileSystem.getFileSize(path)) < ZIP_SIGNATURE.length) {
    return false;
  }
  const bytes = await fileSystem.readBytes(path, 0, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Checks the size limit before it reads anything. */
export async function readTextFile(
  fileSystem: FileSystem,
  path: string,
): Promise<string> {
  const byteCount = await fileSystem.getFileSize(path);
  assertTextSize(byteCount);
  return byteCount === 0
    ? ''
    : decodeText(await fileSystem.readBytes(path, 0, byteCount));
}
