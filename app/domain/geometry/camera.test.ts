import {
  clampCamera,
  getLayerTransform,
  panCamera,
  toWorldPoint,
  zoomCamera,
} from './camera';

const SIZE = {width: 400, height: 800};
const CAMERA = {x: 1000, y: 2000, resolution: 100};

test('panCamera moves the centre against the finger', () => {
  expect(panCamera(CAMERA, {x: 10, y: -5}, SIZE)).toEqual({
    x: 0,
    y: 2500,
    resolution: 100,
  });
});

test('zoomCamera keeps the world point under the focus', () => {
  const focus = {x: 50, y: 700};

  const zoomed = zoomCamera(CAMERA, 4, focus, SIZE);

  expect(toWorldPoint(focus, {...zoomed, ...SIZE})).toEqual({
    x: -14_000,
    y: 32_000,
  });
});

test('zoomCamera does not move at the deepest zoom', () => {
  const deepest = {...CAMERA, resolution: 6};

  expect(zoomCamera(deepest, 2, {x: 0, y: 0}, SIZE)).toEqual(deepest);
});

test('clampCamera zooms out no farther than the whole world, centred', () => {
  const camera = clampCamera({x: 90_000, y: 0, resolution: 9000}, SIZE);

  expect(camera).toMatchObject({x: 0, resolution: 2500});
});

test('clampCamera stops 96 points past the eastern edge', () => {
  expect(clampCamera({...CAMERA, x: 9_000_000}, SIZE).x).toBeCloseTo(489_600);
});

test('getLayerTransform shifts and scales a layer to the target camera', () => {
  const target = {x: 1500, y: 2000, resolution: 50};

  expect(getLayerTransform(CAMERA, target)).toEqual([
    {translateX: -10},
    {translateY: 0},
    {scale: 2},
  ]);
});
