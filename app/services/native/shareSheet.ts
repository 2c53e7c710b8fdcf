import Share from 'react-native-share';

import type {ShareSheet} from '../platform/ShareSheet';
import {convertPathToUri} from './fileUri';

export const shareSheet: ShareSheet = {
  shareFile: async (path, mimeType) => {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
