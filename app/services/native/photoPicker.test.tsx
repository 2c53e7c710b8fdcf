import {launchImageLibrary} from 'react-native-image-picker';

import {photoPicker} from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test.each([
  [
    'decoded paths',
    {assets: [{uri: 'file:///tmp/my%20photo.jpg'}]},
    {outcome: 'picked', paths: ['/tmp/my photo.jpg']},
  ],
  ['a cancellation', {didCancel: true}, {outcome: 'cancelled'}],
  [
    'a denied permission',
    {errorCode: 'permission'},
    {outcome: 'permissionDenied'},
  ],
])('pickPhotos returns %s', async (_name, response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoPicker.pickPhotos(10)).toEqual(expected);
});

test('pickPhotos rejects on any other errorCode', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoPicker.pickPhotos(10)).rejects.toThrow(
    'Unsupported file type',
  );
});

test('pickPhotos passes a null selectionLimit as 0', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await photoPicker.pickPhotos(null);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({selectionLimit: 0}),
  );
});
