import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapHit} from '../../domain/geometry/hitTest';
import {isVisited} from '../../domain/marks';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountry, getCountryName} from '../../services/reference/countries';
import {getRegion, getRegions} from '../../services/reference/regions';
import {describeCountry} from '../marks/describeCountry';
import {createCountryTarget, createRegionTarget} from '../marks/markTarget';
import {StatusSheet} from '../marks/StatusSheet';
import {useMarks} from '../marks/useMarks';

interface MapStatusSheetProps {
  place: MapHit;
  onClose: () => void;
}

/** The status sheet of the country or region that was tapped. */
export function MapStatusSheet({
  place,
  onClose,
}: MapStatusSheetProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const regionMarks = useMarks('region');
  const {kind, refId, countryIso2} = place;
  const region = kind === 'region' ? getRegion(refId, locale) : undefined;

  function getSubtitle(): string {
    if (!region) {
      const country = getCountry(countryIso2);
      return country ? describeCountry(country, t) : '';
    }
    const regions = getRegions(countryIso2, locale);
    return [
      t(`map.regionTypes.${region.type}`),
      getCountryName(countryIso2, locale),
      t('map.visitedOfTotal', {
        visited: regions.filter(({id}) =>
          isVisited(regionMarks.get(id)?.status),
        ).length,
        total: regions.length,
      }),
    ].join(' · ');
  }

  return (
    <StatusSheet
      target={
        region
          ? createRegionTarget(region)
          : createCountryTarget(countryIso2, locale)
      }
      subtitle={getSubtitle()}
      hasClearBackdrop
      onClose={onClose}
      onOpenCountry={iso2 => navigation.navigate('CountryDetail', {iso2})}
    />
  );
}
