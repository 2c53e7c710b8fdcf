import type {Point, Size} from '../../domain/geometry/bounds';
import {clampCamera, type Camera} from '../../domain/geometry/camera';
import {
  projectCoordinates,
  WORLD_WIDTH,
} from '../../domain/geometry/projection';
import {getCountryOutline} from '../../services/reference/outlines';

/** About 75° of longitude on a phone: a continent, with no country divided into regions yet. */
const OPENING_RESOLUTION = 530;
/** The header covers more than the chips do, so the uncovered map is centred this many points lower. */
const CENTER_OFFSET = 40;

const CENTRAL_EUROPE = projectCoordinates({lat: 46, lon: 12});
/** South of the equator, which lifts the world clear of the map's buttons. */
const WORLD_VIEW_CENTER = projectCoordinates({lat: -25, lon: 0});

function createCenteredCamera(
  {x, y}: Point,
  resolution: number,
  size: Size,
): Camera {
  return clampCamera({x, y: y - CENTER_OFFSET * resolution, resolution}, size);
}

/** Centres the country of the device's `regionCode`, or Europe if that is no country, such as "419". */
export function getOpeningCamera(regionCode: string, size: Size): Camera {
  const center = getCountryOutline(regionCode)?.labelBox ?? CENTRAL_EUROPE;
  return createCenteredCamera(center, OPENING_RESOLUTION, size);
}

/** Returns the screen point at the centre of the map that the header and chips leave uncovered. */
export function getMapCenter({width, height}: Size): Point {
  return {x: width / 2, y: height / 2 + CENTER_OFFSET};
}

export function getWorldCamera(size: Size): Camera {
  return createCenteredCamera(
    WORLD_VIEW_CENTER,
    WORLD_WIDTH / size.width,
    size,
  );
}
