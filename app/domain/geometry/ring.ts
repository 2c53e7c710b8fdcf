import type {Bounds, Point} from './bounds';

/** A closed line as `[x0, y0, x1, y1, …]`. The last vertex connects to the first. */
export type Ring = readonly number[];

export function getRingBounds(ring: Ring): Bounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < ring.length; index += 2) {
    minX = Math.min(minX, ring[index]);
    maxX = Math.max(maxX, ring[index]);
    minY = Math.min(minY, ring[index + 1]);
    maxY = Math.max(maxY, ring[index + 1]);
  }
  return [minX, minY, maxX, maxY];
}

export function countVertices(rings: readonly Ring[]): number {
  return rings.reduce((count, ring) => count + ring.length / 2, 0);
}

/** Returns the `x` of each point at which `rings` cross the horizontal line at `y`. */
export function findCrossings(rings: readonly Ring[], y: number): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    const length = ring.length;
    let wasBelow = ring[length - 1] > y;
    for (let index = 1; index < length; index += 2) {
      if (ring[index] > y !== wasBelow) {
        wasBelow = !wasBelow;
        const previous = (index + length - 2) % length;
        const fraction = (y - ring[index]) / (ring[previous] - ring[index]);
        crossings.push(
          ring[index - 1] + fraction * (ring[previous - 1] - ring[index - 1]),
        );
      }
    }
  }
  return crossings;
}

/** Applies the even-odd rule, so a point in a hole is outside. */
export function containsPoint(rings: readonly Ring[], point: Point): boolean {
  const crossings = findCrossings(rings, point.y);
  return crossings.filter(x => x > point.x).length % 2 === 1;
}

/** Returns the distance from `point` to the nearest edge of `rings`, or `maxDistance` if none is nearer. */
export function measureEdgeDistance(
  rings: readonly Ring[],
  {x, y}: Point,
  maxDistance: number,
): number {
  let distance = maxDistance;
  for (const ring of rings) {
    let startY = ring[ring.length - 1] - y;
    for (let index = 0; index < ring.length; index += 2) {
      const endY = ring[index + 1] - y;
      const isOutOfRange =
        startY > distance
          ? endY > distance
          : startY < -distance && endY < -distance;
      if (!isOutOfRange) {
        const startX = ring[(index + ring.length - 2) % ring.length] - x;
        distance = Math.min(
          distance,
          measureSegmentDistance(startX, startY, ring[index] - x, endY),
        );
      }
      startY = endY;
    }
  }
  return distance;
}

/** Returns the distance from the origin to the segment. */
function measureSegmentDistance(
  startX: number,
  startY: number,
  endX: number,
  endY: number,
): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const fraction = Math.max(
    0,
    Math.min(1, -(startX * deltaX + startY * deltaY) / squaredLength),
  );
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}
