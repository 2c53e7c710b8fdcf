import {containsPoint, measureEdgeDistance} from './ring';

const SQUARE = [0, 0, 10, 0, 10, 10, 0, 10];
const HOLE = [4, 4, 6, 4, 6, 6, 4, 6];

test('containsPoint is true between the exterior ring and a hole', () => {
  expect(containsPoint([SQUARE, HOLE], {x: 2, y: 5})).toBe(true);
});

test('containsPoint is false in a hole', () => {
  expect(containsPoint([SQUARE, HOLE], {x: 5, y: 5})).toBe(false);
});

test('measureEdgeDistance measures to the middle of the closing edge', () => {
  expect(measureEdgeDistance([SQUARE], {x: -3, y: 5}, 100)).toBe(3);
});

test('measureEdgeDistance returns maxDistance when every edge is farther', () => {
  expect(measureEdgeDistance([SQUARE], {x: 50, y: 5}, 8)).toBe(8);
});
