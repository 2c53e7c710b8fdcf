import {
  createBounds,
  getBoundsCenter,
  getLongestSide,
  type Bounds,
  type Point,
} from '../../../app/domain/geometry/bounds';
import type {LabelBox} from '../../../app/domain/geometry/outline';
import {
  containsPoint,
  findCrossings,
  getRingBounds,
  measureEdgeDistance,
  type Ring,
} from '../../../app/domain/geometry/ring';

/** Labels are wide, so the search maximizes an ellipse with this ratio of width to height. */
const ASPECT_RATIO = 2;
const GRID_SIZE = 16;
const PASS_COUNT = 2;
const SAMPLED_VERTEX_COUNT = 150;

/** Finds the point of `polygon` that is farthest from its edges, by a grid search that narrows on each pass. */
export function findLabelBox(polygon: readonly Ring[]): LabelBox {
  const rings = polygon.map(ring =>
    sampleRing(ring).map((value, index) =>
      index % 2 === 0 ? value / ASPECT_RATIO : value,
    ),
  );
  let searchBounds = getRingBounds(rings[0]);
  let best = {point: getBoundsCenter(searchBounds), distance: 0};
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const point of createGrid(searchBounds)) {
      const distance = containsPoint(rings, point)
        ? measureEdgeDistance(rings, point, Infinity)
        : 0;
      if (distance > best.distance) {
        best = {point, distance};
      }
    }
    searchBounds = createBounds(
      best.point,
      getLongestSide(searchBounds) / GRID_SIZE,
    );
  }
  const x = best.point.x * ASPECT_RATIO;
  const {y} = best.point;
  const halfWidth = Math.min(
    ...findCrossings(polygon, y).map(crossing => Math.abs(crossing - x)),
  );
  return {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(2 * halfWidth),
    height: Math.round(2 * best.distance),
  };
}

/** Keeps evenly spaced vertices of a long ring, which is exact enough for the search. */
function sampleRing(ring: Ring): Ring {
  const step = Math.ceil(ring.length / 2 / SAMPLED_VERTEX_COUNT);
  return ring.filter((_, index) => Math.floor(index / 2) % step === 0);
}

function createGrid([minX, minY, maxX, maxY]: Bounds): Point[] {
  return Array.from({length: GRID_SIZE ** 2}, (_, index) => ({
    x: minX + ((maxX - minX) * ((index % GRID_SIZE) + 0.5)) / GRID_SIZE,
    y:
      minY +
      ((maxY - minY) * (Math.floor(index / GRID_SIZE) + 0.5)) / GRID_SIZE,
  }));
}
