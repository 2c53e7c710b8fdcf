import {once} from 'node:events';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import fixtureSites from '../../dev/fixtures/unescoSites.json';
import {readUnescoExport, UnescoExportError} from './unescoExport';

const SITE_COUNT = 1250;
const COMPLETE_EXPORT = JSON.stringify(
  Array.from({length: SITE_COUNT}, (_, index) => ({
    ...fixtureSites[0],
    id_no: String(index),
  })),
);

let cacheDirectory;
let server;
let url;
let reply;

beforeEach(async () => {
  cacheDirectory = mkdtempSync(path.join(tmpdir(), 'unescoExport-'));
  reply = {status: 200, body: COMPLETE_EXPORT};
  server = createServer((_request, response) =>
    response.writeHead(reply.status, {connection: 'close'}).end(reply.body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}/export.json`;
});

afterEach(async () => {
  await once(server.close(), 'close');
  rmSync(cacheDirectory, {recursive: true});
});

test('reads a file path', async () => {
  const filePath = path.join(cacheDirectory, 'export.json');
  writeFileSync(filePath, COMPLETE_EXPORT);

  expect(await readUnescoExport(filePath, cacheDirectory)).toHaveLength(
    SITE_COUNT,
  );
});

test('rejects a missing file with UnescoExportError', async () => {
  const filePath = path.join(cacheDirectory, 'missing.json');

  await expect(
    readUnescoExport(filePath, cacheDirectory),
  ).rejects.toBeInstanceOf(UnescoExportError);
});

test('downloads a URL', async () => {
  expect(await readUnescoExport(url, cacheDirectory)).toHaveLength(SITE_COUNT);
});

test('reads a downloaded URL from the cache', async () => {
  await readUnescoExport(url, cacheDirectory);
  reply = {status: 503, body: ''};

  expect(await readUnescoExport(url, cacheDirectory)).toHaveLength(SITE_COUNT);
});

test('rejects an HTTP error with its status', async () => {
  reply = {status: 503, body: ''};

  await expect(readUnescoExport(url, cacheDirectory)).rejects.toThrow(
    'HTTP status 503',
  );
});

test('rejects a list with too few sites', async () => {
  reply.body = JSON.stringify(fixtureSites);

  await expect(readUnescoExport(url, cacheDirectory)).rejects.toThrow(
    'is below the minimum 1200',
  );
});

test('does not cache an invalid download', async () => {
  reply.body = '<html>Sign in to this network</html>';

  await expect(readUnescoExport(url, cacheDirectory)).rejects.toBeInstanceOf(
    UnescoExportError,
  );
  expect(readdirSync(cacheDirectory)).toEqual([]);
});
