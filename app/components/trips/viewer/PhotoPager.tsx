import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from '../../../domain/geometry/bounds';
import {isRightToLeft} from '../../../domain/locales';
import type {StoredPhoto} from '../../../domain/trips';
import {useLocale} from '../../../providers/LocaleProvider';
import {SPACING} from '../../../styles/tokens';
import {PhotoPage} from './PhotoPage';
import {ZoomablePhoto} from './ZoomablePhoto';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 140;
/** A release counts the distance that its velocity would cover in this time. */
const FLING_SECONDS = 0.2;

interface PhotoPagerProps {
  photos: readonly StoredPhoto[];
  index: number;
  viewport: Size;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

/** Pages on a horizontal swipe and dismisses on a vertical one. Only the current photo and its neighbours are mounted. */
export function PhotoPager({
  photos,
  index,
  viewport,
  onIndexChange,
  onDismiss,
}: PhotoPagerProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  /** The fractional index at the viewport's centre. */
  const position = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const pageStride =
    (viewport.width + SPACING.lg) * (isRightToLeft(useLocale()) ? -1 : 1);
  const firstIndex = Math.max(0, index - 1);
  const lastIndex = Math.min(photos.length - 1, index + 1);

  useEffect(() => {
    position.set(withTiming(index));
    setIsZoomed(false);
  }, [index, position]);

  const pagePan = Gesture.Pan()
    .withTestId('page-pan')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({changeX}) => {
      position.set(
        clamp(position.get() - changeX / pageStride, firstIndex, lastIndex),
      );
    })
    .onEnd(({translationX, velocityX}) => {
      const distance = translationX + velocityX * FLING_SECONDS;
      const nextIndex = clamp(
        Math.round(index - distance / pageStride),
        firstIndex,
        lastIndex,
      );
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const dismissPan = Gesture.Pan()
    .withTestId('dismiss-pan')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({translationY}) => dismissOffset.set(translationY))
    .onEnd(({translationY, velocityY}, isCompleted) => {
      if (
        isCompleted &&
        Math.abs(translationY + velocityY * FLING_SECONDS) > DISMISS_DISTANCE
      ) {
        scheduleOnRN(onDismiss);
      } else {
        dismissOffset.set(withTiming(0));
      }
    });

  const dismissStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dismissOffset.get()}],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pagePan, dismissPan)}>
      <Animated.View style={[styles.pages, dismissStyle]}>
        {photos.slice(firstIndex, lastIndex + 1).map((photo, offset) => (
          <PhotoPage
            key={photo.id}
            pageIndex={firstIndex + offset}
            position={position}
            pageStride={pageStride}>
            <ZoomablePhoto
              photo={photo}
              viewport={viewport}
              isZoomed={isZoomed && firstIndex + offset === index}
              onZoomChange={setIsZoomed}
            />
          </PhotoPage>
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pages: {position: 'absolute', inset: 0},
});
