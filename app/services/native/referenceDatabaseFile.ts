import {
  copyFile,
  copyFileAssets,
  MainBundlePath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

import {translateDiskFull} from './diskFull';
import {fileSystem} from './fileSystem';

/** Relative to the document directory. Android's backup rules exclude it by this name. */
export const REFERENCE_DIRECTORY_NAME = 'reference';

const BUNDLED_FILE_NAME = 'reference.sqlite';

function copyBundledDatabase(destinationPath: string): Promise<void> {
  return Platform.OS === 'android'
    ? copyFileAssets(BUNDLED_FILE_NAME, destinationPath)
    : copyFile(`${MainBundlePath}/${BUNDLED_FILE_NAME}`, destinationPath);
}

/**
 * Copies the bundled database out once per `checksum`, and returns the copy's
 * file name. The copy gets that name only when it is complete.
 */
export async function installReferenceDatabase(
  checksum: string,
): Promise<string> {
  const directory = `${fileSystem.documentDirectory}/${REFERENCE_DIRECTORY_NAME}`;
  const fileName = `${checksum}.sqlite`;
  const path = `${directory}/${fileName}`;
  if (await fileSystem.exists(path)) {
    return fileName;
  }

  // Anything in the directory is an earlier version or an interrupted copy.
  await fileSystem.removePath(directory);
  await translateDiskFull(
    mkdir(directory, {NSURLIsExcludedFromBackupKey: true}),
  );
  const temporaryPath = `${path}.partial`;
  await translateDiskFull(copyBundledDatabase(temporaryPath));
  await fileSystem.moveFile(temporaryPath, path);
  return fileName;
}
