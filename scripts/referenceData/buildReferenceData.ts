import {
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {buildBaseData} from './buildBaseData';
import {runBuildStep} from './buildStep';
import {computeChecksum, computeInputChecksum} from './checksums';
import {listFiles, PROJECT_DIRECTORY, readJson, writeJson} from './files';
import {DEFAULT_UNESCO_EXPORT, readUnescoExport} from './unescoExport';
import {
  parseUnescoSites,
  type SourceSite,
  writeUnescoSiteTable,
} from './unescoSites';
import {validateOutputSize, validateSites} from './validation';

export {UnescoExportError} from './unescoExport';

export interface BuildOptions {
  /** A site list to use in place of `UNESCO_EXPORT`, which is then never read. */
  unescoFixturePath?: string;
}

export interface ReferenceManifest {
  /** The SHA-256 of reference.sqlite in hexadecimal. */
  referenceChecksum: string;
  unescoSource: 'export' | 'fixture';
}

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/generated');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/referenceData');
const CITY_DATABASE_PATH = path.join(CACHE_DIRECTORY, 'cities.sqlite');
const REFERENCE_DATABASE_PATH = path.join(OUTPUT_DIRECTORY, 'reference.sqlite');
const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'manifest.json');

function writeReferenceDatabase(
  sites: readonly SourceSite[],
  unescoSource: ReferenceManifest['unescoSource'],
): void {
  validateSites(sites, readJson(path.join(OUTPUT_DIRECTORY, 'countries.json')));
  const database = new Database(readFileSync(CITY_DATABASE_PATH));
  writeUnescoSiteTable(database, sites);
  const contents = database.serialize();
  database.close();

  // A process that has the previous file open keeps reading a complete database.
  const temporaryPath = path.join(CACHE_DIRECTORY, 'reference.sqlite');
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, REFERENCE_DATABASE_PATH);
  const manifest: ReferenceManifest = {
    referenceChecksum: computeChecksum([contents]),
    unescoSource,
  };
  writeJson(MANIFEST_PATH, manifest);
}

/**
 * Generates assets/generated in two steps, so that a change of the site list does not
 * rebuild the rest. Rejects with `UnescoExportError`, before writing anything, if the
 * export is needed and cannot be read.
 */
export async function buildReferenceData({
  unescoFixturePath,
}: BuildOptions = {}): Promise<ReferenceManifest> {
  const unescoSource = unescoFixturePath === undefined ? 'export' : 'fixture';
  const sites =
    unescoFixturePath === undefined
      ? await readUnescoExport(
          process.env.UNESCO_EXPORT || DEFAULT_UNESCO_EXPORT,
          CACHE_DIRECTORY,
        )
      : parseUnescoSites(readFileSync(unescoFixturePath, 'utf8'));
  const inputChecksum = computeInputChecksum();
  mkdirSync(CACHE_DIRECTORY, {recursive: true});

  runBuildStep(
    path.join(CACHE_DIRECTORY, 'baseStep.json'),
    inputChecksum,
    () => {
      rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
      buildBaseData(OUTPUT_DIRECTORY, CITY_DATABASE_PATH);
      return [CITY_DATABASE_PATH, ...listFiles(OUTPUT_DIRECTORY)];
    },
  );
  runBuildStep(
    path.join(CACHE_DIRECTORY, 'siteStep.json'),
    computeChecksum([inputChecksum, unescoSource, JSON.stringify(sites)]),
    () => {
      writeReferenceDatabase(sites, unescoSource);
      validateOutputSize(OUTPUT_DIRECTORY);
      return [REFERENCE_DATABASE_PATH, MANIFEST_PATH];
    },
  );
  return readJson(MANIFEST_PATH);
}
