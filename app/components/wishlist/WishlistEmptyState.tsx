import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import type {MapFrame} from '../map/mapFrame';
import {StaticMap} from '../map/StaticMap';
import type {CountryStatuses} from '../map/staticMapLayers';

const ILLUSTRATION_FRAME: MapFrame = {
  kind: 'bounds',
  bounds: {west: -27, south: 62, east: -11, north: 68},
};
const ILLUSTRATION_STATUSES: CountryStatuses = new Map([
  ['IS', {status: 'want'}],
]);

interface WishlistEmptyStateProps {
  onAdd: () => void;
}

export function WishlistEmptyState({
  onAdd,
}: WishlistEmptyStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      title={t('wishlist.empty.all.title')}
      message={t('wishlist.empty.all.message')}
      illustration={
        <StaticMap
          frame={ILLUSTRATION_FRAME}
          countryStatuses={ILLUSTRATION_STATUSES}
        />
      }>
      <Button icon="plus" label={t('wishlist.add')} onPress={onAdd} />
    </EmptyState>
  );
}
