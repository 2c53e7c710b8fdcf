import {launchImageLibrary} from 'react-native-image-picker';

import type {PhotoPicker, PhotoPickerResult} from '../platform/PhotoPicker';
import {translateDiskFull} from './diskFull';
import {convertUriToPath} from './fileUri';

const NO_SELECTION_LIMIT = 0;

async function launchPicker(
  selectionLimit: number,
): Promise<PhotoPickerResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit,
    // `imageResizer` decodes HEIC, so iOS need not transcode it first.
    assetRepresentationMode: 'current',
  });
  if (response.didCancel) {
    return {outcome: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {outcome: 'permissionDenied'};
  }
  if (response.errorCode !== undefined) {
    throw new Error(
      `launchImageLibrary failed with errorCode ${response.errorCode}: ${response.errorMessage}`,
    );
  }
  const uris = (response.assets ?? []).flatMap(asset => asset.uri ?? []);
  return {outcome: 'picked', paths: uris.map(convertUriToPath)};
}

export const photoPicker: PhotoPicker = {
  pickPhotos: selectionLimit =>
    translateDiskFull(launchPicker(selectionLimit ?? NO_SELECTION_LIMIT)),
};
