import type {Point} from './bounds';
import {clamp, isOnScreen, toScreenPoint, type Viewport} from './camera';
import {clipOutline} from './clipping';
import {
  hasDot,
  hasVisibleRegions,
  type CountryOutline,
  type DetailLevel,
  type Outline,
} from './outline';
import {createCirclesPath, createPolygonPath} from './pathData';
import type {Ring} from './ring';

/** A country, region or dot as it is drawn in one viewport. */
export interface SceneShape {
  id: string;
  /** In path units. Empty for a dot. */
  rings: readonly Ring[];
  pathData: string;
}

export interface SceneCountry extends SceneShape {
  /** Null if the country is drawn whole. */
  regions: readonly SceneShape[] | null;
}

export interface Scene {
  viewport: Viewport;
  countries: readonly SceneCountry[];
  dots: readonly SceneShape[];
}

export interface SceneOptions {
  level: DetailLevel;
  showsRegions: boolean;
}

/** Returns the radius in points of a small country's dot. */
export function getDotRadius(resolution: number): number {
  return clamp(72 / Math.sqrt(resolution), 1.4, 5);
}

export function buildScene(
  outlines: readonly CountryOutline[],
  viewport: Viewport,
  {level, showsRegions}: SceneOptions,
): Scene {
  const createShape = (outline: Outline): SceneShape[] => {
    const rings = clipOutline(outline, level, viewport);
    return rings.length === 0
      ? []
      : [{id: outline.id, rings, pathData: createPolygonPath(rings)}];
  };
  const countries = outlines.flatMap(outline =>
    createShape(outline).map(shape => ({
      ...shape,
      regions:
        showsRegions && hasVisibleRegions(outline, viewport.resolution)
          ? outline.getRegions().flatMap(createShape)
          : null,
    })),
  );
  const dotRadius = getDotRadius(viewport.resolution);
  const dots = outlines
    .filter(outline => hasDot(outline, viewport.resolution))
    .map(({id, labelBox}) => ({id, center: toScreenPoint(labelBox, viewport)}))
    .filter(({center}) => isOnScreen(center, viewport))
    .map(({id, center}) => ({
      id,
      rings: [],
      pathData: createCirclesPath([center], dotRadius),
    }));
  return {viewport, countries, dots};
}

/** Returns the screen positions of the visible `points`, at most one for each square of `cellSize` points. */
export function thinPoints(
  points: readonly Point[],
  viewport: Viewport,
  cellSize: number,
): Point[] {
  // The grid is fixed to the world, so that panning keeps the same points.
  const cellSide = cellSize * viewport.resolution;
  const pointsByCell = new Map<string, Point>();
  for (const point of points) {
    const screenPoint = toScreenPoint(point, viewport);
    if (isOnScreen(screenPoint, viewport)) {
      const cell = `${Math.floor(point.x / cellSide)} ${Math.floor(point.y / cellSide)}`;
      pointsByCell.set(cell, screenPoint);
    }
  }
  return [...pointsByCell.values()];
}

/** In points. */
export interface DotGroup {
  centers: readonly Point[];
  radius: number;
}

/** Returns the dots for the cities at the world `points`: fewer and smaller the farther the map is zoomed out. */
export function layOutCityDots(
  points: readonly Point[],
  viewport: Viewport,
): DotGroup {
  const radius = clamp(50 / Math.sqrt(viewport.resolution), 1, 4);
  return {centers: thinPoints(points, viewport, 4 * radius), radius};
}
