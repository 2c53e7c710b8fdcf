import {readdirSync, rmSync} from 'node:fs';

import Database from 'better-sqlite3';

import {
  disk,
  DocumentDirectoryPath,
  MainBundlePath,
  mkdir,
} from '../../../dev/testing/nativeLibraries/reactNativeFs';
import {describeSqlDatabaseContract} from '../../../dev/testing/sqlDatabaseContract';
import {DiskFullError} from '../platform/FileSystem';
import {createDatabaseDriver} from './databaseDriver';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);
jest.mock('react-native-nitro-sqlite', () =>
  require('../../../dev/testing/nativeLibraries/nitroSqlite'),
);

const BUNDLED_PATH = `${MainBundlePath}/reference.sqlite`;
const REFERENCE_DIRECTORY = `${DocumentDirectoryPath}/reference`;

function writeBundledDatabase(version) {
  const database = new Database(BUNDLED_PATH);
  database.pragma(`user_version = ${version}`);
  database.close();
}

async function readReferenceVersion(checksum) {
  const connection =
    await createDatabaseDriver(checksum).openReferenceDatabase();
  const [row] = await connection.execute('PRAGMA user_version', []);
  return row.user_version;
}

describeSqlDatabaseContract('nitro-sqlite', () =>
  createDatabaseDriver('a').openUserDatabase(),
);

describe('user database', () => {
  test('reopens after a JavaScript reload left its connection open', async () => {
    const staleConnection = await createDatabaseDriver('a').openUserDatabase();
    await staleConnection.execute('PRAGMA user_version = 7', []);

    const connection = await createDatabaseDriver('a').openUserDatabase();

    expect(await connection.execute('PRAGMA user_version', [])).toEqual([
      {user_version: 7},
    ]);
  });

  test('rejects with DiskFullError on SQLITE_FULL', async () => {
    const connection = await createDatabaseDriver('a').openUserDatabase();
    await connection.execute('PRAGMA max_page_count = 1', []);

    await expect(
      connection.execute('CREATE TABLE item (id)', []),
    ).rejects.toBeInstanceOf(DiskFullError);
  });
});

describe('reference database', () => {
  beforeEach(() => writeBundledDatabase(1));

  test('is copied out on first launch', async () => {
    expect(await readReferenceVersion('a')).toBe(1);
  });

  test('is not copied again for the same checksum', async () => {
    await readReferenceVersion('a');
    rmSync(BUNDLED_PATH);

    expect(await readReferenceVersion('a')).toBe(1);
  });

  test('is replaced when the checksum changes', async () => {
    await readReferenceVersion('a');
    writeBundledDatabase(2);

    expect(await readReferenceVersion('b')).toBe(2);
    expect(readdirSync(REFERENCE_DIRECTORY)).toEqual(['b.sqlite']);
  });

  test('leaves the user database intact when it is replaced', async () => {
    const connection = await createDatabaseDriver('a').openUserDatabase();
    await connection.execute('PRAGMA user_version = 7', []);
    await readReferenceVersion('a');

    await readReferenceVersion('b');

    const reopened = await createDatabaseDriver('b').openUserDatabase();
    expect(await reopened.execute('PRAGMA user_version', [])).toEqual([
      {user_version: 7},
    ]);
  });

  test('recovers from an interrupted copy', async () => {
    disk.isFull = true;
    await expect(readReferenceVersion('a')).rejects.toBeInstanceOf(
      DiskFullError,
    );
    disk.isFull = false;

    expect(await readReferenceVersion('a')).toBe(1);
    expect(readdirSync(REFERENCE_DIRECTORY)).toEqual(['a.sqlite']);
  });

  test('is excluded from iCloud backup', async () => {
    await readReferenceVersion('a');

    expect(mkdir).toHaveBeenLastCalledWith(REFERENCE_DIRECTORY, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('rejects a write', async () => {
    const connection = await createDatabaseDriver('a').openReferenceDatabase();

    await expect(
      connection.execute('CREATE TABLE item (id)', []),
    ).rejects.toThrow('readonly');
  });
});
