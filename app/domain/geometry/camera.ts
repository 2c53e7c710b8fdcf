import {getBoundsCenter, type Bounds, type Point, type Size} from './bounds';
import {WORLD_BOUNDS, WORLD_WIDTH} from './projection';

// The functions marked `worklet` also run on the UI thread during gestures. Babel turns each into
// a constant, so it must be declared after every function that it calls.

/** The world point at the centre of the screen, and the zoom. */
export interface Camera extends Point {
  /** World units per screen point. A smaller value is zoomed in farther. */
  resolution: number;
}

export interface Viewport extends Camera, Size {}

/** Washington, D.C. is about 95 points wide at this resolution. */
export const MIN_RESOLUTION = 6;

/** How far the world's top and bottom edge can be dragged into view, as a fraction of the screen's height. */
const VERTICAL_OVERSCROLL = 0.4;
/** The same for the left and right edge, in points, so that Fiji and Samoa can leave the screen's edge. */
const HORIZONTAL_OVERSCROLL = 96;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

function clampResolution(resolution: number, size: Size): number {
  'worklet';
  return clamp(resolution, MIN_RESOLUTION, WORLD_WIDTH / size.width);
}

/** Returns the nearest camera that keeps the world on a screen of `size`. */
export function clampCamera(camera: Camera, size: Size): Camera {
  'worklet';
  const resolution = clampResolution(camera.resolution, size);
  const [, minY, maxX, maxY] = WORLD_BOUNDS;
  const rangeX = Math.max(0, maxX - (size.width / 2) * resolution);
  const limitX = rangeX + Math.min(rangeX, HORIZONTAL_OVERSCROLL * resolution);
  const centerY = (minY + maxY) / 2;
  const limitY = Math.max(
    0,
    maxY - centerY - size.height * (0.5 - VERTICAL_OVERSCROLL) * resolution,
  );
  return {
    x: clamp(camera.x, -limitX, limitX),
    y: clamp(camera.y, centerY - limitY, centerY + limitY),
    resolution,
  };
}

/** Moves the map's content by `offset`, in points. */
export function panCamera(camera: Camera, offset: Point, size: Size): Camera {
  'worklet';
  const {x, y, resolution} = camera;
  return clampCamera(
    {x: x - offset.x * resolution, y: y - offset.y * resolution, resolution},
    size,
  );
}

/** Magnifies by `factor`, keeping the world point under the screen point `focus` where it is. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
  size: Size,
): Camera {
  'worklet';
  const resolution = clampResolution(camera.resolution / factor, size);
  const difference = camera.resolution - resolution;
  return clampCamera(
    {
      x: camera.x + (focus.x - size.width / 2) * difference,
      y: camera.y + (focus.y - size.height / 2) * difference,
      resolution,
    },
    size,
  );
}

export type LayerTransform = [
  {translateX: number},
  {translateY: number},
  {scale: number},
];

/** Returns the view transform under which a centred layer drawn for `source` looks as if drawn for `target`. */
export function getLayerTransform(
  source: Camera,
  target: Camera,
): LayerTransform {
  'worklet';
  return [
    {translateX: (source.x - target.x) / target.resolution},
    {translateY: (source.y - target.y) / target.resolution},
    {scale: source.resolution / target.resolution},
  ];
}

/** Returns the camera at which `bounds` just fits in `size`. */
export function fitCamera(bounds: Bounds, size: Size): Camera {
  const [minX, minY, maxX, maxY] = bounds;
  return {
    ...getBoundsCenter(bounds),
    resolution: Math.max(
      (maxX - minX) / size.width,
      (maxY - minY) / size.height,
    ),
  };
}

export function getVisibleBounds(viewport: Viewport): Bounds {
  const halfWidth = (viewport.width / 2) * viewport.resolution;
  const halfHeight = (viewport.height / 2) * viewport.resolution;
  return [
    viewport.x - halfWidth,
    viewport.y - halfHeight,
    viewport.x + halfWidth,
    viewport.y + halfHeight,
  ];
}

export function toScreenPoint({x, y}: Point, viewport: Viewport): Point {
  return {
    x: (x - viewport.x) / viewport.resolution + viewport.width / 2,
    y: (y - viewport.y) / viewport.resolution + viewport.height / 2,
  };
}

export function toWorldPoint({x, y}: Point, viewport: Viewport): Point {
  return {
    x: viewport.x + (x - viewport.width / 2) * viewport.resolution,
    y: viewport.y + (y - viewport.height / 2) * viewport.resolution,
  };
}

export function isOnScreen({x, y}: Point, size: Size): boolean {
  return x >= 0 && y >= 0 && x <= size.width && y <= size.height;
}
