import fc from 'fast-check';

import {clipRing} from './clipping';
import {containsPoint} from './ring';

/** Shows the world from (0, 0) to (1000, 1000), so one world unit is one path unit. */
const VIEWPORT = {x: 500, y: 500, resolution: 10, width: 100, height: 100};

test('clipRing reduces a run of vertices beyond one edge to its ends', () => {
  const ring = [500, 100, 2000, 100, 3000, 300, 2500, 600, 2000, 900, 500, 900];

  expect(clipRing(ring, VIEWPORT)).toEqual([
    500, 100, 2000, 100, 2000, 900, 500, 900,
  ]);
});

test('clipRing drops a vertex within a point of the previous one', () => {
  expect(clipRing([0, 0, 5, 5, 900, 0, 900, 900], VIEWPORT)).toEqual([
    0, 0, 900, 0, 900, 900,
  ]);
});

test('clipRing changes nothing inside the viewport', () => {
  const coordinate = fc.integer({min: -30, max: 40}).map(value => value * 100);
  const inside = fc.integer({min: 0, max: 999});

  fc.assert(
    fc.property(
      fc.array(fc.tuple(coordinate, coordinate), {minLength: 3, maxLength: 30}),
      inside,
      inside,
      (vertices, x, y) => {
        const point = {x: x + 0.137, y: y + 0.719};
        expect(
          containsPoint([clipRing(vertices.flat(), VIEWPORT)], point),
        ).toBe(containsPoint([vertices.flat()], point));
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
