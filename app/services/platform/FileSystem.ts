export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** Thrown by any adapter whose write fails because the disk is full. */
export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

/** Paths are absolute and have no `file://` scheme. */
export interface FileSystem {
  /** Persistent storage that is private to the app. */
  documentDirectory: string;
  /** Storage that the operating system may clear while the app is closed. */
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  /** Creates `path` and its parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getFileSize(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file at `path` with UTF-8 `text`. */
  writeText(path: string, text: string): Promise<void>;
  /** Appends `bytes` to the file at `path`, and creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns the file's SHA-256 in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** Returns the URI from which an image or PDF component loads `path`. */
  getFileUri(path: string): string;
}
