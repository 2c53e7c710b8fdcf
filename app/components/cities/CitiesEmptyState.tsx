import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import type {MapFrame} from '../map/mapFrame';
import {StaticMap} from '../map/StaticMap';
import type {CountryStatuses} from '../map/staticMapLayers';

const ILLUSTRATION_FRAME: MapFrame = {
  kind: 'bounds',
  bounds: {west: -4, south: 37, east: 22, north: 56},
};
const ILLUSTRATION_STATUSES: CountryStatuses = new Map([
  ['FR', {status: 'been'}],
  ['IT', {status: 'want'}],
]);
const ILLUSTRATION_CITIES = [
  {lat: 48.85, lon: 2.35},
  {lat: 45.75, lon: 4.85},
  {lat: 52.52, lon: 13.41},
  {lat: 48.21, lon: 16.37},
  {lat: 41.89, lon: 12.51},
];

interface CitiesEmptyStateProps {
  onSearch: () => void;
}

export function CitiesEmptyState({
  onSearch,
}: CitiesEmptyStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      title={t('cities.emptyTitle')}
      message={t('cities.emptyMessage')}
      illustration={
        <StaticMap
          frame={ILLUSTRATION_FRAME}
          countryStatuses={ILLUSTRATION_STATUSES}
          cities={ILLUSTRATION_CITIES}
        />
      }>
      <Button
        label={t('search.searchCities')}
        icon="magnify"
        onPress={onSearch}
      />
    </EmptyState>
  );
}
