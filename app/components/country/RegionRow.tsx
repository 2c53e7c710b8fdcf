import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../domain/places';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {createRegionTarget} from '../marks/markTarget';
import {PlaceRow} from '../places/PlaceRow';
import type {PlaceActions} from '../places/usePlaceActions';

interface RegionRowProps {
  region: Region;
  actions: PlaceActions;
}

export const RegionRow = memo(function RegionRowView({
  region,
  actions,
}: RegionRowProps): ReactElement {
  const {t} = useTranslation();
  const countryName = getCountryName(region.countryIso2, useLocale());
  const typeName = t(`map.regionTypes.${region.type}`);
  return (
    <PlaceRow
      target={createRegionTarget(region)}
      subtitle={typeName}
      location={`${typeName} · ${countryName}`}
      actions={actions}
    />
  );
});
