import * as v from 'valibot';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
const MAX_EMAIL_LENGTH = 254;

/** Upper bound on the body of one `PUT /backup` request. */
export const MAX_PART_BYTE_COUNT = 1024 * 1024;
export const DEFAULT_MAX_ARCHIVE_BYTE_COUNT = 2 * 1024 * 1024 * 1024;

export const ARCHIVE_CONTENT_TYPE = 'application/zip';

// Header names are lowercase, as Node and axios expose them.
export const SNAPSHOT_VERSION_HEADER = 'x-snapshot-version';
export const ARCHIVE_SHA256_HEADER = 'x-archive-sha256';
/** The archive's total size. Unlike `Content-Length`, it is not affected by `Range` or a proxy. */
export const ARCHIVE_SIZE_HEADER = 'x-archive-size';
/** The ISO 8601 time at which the upload completed. */
export const BACKUP_TIME_HEADER = 'x-backup-time';

/** Outputs the address trimmed and lowercased, which is the account's identity. */
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  v.regex(/@.+\./, 'Invalid email: the domain has no dot'),
);

const codeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.length(CODE_LENGTH),
  v.digits(),
);

export const sha256Schema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.regex(/^[0-9a-f]{64}$/),
);

export const codeRequestSchema = v.object({email: emailSchema});

export const verifyRequestSchema = v.object({
  email: emailSchema,
  code: codeSchema,
});

export const verifyResponseSchema = v.object({token: v.string()});

/** The body of a 200 to `PUT /backup`. */
export const backupMetadataSchema = v.object({
  sha256: sha256Schema,
  byteCount: v.number(),
  snapshotVersion: v.number(),
  storedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type BackupMetadata = v.InferOutput<typeof backupMetadataSchema>;

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  /** The address has a usable code, and the submitted one differs from it. */
  code_incorrect: 401,
  /** The address has no usable code: expired, used, out of attempts or never requested. */
  code_expired: 401,
  unauthorized: 401,
  not_found: 404,
  /** The part starts after the last received byte. */
  part_out_of_order: 409,
  precondition_failed: 412,
  too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  checksum_mismatch: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** The body of every error response. `message` is for developers, not for display. */
export const errorResponseSchema = v.object({
  error: v.picklist(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: v.string(),
});

/** Returns the `ETag`, `If-Match` or `If-Range` value for the archive with checksum `sha256`. */
export function formatEntityTag(sha256: string): string {
  return `"${sha256}"`;
}
