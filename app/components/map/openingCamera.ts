import type {Size} from '../../domain/geometry/bounds';
import {clampCamera, type Camera} from '../../domain/geometry/camera';
import {projectCoordinates} from '../../domain/geometry/projection';
import {getCountryOutline} from '../../services/reference/outlines';

/** About 75° of longitude on a phone: a continent, with no country divided into regions yet. */
const OPENING_RESOLUTION = 530;

const CENTRAL_EUROPE = projectCoordinates({lat: 46, lon: 12});

/** Centres the country of the device's `regionCode`, or Europe if that is no country, such as "419". */
export function getOpeningCamera(regionCode: string, size: Size): Camera {
  const {x, y} = getCountryOutline(regionCode)?.labelBox ?? CENTRAL_EUROPE;
  return clampCamera({x, y, resolution: OPENING_RESOLUTION}, size);
}
