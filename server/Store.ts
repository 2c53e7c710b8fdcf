export interface RateLimitWindow {
  requestCount: number;
  remainingSeconds: number;
}

export type CodeAttemptResult = 'accepted' | 'incorrect' | 'expired';

/** What the client declares about an archive on each of its parts. */
export interface ArchiveDescriptor {
  sha256: string;
  byteCount: number;
  snapshotVersion: number;
}

export interface Archive extends ArchiveDescriptor {
  id: string;
  receivedByteCount: number;
  /** Serialized SHA-256 state after `receivedByteCount` bytes; null before the first part. */
  hashState: Uint8Array | null;
  updatedAt: Date;
}

export interface ArchivePart {
  startOffset: number;
  bytes: Buffer;
}

/** An upload is deleted this long after its latest part. */
export const UPLOAD_LIFETIME_SECONDS = 24 * 60 * 60;
/** A discarded archive stays readable this long, so that a running download can finish. */
export const DISCARDED_ARCHIVE_LIFETIME_SECONDS = 5 * 60;

/** Operations on the archives of one user, who is locked for the transaction. */
export interface ArchiveTransaction {
  findBackup(): Promise<Archive | undefined>;
  /** Returns the unfinished uploads, most recently updated first. */
  listUploads(): Promise<Archive[]>;
  createUpload(descriptor: ArchiveDescriptor): Promise<Archive>;
  appendPart(
    uploadId: string,
    part: ArchivePart,
    hashState: Uint8Array,
  ): Promise<void>;
  /** Makes the upload the backup. The previous backup must be discarded first. */
  promoteUpload(uploadId: string): Promise<Archive>;
  discardArchive(archiveId: string): Promise<void>;
}

/** All server state. Each method is atomic across instances and uses the store's own clock. */
export interface Store {
  checkConnection(): Promise<void>;

  /** Counts one request in the fixed window of `key`, opening a window if none is open. */
  incrementRateLimit(
    key: string,
    windowSeconds: number,
  ): Promise<RateLimitWindow>;
  decrementRateLimit(key: string): Promise<void>;

  /** Replaces any previous code of `email`. */
  saveCode(
    email: string,
    codeHash: string,
    lifetimeSeconds: number,
  ): Promise<void>;
  /** Counts one attempt, and consumes the code if `codeHash` matches. */
  attemptCode(
    email: string,
    codeHash: string,
    maxAttemptCount: number,
  ): Promise<CodeAttemptResult>;

  /** Creates the user too, if `email` has none. */
  createSession(
    email: string,
    tokenHash: string,
    lifetimeSeconds: number,
  ): Promise<void>;
  findUserId(tokenHash: string): Promise<string | undefined>;
  deleteSession(tokenHash: string): Promise<void>;
  /** Deletes the user with their code and sessions. Their archives are unreachable until cleanup deletes them. */
  deleteUser(userId: string): Promise<void>;

  findBackup(userId: string): Promise<Archive | undefined>;
  /** Returns the part that contains the byte at `offset`, unless it was deleted. */
  findPart(archiveId: string, offset: number): Promise<ArchivePart | undefined>;
  /** Runs `operation` exclusively of other transactions for `userId`. */
  runArchiveTransaction<Result>(
    userId: string,
    operation: (transaction: ArchiveTransaction) => Promise<Result>,
  ): Promise<Result>;
}
