// Gradle and Xcode run this before every release build.
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {MANIFEST_PATH, readJson, REFERENCE_DATABASE_PATH} from './projectFiles';
import {validateReleaseInputs} from './releaseInputs';

try {
  validateReleaseInputs({
    backupServerUrl: process.env.EXPO_PUBLIC_BACKUP_SERVER_URL,
    manifest: readJson(MANIFEST_PATH),
    databaseChecksum: createHash('sha256')
      .update(readFileSync(REFERENCE_DATABASE_PATH))
      .digest('hex'),
  });
} catch (error) {
  // Xcode lists a line that starts with "error:" in its issue navigator.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
