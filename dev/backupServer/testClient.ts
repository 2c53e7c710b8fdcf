import {createHash, randomUUID} from 'node:crypto';

import {
  ARCHIVE_CONTENT_TYPE,
  ARCHIVE_SHA256_HEADER,
  MAX_PART_BYTE_COUNT,
  SNAPSHOT_VERSION_HEADER,
} from '../../contracts/backupApi';
import type {BackupServer} from './BackupServer';

type HeaderValues = Record<string, string>;

export interface TestResponse {
  status: number;
  headers: HeaderValues;
  bytes: Buffer;
  /** The parsed JSON body, or an empty object for any other body. */
  body: Record<string, unknown>;
}

export interface TestClient {
  sendRequest(
    method: string,
    path: string,
    headers?: HeaderValues,
    body?: string | Buffer,
  ): Promise<TestResponse>;
  requestCode(email: unknown): Promise<TestResponse>;
  verifyCode(email: string, code: string): Promise<TestResponse>;
  uploadWhole(archive: Buffer, headers?: HeaderValues): Promise<TestResponse>;
  /** Uploads the bytes of `archive` from `startOffset` up to, not including, `endOffset`. */
  uploadPart(
    archive: Buffer,
    startOffset: number,
    endOffset: number,
    headers?: HeaderValues,
  ): Promise<TestResponse>;
  /** Resolves to the first response that is not a 202. */
  uploadInParts(archive: Buffer): Promise<TestResponse>;
  downloadBackup(headers?: HeaderValues): Promise<TestResponse>;
}

export interface TestAccount extends TestClient {
  email: string;
  token: string;
}

const sha256ByArchive = new WeakMap<Buffer, string>();

export function getSha256(archive: Buffer): string {
  const sha256 =
    sha256ByArchive.get(archive) ??
    createHash('sha256').update(archive).digest('hex');
  sha256ByArchive.set(archive, sha256);
  return sha256;
}

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Returns a client that adds `defaultHeaders` to each request and never throws on a status. */
export function createTestClient(
  url: string,
  defaultHeaders: HeaderValues = {},
): TestClient {
  function postJson(path: string, body: object): Promise<TestResponse> {
    const headers = {'content-type': 'application/json'};
    return client.sendRequest('POST', path, headers, JSON.stringify(body));
  }

  function putBytes(
    archive: Buffer,
    bytes: Buffer,
    headers?: HeaderValues,
  ): Promise<TestResponse> {
    const archiveHeaders = {
      'content-type': ARCHIVE_CONTENT_TYPE,
      [SNAPSHOT_VERSION_HEADER]: '1',
      [ARCHIVE_SHA256_HEADER]: getSha256(archive),
      ...headers,
    };
    return client.sendRequest('PUT', '/backup', archiveHeaders, bytes);
  }

  const client: TestClient = {
    async sendRequest(method, path, headers, body) {
      const response = await fetch(url + path, {
        method,
        headers: {...defaultHeaders, ...headers},
        body: body as BodyInit | undefined,
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        bytes,
        body: isJson && bytes.length > 0 ? JSON.parse(bytes.toString()) : {},
      };
    },
    requestCode: email => postJson('/auth/code', {email}),
    verifyCode: (email, code) => postJson('/auth/verify', {email, code}),
    uploadWhole: (archive, headers) => putBytes(archive, archive, headers),
    uploadPart: (archive, startOffset, endOffset, headers) =>
      putBytes(archive, archive.subarray(startOffset, endOffset), {
        'content-range': `bytes ${startOffset}-${endOffset - 1}/${archive.length}`,
        ...headers,
      }),
    async uploadInParts(archive) {
      for (let offset = 0; ; offset += MAX_PART_BYTE_COUNT) {
        const endOffset = Math.min(
          offset + MAX_PART_BYTE_COUNT,
          archive.length,
        );
        const response = await client.uploadPart(archive, offset, endOffset);
        if (response.status !== 202) {
          return response;
        }
      }
    },
    downloadBackup: headers => client.sendRequest('GET', '/backup', headers),
  };
  return client;
}

export function createAuthorizedClient(url: string, token: string): TestClient {
  return createTestClient(url, {authorization: `Bearer ${token}`});
}

/** Signs in with a mailed code, sending `headers` with both requests. */
export async function signIn(
  server: Pick<BackupServer, 'url' | 'getLatestCode'>,
  email = createEmail(),
  headers?: HeaderValues,
): Promise<TestAccount> {
  const client = createTestClient(server.url, headers);
  await client.requestCode(email);
  const {status, body} = await client.verifyCode(
    email,
    server.getLatestCode(email),
  );
  if (typeof body.token !== 'string') {
    throw new Error(`Sign-in of ${email} failed with status ${status}`);
  }
  const {token} = body;
  return {...createAuthorizedClient(server.url, token), email, token};
}
