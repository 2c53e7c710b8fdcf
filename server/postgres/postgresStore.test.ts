import {randomBytes} from 'node:crypto';

import {startRealBackupServer} from '../../dev/backupServer/startRealBackupServer';
import {createEmail, signIn} from '../../dev/backupServer/testClient';
import {streamArchive} from '../backup/streamArchive';
import {createDatabase} from './database';
import {deleteExpiredRows} from './deleteExpiredRows';
import {createPostgresStore} from './postgresStore';

const MEBIBYTE = 1024 * 1024;
const DAY_SECONDS = 24 * 60 * 60;
const ARCHIVE = Buffer.from('0123456789');

let server;
let database;
let account;

beforeAll(async () => {
  server = await startRealBackupServer();
  database = createDatabase(server.database.url);
});

beforeEach(async () => {
  await database.runQuery('TRUNCATE users, sign_in_codes, rate_limits CASCADE');
  account = await signIn(server);
});

afterAll(async () => {
  await database?.close();
  await server?.stop();
});

async function countRows(tableName) {
  const [{count}] = await database.runQuery(
    `SELECT count(*) FROM ${tableName}`,
  );
  return count;
}

async function runCleanupAfter(seconds) {
  await server.advanceTime(seconds);
  await deleteExpiredRows(database);
}

test('codes and tokens are stored as hashes', async () => {
  const rows = await database.runQuery(
    'SELECT code_hash, token_hash FROM sign_in_codes, sessions',
  );

  expect(rows).toEqual([
    {
      code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
      token_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    },
  ]);
});

test('deleting an account leaves none of its rows after the next cleanup', async () => {
  await account.uploadWhole(Buffer.from('discarded'));
  await account.uploadWhole(Buffer.from('backup'));
  await account.uploadPart(ARCHIVE, 0, 5);

  await account.sendRequest('DELETE', '/account');
  await deleteExpiredRows(database);

  const tableNames = [
    'users',
    'sessions',
    'sign_in_codes',
    'archives',
    'archive_parts',
  ];
  expect(await Promise.all(tableNames.map(countRows))).toEqual([0, 0, 0, 0, 0]);
});

test('deleting an account does not wait for its parts to be deleted', async () => {
  await account.uploadWhole(ARCHIVE);

  const response = await database.runTransaction(async runQuery => {
    await runQuery('LOCK TABLE archive_parts');
    return account.sendRequest('DELETE', '/account');
  });

  expect(response.status).toBe(204);
});

describe('deleteExpiredRows', () => {
  test('deletes expired codes, sessions and rate-limit windows', async () => {
    await runCleanupAfter(180 * DAY_SECONDS);

    const tableNames = ['sign_in_codes', 'sessions', 'rate_limits'];
    expect(await Promise.all(tableNames.map(countRows))).toEqual([0, 0, 0]);
  });

  test('deletes abandoned uploads and replaced backups', async () => {
    await account.uploadWhole(Buffer.from('replaced'));
    await account.uploadWhole(Buffer.from('current'));
    await account.uploadPart(ARCHIVE, 0, 5);

    await runCleanupAfter(DAY_SECONDS);

    expect(await database.runQuery('SELECT bytes FROM archive_parts')).toEqual([
      {bytes: Buffer.from('current')},
    ]);
  });

  test('keeps an unexpired upload and code', async () => {
    const email = createEmail();
    await account.requestCode(email);
    await account.uploadPart(ARCHIVE, 0, 5);

    await runCleanupAfter(9 * 60);

    expect((await account.uploadPart(ARCHIVE, 5, 10)).status).toBe(200);
    expect(
      (await account.verifyCode(email, server.getLatestCode(email))).status,
    ).toBe(200);
  });

  test('keeps a backup for years', async () => {
    await account.uploadWhole(ARCHIVE);

    await runCleanupAfter(3650 * DAY_SECONDS);

    const newSession = await signIn(server, account.email);
    expect((await newSession.downloadBackup()).bytes).toEqual(ARCHIVE);
  });
});

describe('a download whose archive is replaced after its first chunk', () => {
  const oldArchive = randomBytes(4 * MEBIBYTE);
  let chunks;
  let chunkIterator;

  beforeEach(async () => {
    await account.uploadInParts(oldArchive);
    const [{id}] = await database.runQuery('SELECT id FROM archives');
    const range = {firstOffset: 0, lastOffset: oldArchive.length - 1};
    chunkIterator = streamArchive(createPostgresStore(database), id, range)[
      Symbol.asyncIterator
    ]();
    chunks = [(await chunkIterator.next()).value];
    await account.uploadInParts(randomBytes(4 * MEBIBYTE));
  });

  async function readToEnd() {
    for await (const chunk of chunkIterator) {
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }

  test('returns the old archive whole', async () => {
    await runCleanupAfter(60);

    expect((await readToEnd()).equals(oldArchive)).toBe(true);
  });

  test('fails once the old archive is deleted', async () => {
    await runCleanupAfter(5 * 60);

    await expect(readToEnd()).rejects.toThrow('The archive was deleted');
  });
});
