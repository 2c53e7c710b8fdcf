import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync, rmSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';

import {Client} from 'pg';

import {buildReferenceData} from '../../scripts/referenceData/buildReferenceData';
import {buildCachedBundle} from '../previewServer/cachedBundle';
import {findChromium} from '../previewServer/chromium';
import {PROJECT_ROOT, UNESCO_FIXTURE_PATH} from '../previewServer/projectPaths';

const DEFAULT_DATABASE_URL = 'postgres://localhost/postgres';
const CONNECTION_TIMEOUT_MS = 5000;
const RESULTS_PATH = path.join(PROJECT_ROOT, '.cache/jest-results.json');

async function assertPostgresIsReachable(): Promise<void> {
  const client = new Client({
    connectionString: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL is not reachable at ${client.host}:${client.port} as ${client.user}: ${message || code}. Start it, or set DATABASE_URL.`,
    );
  }
  await client.end();
}

/** A test file that fails to load counts as one failure. */
function printSummary(): void {
  const results = JSON.parse(readFileSync(RESULTS_PATH, 'utf8'));
  const failedCount =
    results.numFailedTests + results.numRuntimeErrorTestSuites;
  console.log(`${results.numPassedTests} passed, ${failedCount} failed`);
}

async function runTests(jestArguments: string[]): Promise<void> {
  // pg takes its default user from USER, which containers often leave unset.
  process.env.PGUSER ??= userInfo().username;
  findChromium();
  await assertPostgresIsReachable();
  await buildReferenceData({unescoFixturePath: UNESCO_FIXTURE_PATH});
  buildCachedBundle();

  rmSync(RESULTS_PATH, {force: true});
  const {status} = spawnSync(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      '--json',
      `--outputFile=${RESULTS_PATH}`,
      ...jestArguments,
    ],
    {stdio: 'inherit'},
  );
  if (existsSync(RESULTS_PATH)) {
    printSummary();
  }
  process.exitCode = status ?? 1;
}

runTests(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
