import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import type {ViewCapture} from '../platform/ViewCapture';
import {translateDiskFull} from './diskFull';
import {moveToCache} from './fileSystem';
import {convertUriToPath} from './fileUri';

export const viewCapture: ViewCapture = {
  captureView: async (viewRef, size) => {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await translateDiskFull(
      captureRef(viewRef, {
        format: 'png',
        result: 'tmpfile',
        width: size.width / pixelsPerUnit,
        height: size.height / pixelsPerUnit,
      }),
    );
    // On Android the file may be in the external cache, which the share sheet's file provider does not cover.
    return moveToCache(convertUriToPath(uri), 'Farflung.png');
  },
};
