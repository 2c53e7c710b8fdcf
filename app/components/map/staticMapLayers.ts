import {
  clamp,
  getVisibleBounds,
  type Viewport,
} from '../../domain/geometry/camera';
import {selectDetailLevel} from '../../domain/geometry/outline';
import {
  createCirclesPath,
  createHatchPath,
  toPathUnits,
} from '../../domain/geometry/pathData';
import {
  projectCoordinates,
  WORLD_WIDTH,
} from '../../domain/geometry/projection';
import {
  buildScene,
  thinPoints,
  type Scene,
  type SceneShape,
} from '../../domain/geometry/scene';
import type {Coordinates} from '../../domain/places';
import {MARK_STATUSES, type MarkStatus} from '../../domain/userData';
import {getCountryOutlines} from '../../services/reference/outlines';
import type {ThemeColors} from '../../styles/theme';
import {getHiddenIso2s} from './hiddenCountries';
import {getMapPalette, STROKE_WIDTHS} from './mapPalette';

/** Statuses by `iso2`. A `MarkMap` is one. */
export type CountryStatuses = ReadonlyMap<string, {status: MarkStatus}>;

export interface StaticMapContent {
  countryStatuses: CountryStatuses;
  cities?: readonly Coordinates[];
  colors: ThemeColors;
  showDisputed: boolean;
}

/** The attributes of one SVG path. */
export interface MapLayer {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** Enough for the covers on a few screens of a list. */
const SCENE_CACHE_SIZE = 24;

const scenesByViewport = new Map<string, Scene[]>();

/** Returns one scene, or two if `viewport` spans the antimeridian. */
function getScenes(viewport: Viewport): Scene[] {
  const key = JSON.stringify(viewport);
  const scenes = scenesByViewport.get(key) ?? buildScenes(viewport);
  // A Map iterates in insertion order, so the first key is the least recently used.
  scenesByViewport.delete(key);
  scenesByViewport.set(key, scenes);
  if (scenesByViewport.size > SCENE_CACHE_SIZE) {
    const [oldestKey] = scenesByViewport.keys();
    scenesByViewport.delete(oldestKey);
  }
  return scenes;
}

function buildScenes(viewport: Viewport): Scene[] {
  const [minX, , maxX] = getVisibleBounds(viewport);
  const wraps =
    maxX - minX < WORLD_WIDTH && Math.max(-minX, maxX) > WORLD_WIDTH / 2;
  const offsets = wraps ? [0, -Math.sign(viewport.x) * WORLD_WIDTH] : [0];
  return offsets.map(offset =>
    buildScene(
      getCountryOutlines(),
      {...viewport, x: viewport.x + offset},
      {level: selectDetailLevel(viewport.resolution), showsRegions: false},
    ),
  );
}

/** Returns the paths of a static map from bottom to top, with all shapes of one status in one path. */
export function buildStaticMapLayers(
  viewport: Viewport,
  {countryStatuses, cities = [], colors, showDisputed}: StaticMapContent,
): MapLayer[] {
  const scenes = getScenes(viewport);
  const palette = getMapPalette(colors);
  const hiddenIso2s = getHiddenIso2s(showDisputed);
  const filterByStatus = (
    shapes: readonly SceneShape[],
    status: MarkStatus | undefined,
  ): SceneShape[] =>
    shapes.filter(
      ({id}) =>
        (hiddenIso2s.has(id) ? undefined : countryStatuses.get(id)?.status) ===
        status,
    );
  const joinPaths = (shapes: readonly SceneShape[]): string =>
    shapes.map(shape => shape.pathData).join('');
  // Unmarked, Antarctica would be a sliver along the bottom of a world map.
  const omitsAntarctica = viewport.y <= 0 && !countryStatuses.has('AQ');
  const countries = scenes
    .flatMap(scene => scene.countries)
    .filter(({id}) => id !== 'AQ' || !omitsAntarctica);
  const dots = scenes.flatMap(scene => scene.dots);
  // Strokes and dots shrink on a thumbnail of the whole world, which they would otherwise cover.
  const symbolScale = clamp(1500 / viewport.resolution, 0.5, 1);
  const cityRadius = 3.2 * symbolScale;
  const cityPoints = cities.map(projectCoordinates);

  const layers: MapLayer[] = [
    ...[undefined, ...MARK_STATUSES].map(status => ({
      d: joinPaths(filterByStatus(countries, status)),
      fill: palette[status ?? 'none'].fill,
      stroke: palette[status ?? 'none'].stroke,
      strokeWidth: STROKE_WIDTHS.border,
    })),
    {
      d: createHatchPath(
        filterByStatus(countries, 'want').flatMap(shape => shape.rings),
        viewport,
      ),
      fill: 'none',
      stroke: colors.want,
      strokeWidth: STROKE_WIDTHS.hatch,
    },
    ...MARK_STATUSES.map(status => ({
      d: joinPaths(filterByStatus(dots, status)),
      fill: palette[status].dotFill,
      stroke: palette[status].dotStroke,
      strokeWidth: STROKE_WIDTHS.dot,
    })),
    {
      d: createCirclesPath(
        scenes.flatMap(scene =>
          thinPoints(cityPoints, scene.viewport, 2 * cityRadius),
        ),
        cityRadius,
      ),
      fill: colors.text,
      stroke: colors.surface,
      strokeWidth: 1.3,
    },
  ];
  return layers
    .filter(layer => layer.d !== '')
    .map(layer => ({
      ...layer,
      strokeWidth: toPathUnits(layer.strokeWidth * symbolScale),
    }));
}
