import {act, renderHook} from '@testing-library/react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useMapCamera} from './useMapCamera';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const SIZE = {width: 400, height: 800};
const INITIAL_CAMERA = {x: 0, y: 0, resolution: 100};
/** Where a drag of 50 points to the left leaves the camera. */
const DRAGGED_X = 5000;

/** Drags by 50 points, lifts the finger at 1,000 points a second and returns the settled camera. */
async function flingMap({isMotionReduced = false, hasPinch = false} = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const {result} = renderHook(() => useMapCamera(INITIAL_CAMERA, SIZE));
  // fireGestureHandler runs one gesture to its end, so it cannot start a pinch during a pan.
  const [pan, pinch] = result.current.cameraGesture
    .toGestureArray()
    .map(gesture => gesture.handlers);

  pan.onBegin({});
  if (hasPinch) {
    pinch.onStart({});
  }
  pan.onChange({changeX: -50, changeY: 0});
  pan.onFinalize({velocityX: -1000, velocityY: 0}, true);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return result.current.settledCamera;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a fling moves the map on after the finger lifts', async () => {
  const camera = await flingMap();

  expect(camera.x).toBeGreaterThan(DRAGGED_X);
});

test('with Reduce Motion the map stops where the finger lifts', async () => {
  const camera = await flingMap({isMotionReduced: true});

  expect(camera.x).toBe(DRAGGED_X);
});

test('a pinch ends without inertia', async () => {
  const camera = await flingMap({hasPinch: true});

  expect(camera.x).toBe(DRAGGED_X);
});
