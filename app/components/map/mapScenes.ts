import type {Size} from '../../domain/geometry/bounds';
import {
  fitCamera,
  type Camera,
  type Viewport,
} from '../../domain/geometry/camera';
import {selectDetailLevel} from '../../domain/geometry/outline';
import {WORLD_BOUNDS} from '../../domain/geometry/projection';
import {buildScene, type Scene} from '../../domain/geometry/scene';
import {getCountryOutlines} from '../../services/reference/outlines';

// A phone rasterizes each SVG at its layout size, so both layers stay near the size of a screen.
const WORLD_LAYER_SIZE: Size = {width: 720, height: 500};
/** The points by which the detail layer extends past each edge of the screen. */
const DETAIL_LAYER_MARGIN = 80;

export const WORLD_LAYER_VIEWPORT: Viewport = {
  ...fitCamera(WORLD_BOUNDS, WORLD_LAYER_SIZE),
  ...WORLD_LAYER_SIZE,
};

export function getDetailViewport(camera: Camera, screenSize: Size): Viewport {
  return {
    ...camera,
    width: screenSize.width + 2 * DETAIL_LAYER_MARGIN,
    height: screenSize.height + 2 * DETAIL_LAYER_MARGIN,
  };
}

/** Reads only the world-level outlines. */
export function buildCoarseScene(viewport: Viewport): Scene {
  return buildScene(getCountryOutlines(), viewport, {
    level: 'world',
    showsRegions: false,
  });
}

export function buildDetailScene(viewport: Viewport): Scene {
  return buildScene(getCountryOutlines(), viewport, {
    level: selectDetailLevel(viewport.resolution),
    showsRegions: true,
  });
}
