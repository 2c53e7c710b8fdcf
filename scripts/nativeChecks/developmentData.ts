import {existsSync} from 'node:fs';

import {buildReferenceData} from '../referenceData/buildReferenceData';
import {MANIFEST_PATH} from './projectFiles';

/** Builds the reference data from the fixture if there is none. It downloads nothing and never replaces a release's data. */
export async function buildMissingReferenceData(): Promise<void> {
  if (!existsSync(MANIFEST_PATH)) {
    await buildReferenceData({
      unescoFixturePath: 'dev/fixtures/unescoSites.json',
    });
  }
}
