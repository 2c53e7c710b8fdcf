import {parseBackupServerUrl} from '../../app/config/backupServerUrl';
import type {ReferenceManifest} from '../referenceData/buildReferenceData';

export interface ReleaseInputs {
  backupServerUrl: string | undefined;
  manifest: ReferenceManifest;
  /** The SHA-256 of the reference database that will be bundled. */
  databaseChecksum: string;
}

export function validateReleaseInputs({
  backupServerUrl,
  manifest,
  databaseChecksum,
}: ReleaseInputs): void {
  parseBackupServerUrl(backupServerUrl);
  if (manifest.unescoSource !== 'export') {
    throw new Error(
      `unescoSource is "${manifest.unescoSource}", but a release requires "export". Run npm run build:data.`,
    );
  }
  if (manifest.referenceChecksum !== databaseChecksum) {
    throw new Error(
      `referenceChecksum ${manifest.referenceChecksum} does not match reference.sqlite. Run npm run build:data.`,
    );
  }
}
