import {randomBytes} from 'node:crypto';

import fc from 'fast-check';

import {describeBothServers} from '../../dev/backupServer/describeBothServers';
import {getSha256, signIn} from '../../dev/backupServer/testClient';

const MEBIBYTE = 1024 * 1024;
const OLD_ARCHIVE = Buffer.from('old archive');
const ARCHIVE = Buffer.from('0123456789');
const ARCHIVE_SHA256 =
  '84d89877f0d4041efb6bf91a16f0248f2fd573e6af05c19f96bedb9f882f7882';
const OLD_ENTITY_TAG = `"${getSha256(OLD_ARCHIVE)}"`;

describeBothServers(getServer => {
  let account;

  beforeEach(async () => {
    account = await signIn(getServer());
  });

  async function downloadText(headers?) {
    return (await account.downloadBackup(headers)).bytes.toString();
  }

  describe('PUT /backup', () => {
    test('stores a whole archive and returns its metadata', async () => {
      const response = await account.uploadWhole(ARCHIVE, {
        'x-snapshot-version': '3',
      });

      expect(response).toMatchObject({
        status: 200,
        body: {sha256: ARCHIVE_SHA256, byteCount: 10, snapshotVersion: 3},
      });
      expect(await downloadText()).toBe('0123456789');
    });

    test('stores an archive of several 1 MiB parts', async () => {
      const archive = randomBytes(3 * MEBIBYTE + 1);

      expect((await account.uploadInParts(archive)).status).toBe(200);
      expect((await account.downloadBackup()).bytes.equals(archive)).toBe(true);
    });

    test('answers a part with 202 and the next offset', async () => {
      expect(await account.uploadPart(ARCHIVE, 0, 4)).toMatchObject({
        status: 202,
        body: {receivedByteCount: 4},
      });
    });

    test('replaces the backup only on the last part', async () => {
      await account.uploadWhole(OLD_ARCHIVE);

      await account.uploadPart(ARCHIVE, 0, 9);
      expect(await downloadText()).toBe('old archive');

      await account.uploadPart(ARCHIVE, 9, 10);
      expect(await downloadText()).toBe('0123456789');
    });

    test('answers a repeated part with the furthest offset', async () => {
      await account.uploadPart(ARCHIVE, 0, 4);
      await account.uploadPart(ARCHIVE, 4, 8);

      expect(await account.uploadPart(ARCHIVE, 0, 4)).toMatchObject({
        status: 202,
        body: {receivedByteCount: 8},
      });
    });

    test('stores concurrent repeats of each part once', async () => {
      for (const offset of [0, 5]) {
        await Promise.all(
          [1, 2, 3].map(() => account.uploadPart(ARCHIVE, offset, offset + 5)),
        );
      }

      expect(await downloadText()).toBe('0123456789');
    });

    test('answers a repeat of a completed upload with 200, despite its precondition', async () => {
      const headers = {'if-none-match': '*'};
      await account.uploadPart(ARCHIVE, 0, 5, headers);
      await account.uploadPart(ARCHIVE, 5, 10, headers);

      expect((await account.uploadPart(ARCHIVE, 5, 10, headers)).status).toBe(
        200,
      );
    });

    test('stores an archive that was the backup before', async () => {
      await account.uploadWhole(OLD_ARCHIVE);
      await account.uploadWhole(ARCHIVE);

      await account.uploadWhole(OLD_ARCHIVE);

      expect(await downloadText()).toBe('old archive');
    });

    test('rejects a part after a gap', async () => {
      await account.uploadPart(ARCHIVE, 0, 4);

      expect(await account.uploadPart(ARCHIVE, 5, 10)).toMatchObject({
        status: 409,
        body: {error: 'part_out_of_order'},
      });
    });

    test('keeps the backup when the checksum differs', async () => {
      await account.uploadWhole(OLD_ARCHIVE);

      const response = await account.uploadWhole(Buffer.from('corrupted!'), {
        'x-archive-sha256': ARCHIVE_SHA256,
      });

      expect(response).toMatchObject({
        status: 422,
        body: {error: 'checksum_mismatch'},
      });
      expect(await downloadText()).toBe('old archive');
    });

    test('accepts the intact archive after a corrupt attempt', async () => {
      await account.uploadWhole(Buffer.from('corrupted!'), {
        'x-archive-sha256': ARCHIVE_SHA256,
      });

      await account.uploadWhole(ARCHIVE);

      expect(await downloadText()).toBe('0123456789');
    });

    test.each([
      {'x-snapshot-version': '0'},
      {'x-snapshot-version': '99999999999'},
      {'x-archive-sha256': 'abc'},
      {'content-range': 'bytes 0-9/*'},
      {'content-range': 'bytes 0-4/10'},
      {'content-range': 'bytes 0-9/9'},
    ])('rejects the header %j', async headers => {
      expect(await account.uploadWhole(ARCHIVE, headers)).toMatchObject({
        status: 400,
        body: {error: 'invalid_request'},
      });
    });

    test('rejects an empty archive', async () => {
      expect((await account.uploadWhole(Buffer.alloc(0))).status).toBe(400);
    });

    test('rejects another content type', async () => {
      const response = await account.uploadWhole(ARCHIVE, {
        'content-type': 'application/json',
      });

      expect(response.status).toBe(415);
    });

    test('rejects a body over 1 MiB', async () => {
      expect(
        await account.uploadWhole(Buffer.alloc(MEBIBYTE + 1)),
      ).toMatchObject({status: 413, body: {error: 'too_large'}});
    });

    test.each([
      [2147483648, 202],
      [2147483649, 413],
    ])(
      'answers the first part of %i bytes in total with %i',
      async (byteCount, status) => {
        const response = await account.uploadWhole(ARCHIVE, {
          'content-range': `bytes 0-9/${byteCount}`,
        });

        expect(response.status).toBe(status);
      },
    );

    test('keeps the two most recent unfinished uploads', async () => {
      const archives = ['aa', 'bb', 'cc'].map(text => Buffer.from(text));
      for (const archive of archives) {
        await account.uploadPart(archive, 0, 1);
      }

      const statuses = [];
      for (const archive of archives) {
        statuses.push((await account.uploadPart(archive, 1, 2)).status);
      }

      expect(statuses).toEqual([409, 200, 200]);
    });

    test('expires an upload a day after its latest part', async () => {
      await account.uploadPart(ARCHIVE, 0, 5);
      await getServer().advanceTime(24 * 60 * 60);

      expect((await account.uploadPart(ARCHIVE, 5, 10)).status).toBe(409);
    });
  });

  describe('preconditions of PUT /backup', () => {
    test.each([
      [{'if-none-match': '*'}, 200],
      [{'if-match': '*'}, 412],
      [{'if-match': OLD_ENTITY_TAG}, 412],
    ])('without a backup, %j gives %i', async (headers, status) => {
      expect((await account.uploadWhole(ARCHIVE, headers)).status).toBe(status);
    });

    test.each([
      [{'if-none-match': '*'}, 412],
      [{'if-match': '"other"'}, 412],
      [{'if-match': OLD_ENTITY_TAG}, 200],
    ])('with a backup, %j gives %i', async (headers, status) => {
      await account.uploadWhole(OLD_ARCHIVE);

      expect((await account.uploadWhole(ARCHIVE, headers)).status).toBe(status);
    });

    test('a backup stored during an upload fails its last part', async () => {
      await account.uploadPart(ARCHIVE, 0, 5, {'if-none-match': '*'});
      await account.uploadWhole(OLD_ARCHIVE);

      const response = await account.uploadPart(ARCHIVE, 5, 10, {
        'if-none-match': '*',
      });

      expect(response.status).toBe(412);
      expect(await downloadText()).toBe('old archive');
    });

    test('one of two concurrent replacements succeeds', async () => {
      await account.uploadWhole(OLD_ARCHIVE);

      const responses = await Promise.all(
        ['a', 'b'].map(text =>
          account.uploadWhole(Buffer.from(text), {'if-match': OLD_ENTITY_TAG}),
        ),
      );

      expect(responses.map(({status}) => status).sort()).toEqual([200, 412]);
    });
  });

  describe('GET and HEAD /backup', () => {
    test.each(['GET', 'HEAD'])(
      '%s answers 404 without a backup',
      async method => {
        expect((await account.sendRequest(method, '/backup')).status).toBe(404);
      },
    );

    test.each(['GET', 'HEAD'])(
      '%s describes the backup in headers',
      async method => {
        const {body} = await account.uploadWhole(ARCHIVE);

        const {headers} = await account.sendRequest(method, '/backup');

        expect(headers).toMatchObject({
          etag: `"${ARCHIVE_SHA256}"`,
          'content-type': 'application/zip',
          'content-length': '10',
          'cache-control': 'no-store',
          'x-archive-sha256': ARCHIVE_SHA256,
          'x-archive-size': '10',
          'x-snapshot-version': '1',
          'x-backup-time': body.storedAt,
        });
      },
    );

    test.each([
      ['bytes=2-5', '2345', 'bytes 2-5/10'],
      ['bytes=7-', '789', 'bytes 7-9/10'],
      ['bytes=-2', '89', 'bytes 8-9/10'],
      ['bytes=8-99', '89', 'bytes 8-9/10'],
    ])('serves the range %s', async (range, text, contentRange) => {
      await account.uploadWhole(ARCHIVE);

      const response = await account.downloadBackup({range});

      expect(response).toMatchObject({
        status: 206,
        headers: {'content-range': contentRange},
      });
      expect(response.bytes.toString()).toBe(text);
    });

    test('answers a range past the end with 416', async () => {
      await account.uploadWhole(ARCHIVE);

      expect(await account.downloadBackup({range: 'bytes=10-'})).toMatchObject({
        status: 416,
        headers: {'content-range': 'bytes */10'},
      });
    });

    test('answers If-Match of a replaced backup with 412', async () => {
      await account.uploadWhole(ARCHIVE);

      const response = await account.downloadBackup({
        range: 'bytes=2-5',
        'if-match': OLD_ENTITY_TAG,
      });

      expect(response.status).toBe(412);
    });

    test('answers If-Range of a replaced backup with the whole archive', async () => {
      await account.uploadWhole(ARCHIVE);

      expect(
        await downloadText({range: 'bytes=2-5', 'if-range': OLD_ENTITY_TAG}),
      ).toBe('0123456789');
    });

    test('any range of any overlapping partition matches the archive', async () => {
      const property = fc.asyncProperty(
        fc.uint8Array({minLength: 1, maxLength: 300, size: 'max'}),
        fc.integer({min: 30, max: 130}),
        fc.nat(20),
        fc.tuple(fc.nat(), fc.nat()),
        async (bytes, partSize, overlap, offsets) => {
          const archive = Buffer.from(bytes);
          for (let offset = 0; offset < archive.length; offset += partSize) {
            await account.uploadPart(
              archive,
              Math.max(0, offset - overlap),
              Math.min(offset + partSize, archive.length),
            );
          }
          const [first, last] = offsets
            .map(offset => offset % archive.length)
            .sort((a, b) => a - b);

          const response = await account.downloadBackup({
            range: `bytes=${first}-${last}`,
          });

          expect(response.bytes).toEqual(archive.subarray(first, last + 1));
        },
      );

      await fc.assert(property, {seed: 1, numRuns: 25});
    });
  });

  describe('user isolation', () => {
    test("a user cannot read another's backup", async () => {
      await (await signIn(getServer())).uploadWhole(ARCHIVE);

      expect((await account.downloadBackup()).status).toBe(404);
    });

    test("a user cannot replace another's backup", async () => {
      await account.uploadWhole(OLD_ARCHIVE);

      await (await signIn(getServer())).uploadWhole(ARCHIVE);

      expect(await downloadText()).toBe('old archive');
    });

    test("a user cannot complete another's upload by its checksum", async () => {
      await (await signIn(getServer())).uploadPart(ARCHIVE, 0, 9);

      expect((await account.uploadPart(ARCHIVE, 9, 10)).status).toBe(409);
    });
  });
});
