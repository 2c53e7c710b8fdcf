import {useState} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from '../../domain/geometry/bounds';
import {
  clampCamera,
  panCamera,
  zoomCamera,
  type Camera,
} from '../../domain/geometry/camera';

const MOVE_TIMING = {duration: 380, easing: Easing.out(Easing.cubic)};
const INERTIA_TIMING = {duration: 600, easing: Easing.out(Easing.cubic)};
/** A cubic ease-out starts at three times its mean speed, so this distance continues the finger's speed. */
const INERTIA_SECONDS = INERTIA_TIMING.duration / 1000 / 3;
/** In points per second. */
const MIN_INERTIA_SPEED = 120;

export interface MapCamera {
  /** Follows gestures and animations on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** Changes only when the map comes to rest, so that nothing renders during a gesture. */
  settledCamera: Camera;
  /** Pans and pinches `liveCamera`. */
  cameraGesture: ComposedGesture;
  moveCamera(target: Camera): void;
}

export function useMapCamera(initialCamera: Camera, size: Size): MapCamera {
  const liveCamera = useSharedValue(initialCamera);
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const hasPinched = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  const commitCamera = (camera: Camera): void =>
    setSettledCamera(previous =>
      previous.x === camera.x &&
      previous.y === camera.y &&
      previous.resolution === camera.resolution
        ? previous
        : camera,
    );

  const animateCamera = (target: Camera, timing: WithTimingConfig): void => {
    'worklet';
    liveCamera.set(
      withTiming({...target}, timing, isFinished => {
        if (isFinished) {
          scheduleOnRN(commitCamera, target);
        }
      }),
    );
  };

  // The pan begins with the first finger and finalizes after the last, also during a pinch.
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(liveCamera);
      hasPinched.set(false);
    })
    .onChange(({changeX, changeY}) => {
      liveCamera.set(
        panCamera(liveCamera.get(), {x: changeX, y: changeY}, size),
      );
    })
    .onFinalize(({velocityX, velocityY}, wasActive) => {
      // Android reports the velocity of one finger, which is high after a pinch that moved nothing.
      const isFling =
        wasActive &&
        !hasPinched.get() &&
        Math.hypot(velocityX, velocityY) >= MIN_INERTIA_SPEED;
      if (isFling && !isMotionReduced) {
        const offset = {
          x: velocityX * INERTIA_SECONDS,
          y: velocityY * INERTIA_SECONDS,
        };
        animateCamera(
          panCamera(liveCamera.get(), offset, size),
          INERTIA_TIMING,
        );
      } else {
        scheduleOnRN(commitCamera, liveCamera.get());
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(() => hasPinched.set(true))
    .onChange(({scaleChange, focalX, focalY}) => {
      const focus = {x: focalX, y: focalY};
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, focus, size));
    });

  return {
    liveCamera,
    settledCamera,
    cameraGesture: Gesture.Simultaneous(pan, pinch),
    moveCamera: target => animateCamera(clampCamera(target, size), MOVE_TIMING),
  };
}
