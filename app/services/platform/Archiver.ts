export interface Archiver {
  /** Packs the contents of `sourceDirectory`, without compression, into the ZIP file `archivePath`. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Returns the total size in bytes of the extracted entries. Rejects if `archivePath` is not a ZIP file. */
  getUncompressedSize(archivePath: string): Promise<number>;
  /** Rejects if an entry is corrupt or its path leaves `outputDirectory`. */
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
}
