import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {StoredPhoto} from '../../../domain/trips';
import {FIXED_COLORS, RADIUS, SPACING} from '../../../styles/tokens';
import {AnnouncedText} from '../../../ui/AnnouncedText';
import {AppText} from '../../../ui/AppText';
import {useLayoutSize} from '../../map/useLayoutSize';
import {PhotoPager} from './PhotoPager';
import {ViewerButton} from './ViewerButton';

interface PhotoViewerProps {
  title: string;
  photos: readonly StoredPhoto[];
  initialIndex: number;
}

export function PhotoViewer({
  title,
  photos,
  initialIndex,
}: PhotoViewerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top, bottom} = useSafeAreaInsets();
  const [viewport, handleLayout] = useLayoutSize();
  const [index, setIndex] = useState(initialIndex);
  const closeViewer = (): void => navigation.goBack();

  return (
    <View testID="photo-viewer" onLayout={handleLayout} style={styles.viewer}>
      <StatusBar barStyle="light-content" />
      {viewport && (
        <PhotoPager
          photos={photos}
          index={index}
          viewport={viewport}
          onIndexChange={setIndex}
          onDismiss={closeViewer}
        />
      )}
      <View style={[styles.bar, {top: top + SPACING.sm}]}>
        <ViewerButton
          icon="close"
          label={t('common.close')}
          onPress={closeViewer}
        />
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.caption}>
          {title}
        </AppText>
      </View>
      <View
        style={[styles.bar, styles.pagingBar, {bottom: bottom + SPACING.lg}]}>
        <ViewerButton
          icon="chevron-left"
          label={t('trips.photos.previous')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <AnnouncedText
          variant="captionStrong"
          maxFontSizeMultiplier={1.4}
          style={styles.caption}>
          {t('trips.photos.position', {
            position: index + 1,
            total: photos.length,
          })}
        </AnnouncedText>
        <ViewerButton
          icon="chevron-right"
          label={t('trips.photos.next')}
          isDisabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.photoBackground,
  },
  bar: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  pagingBar: {justifyContent: 'center'},
  caption: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    color: FIXED_COLORS.onPhoto,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
