import type {CardRow} from '../../ui/CardList';
import {CityRow} from '../places/CityRow';
import type {PlaceActions} from '../places/usePlaceActions';
import type {CitySearchResult} from './useCitySearch';

export function createCityRows(
  {query, matches}: CitySearchResult,
  actions: PlaceActions,
): CardRow[] {
  return matches.map(({city, alternateName}) => ({
    key: String(city.id),
    type: 'city',
    render: () => (
      <CityRow
        city={city}
        query={query}
        alternateName={alternateName}
        actions={actions}
        hasChevron
      />
    ),
  }));
}
