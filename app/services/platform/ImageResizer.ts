export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

export interface ResizeOptions {
  maxLongEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata to the cache directory. It never
   * upscales, and rejects if `sourcePath` is not a readable image.
   */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ImageFile>;
}
