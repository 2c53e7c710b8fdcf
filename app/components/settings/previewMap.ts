import type {MarkStatus} from '../../domain/userData';
import type {MapFrame} from '../map/mapFrame';
import type {CountryStatuses} from '../map/staticMapLayers';

function createEntries(
  status: MarkStatus,
  iso2List: string,
): [string, {status: MarkStatus}][] {
  return iso2List.split(' ').map(iso2 => [iso2, {status}]);
}

/** The illustration of a theme. It is fixed, so that all three statuses show whatever the user has marked. */
export const PREVIEW_STATUSES: CountryStatuses = new Map([
  ...createEntries('been', 'AT BE CH CZ EG ES FR GR HR IT MA NL NO PT TR'),
  ...createEntries('lived', 'DE GB'),
  ...createEntries('want', 'FI GE IE JO RO SN TN'),
]);

// Both frames are much wider than tall, so the width alone sets their zoom.
export const THUMBNAIL_FRAME: MapFrame = {
  kind: 'bounds',
  bounds: {west: -12, south: 46, east: 31, north: 48},
};

export const HERO_FRAME: MapFrame = {
  kind: 'bounds',
  bounds: {west: -26, south: 47, east: 50, north: 49},
};
