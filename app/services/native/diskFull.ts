import {getFSInfo} from '@dr.pogodin/react-native-fs';

import {DiskFullError} from '../platform/FileSystem';

/** Android's errno text, and the code that react-native-fs gives NSFileWriteOutOfSpaceError. */
const DISK_FULL_PATTERN = /ENOSPC|No space left|NSCocoaErrorDomain:640/;

const MIN_FREE_BYTE_COUNT = 16 * 1024 * 1024;

async function isDiskFullFailure(error: unknown): Promise<boolean> {
  const {code, message} = error as {code?: string; message?: string};
  if (DISK_FULL_PATTERN.test(`${code} ${message}`)) {
    return true;
  }
  // Most iOS libraries discard the cause: react-native-fs reports any failed writeFile as ENOENT.
  const {freeSpace} = await getFSInfo();
  return freeSpace < MIN_FREE_BYTE_COUNT;
}

/** Awaits `write`, and rejects with `DiskFullError` if it failed for lack of space. */
export async function translateDiskFull<Result>(
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (await isDiskFullFailure(error)) {
      throw new DiskFullError('The disk is full', {cause: error});
    }
    throw error;
  }
}
