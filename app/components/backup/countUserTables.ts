import type {UserTables} from '../../../contracts/snapshot';
import {getVisitedRefIds, type MarkMap} from '../../domain/marks';
import {computeWorldProgress} from '../../domain/progress';
import type {MarkKind} from '../../domain/userData';
import {getCountries} from '../../services/reference/countries';

export const COUNT_NAMES = [
  'countries',
  'cities',
  'trips',
  'photos',
  'wishes',
] as const;

export type CountName = (typeof COUNT_NAMES)[number];

function getMarkMap({placeMarks}: UserTables, kind: MarkKind): MarkMap {
  return new Map(
    placeMarks
      .filter(mark => mark.kind === kind)
      .map(mark => [mark.refId, mark]),
  );
}

/** Countries and cities are counted as the Map and Stats count them. */
export function countUserTables(tables: UserTables): Record<CountName, number> {
  const countryMarks = getMarkMap(tables, 'country');
  return {
    countries: computeWorldProgress(getCountries(), countryMarks).visitedCount,
    cities: getVisitedRefIds(getMarkMap(tables, 'city')).length,
    trips: tables.trips.length,
    photos: tables.tripPhotos.length,
    wishes: tables.wishItems.length,
  };
}
