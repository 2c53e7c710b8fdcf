export interface ShareSheet {
  /** Opens the system share sheet for `path`, which is in the cache directory. Cancelling is not an error. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
