import {
  createBounds,
  type Bounds,
  type Size,
} from '../../domain/geometry/bounds';
import {fitCamera, type Viewport} from '../../domain/geometry/camera';
import {mergeBoundsAcrossAntimeridian} from '../../domain/geometry/framing';
import {
  projectBounds,
  projectCoordinates,
  WORLD_WIDTH,
  type GeographicBounds,
} from '../../domain/geometry/projection';
import type {Coordinates} from '../../domain/places';
import {getCountryOutline} from '../../services/reference/outlines';

/** What a static map shows. A `places` frame without any place shows the world. */
export type MapFrame =
  | {kind: 'world'}
  | {kind: 'bounds'; bounds: GeographicBounds}
  | {
      kind: 'places';
      countryIso2s: readonly string[];
      points?: readonly Coordinates[];
    };

/** The points at the top and bottom of a map that other content covers. */
export interface MapInsets {
  top?: number;
  bottom?: number;
}

const INHABITED_WORLD_BOUNDS = projectBounds({
  west: -180,
  south: -57,
  east: 180,
  north: 80,
});

/** The share of each side of the map that framed places fill. */
const PLACES_FILL_RATIO = 0.78;
/** The smallest countries are framed with their surroundings, at about 2 km a point. */
const MIN_PLACES_RESOLUTION = 45;

export function getFrameViewport(
  frame: MapFrame,
  size: Size,
  {top = 0, bottom = 0}: MapInsets = {},
): Viewport {
  const clearSize = {
    width: size.width,
    height: Math.max(1, size.height - top - bottom),
  };
  const placeBounds = getPlaceBounds(frame);
  let camera = fitCamera(
    frame.kind === 'bounds'
      ? projectBounds(frame.bounds)
      : INHABITED_WORLD_BOUNDS,
    clearSize,
  );
  if (placeBounds.length > 0) {
    const fitted = fitCamera(
      mergeBoundsAcrossAntimeridian(placeBounds),
      clearSize,
    );
    const resolution = Math.max(
      fitted.resolution / PLACES_FILL_RATIO,
      MIN_PLACES_RESOLUTION,
    );
    if (resolution * size.width < WORLD_WIDTH) {
      camera = {...fitted, resolution};
    }
  }
  const y = camera.y - ((top - bottom) / 2) * camera.resolution;
  return {...camera, y, width: size.width, height: size.height};
}

function getPlaceBounds(frame: MapFrame): Bounds[] {
  if (frame.kind !== 'places') {
    return [];
  }
  return [
    ...frame.countryIso2s.flatMap(iso2 => {
      const outline = getCountryOutline(iso2);
      return outline ? [outline.frame] : [];
    }),
    ...(frame.points ?? []).map(point =>
      createBounds(projectCoordinates(point)),
    ),
  ];
}
