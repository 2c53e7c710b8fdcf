import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

import type {PdfViewerProps} from '../platform/PdfViewer';
import {convertPathToUri} from './fileUri';

const FIT_WIDTH = 0;

export function NativePdfViewer({
  path,
  backgroundColor,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{uri: convertPathToUri(path)}}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={[styles.viewer, {backgroundColor}]}
    />
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1},
});
