export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle. `y` grows downward. */
export type Bounds = readonly [
  minX: number,
  minY: number,
  maxX: number,
  maxY: number,
];

export function createBounds({x, y}: Point, radius: number = 0): Bounds {
  return [x - radius, y - radius, x + radius, y + radius];
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  const [minX, minY, maxX, maxY] = bounds;
  return [minX - margin, minY - margin, maxX + margin, maxY + margin];
}

/** Returns the smallest bounds that contain all of `boundsList`, which must not be empty. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  return boundsList.reduce((first, second) => [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ]);
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] &&
    first[2] >= second[0] &&
    first[1] <= second[3] &&
    first[3] >= second[1]
  );
}

export function getBoundsCenter(bounds: Bounds): Point {
  return {x: (bounds[0] + bounds[2]) / 2, y: (bounds[1] + bounds[3]) / 2};
}

export function getLongestSide(bounds: Bounds): number {
  return Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
}
