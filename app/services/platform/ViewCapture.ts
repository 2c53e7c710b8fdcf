import type {RefObject} from 'react';
import type {View} from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Writes the view as a PNG of exactly `size` to the cache directory and returns its path. */
  captureView(
    viewRef: RefObject<View | null>,
    size: PixelSize,
  ): Promise<string>;
}
