import {assertTextSize} from '../../domain/import/limits';
import {decodeText} from '../../domain/import/parseText';
import type {FileSystem} from '../platform/FileSystem';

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
