import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS} from '../../../styles/tokens';
import {Icon} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';
import {Badge} from '../Badge';
import {TripPhotoImage} from '../TripPhotoImage';

const SIZE = 104;

interface PhotoThumbnailProps {
  localUri: string;
  /** The photo at index 0 is the cover. */
  index: number;
  onSetCover: () => void;
  onRemove: () => void;
}

export function PhotoThumbnail({
  localUri,
  index,
  onSetCover,
  onRemove,
}: PhotoThumbnailProps): ReactElement {
  const {t} = useTranslation();
  const position = index + 1;
  const isCover = index === 0;
  return (
    <View>
      <Touchable
        aria-label={
          isCover
            ? t('trips.photos.cover')
            : t('trips.photos.makeCover', {position})
        }
        onPress={onSetCover}
        style={styles.photo}>
        <TripPhotoImage localUri={localUri} />
        {isCover && <Badge label={t('trips.photos.cover')} />}
      </Touchable>
      <Touchable
        aria-label={t('trips.photos.remove', {position})}
        onPress={onRemove}
        style={styles.removeTarget}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} colorValue={FIXED_COLORS.onPhoto} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: SIZE,
    height: SIZE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: 6,
    borderRadius: RADIUS.md,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: {
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
