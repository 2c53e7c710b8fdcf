import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from '../../../domain/geometry/bounds';
import type {StoredPhoto} from '../../../domain/trips';
import {TripPhotoImage} from '../TripPhotoImage';
import {clampOffset, fitSize, getZoomedOffset} from './zoomMath';

const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface ZoomablePhotoProps {
  photo: StoredPhoto;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms by pinch or double tap, and pans while `isZoomed`. */
export function ZoomablePhoto({
  photo,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const size = fitSize(photo, viewport);
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  useEffect(() => {
    if (!isZoomed) {
      transform.set(withTiming(IDENTITY_TRANSFORM));
    }
  }, [isZoomed, transform]);

  function clampTransform(
    scale: number,
    x: number,
    y: number,
  ): typeof IDENTITY_TRANSFORM {
    'worklet';
    return {
      scale,
      x: clampOffset(x, size.width * scale, viewport.width),
      y: clampOffset(y, size.height * scale, viewport.height),
    };
  }

  function getZoomedTransform(
    scale: number,
    focusX: number,
    focusY: number,
  ): typeof IDENTITY_TRANSFORM {
    'worklet';
    const current = transform.get();
    const scaleChange = scale / current.scale;
    return clampTransform(
      scale,
      getZoomedOffset(current.x, focusX - viewport.width / 2, scaleChange),
      getZoomedOffset(current.y, focusY - viewport.height / 2, scaleChange),
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getZoomedTransform(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({x, y}) => {
      const scale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.container}>
        <Animated.View testID="zoomable-photo" style={[size, zoomStyle]}>
          <TripPhotoImage localUri={photo.localUri} isFullSize />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
