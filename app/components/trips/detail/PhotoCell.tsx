import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {RADIUS} from '../../../styles/tokens';
import {Touchable} from '../../../ui/Touchable';
import {TripPhotoImage} from '../TripPhotoImage';

export const PHOTO_GAP = 6;

interface PhotoCellProps {
  localUri: string;
  label: string;
  onPress: () => void;
}

export function PhotoCell({
  localUri,
  label,
  onPress,
}: PhotoCellProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      <TripPhotoImage localUri={localUri} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    aspectRatio: 1,
    margin: PHOTO_GAP / 2,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
});
