import {MARK_KINDS} from '../userData';
import type {PlaceQuery} from './importSource';
import type {TableRow} from './readTable';
import {tokenizeCell} from './tokenizeNames';

/** Returns null if `row` names no place. `kind` and `ref_id` take precedence over the names. */
export function createRowQuery({cells}: TableRow): PlaceQuery | null {
  const kind = MARK_KINDS.find(value => value === cells.kind?.toLowerCase());
  if (kind !== undefined && cells.refId !== undefined) {
    return {type: 'reference', reference: {kind, refId: cells.refId}};
  }
  const {country = '', region = '', city = '', place = ''} = cells;
  if (country + region + city + place === '') {
    return null;
  }
  return {
    type: 'columns',
    countries: tokenizeCell(country),
    regions: tokenizeCell(region),
    cities: tokenizeCell(city),
    places: tokenizeCell(place),
  };
}
