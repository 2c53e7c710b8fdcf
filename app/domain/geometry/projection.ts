import type {Coordinates} from '../places';
import type {Bounds, Point} from './bounds';

/** The width of 360° of longitude in world units. One unit is about 40 m at the equator. */
export const WORLD_WIDTH = 1_000_000;

export const UNITS_PER_DEGREE = WORLD_WIDTH / 360;

const MAX_LATITUDE = 84;
const MIN_LATITUDE = -86;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A rectangle in degrees. `west` is greater than `east` if it crosses the antimeridian. */
export interface GeographicBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Applies the Miller cylindrical projection. The origin is 0° N, 0° E, and `y` grows southward. */
export function projectCoordinates({lat, lon}: Coordinates): Point {
  const latitude = Math.min(MAX_LATITUDE, Math.max(MIN_LATITUDE, lat));
  const northing =
    1.25 *
    Math.log(Math.tan(Math.PI / 4 + 0.4 * latitude * RADIANS_PER_DEGREE));
  return {
    x: lon * UNITS_PER_DEGREE,
    y: (-northing / RADIANS_PER_DEGREE) * UNITS_PER_DEGREE,
  };
}

export function projectBounds(bounds: GeographicBounds): Bounds {
  const {west, south, east, north} = bounds;
  const topLeft = projectCoordinates({lat: north, lon: west});
  const bottomRight = projectCoordinates({
    lat: south,
    lon: east < west ? east + 360 : east,
  });
  return [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y];
}

export const WORLD_BOUNDS = projectBounds({
  west: -180,
  south: MIN_LATITUDE,
  east: 180,
  north: MAX_LATITUDE,
});
