import {getDocumentAsync} from 'expo-document-picker';

import type {DocumentPicker} from '../platform/DocumentPicker';
import {translateDiskFull} from './diskFull';
import {convertUriToPath} from './fileUri';

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    // No MIME filter: document providers disagree on the types of CSV and ZIP files.
    const result = await translateDiskFull(
      getDocumentAsync({copyToCacheDirectory: true}),
    );
    if (result.canceled) {
      return null;
    }
    const [{uri, name}] = result.assets;
    return {path: convertUriToPath(uri), name};
  },
};
