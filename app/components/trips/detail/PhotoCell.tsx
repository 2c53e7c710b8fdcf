import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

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
    <View style={styles.cell}>
      <Touchable aria-label={label} onPress={onPress} style={styles.photo}>
        <TripPhotoImage localUri={localUri} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Padding, because Yoga shrinks a view that has both `aspectRatio` and a margin.
  cell: {padding: PHOTO_GAP / 2},
  photo: {aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.md},
});
