import {readFileSync, writeFileSync} from 'node:fs';

import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '../../../dev/testing/nativeLibraries/reactNativeFs';
import {viewCapture} from './viewCapture';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const SIZE = {width: 1080, height: 1920};

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  // iOS renders at the screen's scale and returns a path. Android returns a URI.
  captureRef.mockImplementation(async (_viewRef, {width, height}) => {
    const scale = Platform.OS === 'ios' ? 3 : 1;
    const path = `${DocumentDirectoryPath}/snapshot.png`;
    writeFileSync(path, `${width * scale}x${height * scale}`);
    return Platform.OS === 'ios' ? path : `file://${path}`;
  });
});

test('captureView renders exactly the requested pixel size', async () => {
  const path = await viewCapture.captureView({current: null}, SIZE);

  expect(readFileSync(path, 'utf8')).toBe('1080x1920');
});

test('captureView returns a path in the cache directory', async () => {
  expect(await viewCapture.captureView({current: null}, SIZE)).toBe(
    `${CachesDirectoryPath}/Farflung.png`,
  );
});
