import {clampOffset, fitSize, getZoomedOffset} from './zoomMath';

test('fitSize keeps the aspect ratio inside the viewport', () => {
  expect(
    fitSize({width: 2000, height: 1000}, {width: 400, height: 800}),
  ).toEqual({width: 400, height: 200});
});

test('clampOffset centres a photo that is smaller than the viewport', () => {
  expect(clampOffset(50, 200, 800)).toBe(0);
});

test('clampOffset stops at the edge of a larger photo', () => {
  expect(clampOffset(-500, 1000, 400)).toBe(-300);
});

test('getZoomedOffset keeps the focus stationary', () => {
  expect(getZoomedOffset(0, 100, 3)).toBe(-200);
});
