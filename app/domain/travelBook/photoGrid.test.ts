import fc from 'fast-check';

import {layOutPhotoGrid, splitEvenly} from './photoGrid';

const BOX = {width: 499, height: 726};
const LANDSCAPE = {width: 400, height: 300};
const PORTRAIT = {width: 300, height: 400};

function assertForAnyPhotos(assertGrid) {
  const edge = fc.integer({min: 1, max: 2048});
  const photos = fc.array(fc.record({width: edge, height: edge}), {
    minLength: 1,
    maxLength: 9,
  });
  fc.assert(
    fc.property(photos, sizes => assertGrid(layOutPhotoGrid(sizes, BOX))),
    {seed: 1},
  );
}

function getRowIndexes({slots}) {
  const offsets = [...new Set(slots.map(slot => slot.y))];
  return slots.map(slot => offsets.indexOf(slot.y));
}

test('two landscape photos are stacked on a page', () => {
  const grid = layOutPhotoGrid([LANDSCAPE, LANDSCAPE], BOX);

  expect(getRowIndexes(grid)).toEqual([0, 1]);
});

test('four portrait photos form two rows of two', () => {
  const grid = layOutPhotoGrid(Array(4).fill(PORTRAIT), BOX);

  expect(getRowIndexes(grid)).toEqual([0, 0, 1, 1]);
});

test('every slot is inside the box', () => {
  assertForAnyPhotos(({slots}) => {
    for (const {x, y, width, height} of slots) {
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThan(499.001);
      expect(y + height).toBeLessThan(726.001);
    }
  });
});

test('a slot shows at least 85% of its photo', () => {
  assertForAnyPhotos(({slots}) => {
    for (const {photo, width, height} of slots) {
      const ratio = width / height / (photo.width / photo.height);
      expect(Math.min(ratio, 1 / ratio)).toBeGreaterThan(0.849);
    }
  });
});

test('splitEvenly leaves no group with a single remaining item', () => {
  expect(splitEvenly([1, 2, 3, 4, 5, 6, 7], 6)).toEqual([
    [1, 2, 3, 4],
    [5, 6, 7],
  ]);
});
