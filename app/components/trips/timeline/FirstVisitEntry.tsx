import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Locale} from '../../../domain/locales';
import type {City} from '../../../domain/places';
import type {PlaceMark} from '../../../domain/userData';
import {useCities} from '../../../hooks/useCities';
import {useLocale} from '../../../providers/LocaleProvider';
import {getCountryName} from '../../../services/reference/countries';
import {getRegion} from '../../../services/reference/regions';
import {Flag} from '../../../ui/Flag';
import {IconTile} from '../../../ui/IconTile';
import {VisitEntry} from './VisitEntry';

interface FirstVisitEntryProps {
  mark: PlaceMark;
}

function findMarkedPlace(
  {kind, refId}: PlaceMark,
  cities: readonly City[],
  locale: Locale,
): {name: string; countryIso2: string} | undefined {
  switch (kind) {
    case 'country':
      return {name: getCountryName(refId, locale), countryIso2: refId};
    case 'region':
      return getRegion(refId, locale);
    case 'city':
      return cities.find(city => String(city.id) === refId);
  }
}

export function FirstVisitEntry({mark}: FirstVisitEntryProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const cityId = mark.kind === 'city' ? Number(mark.refId) : undefined;
  const {data: cities = [], isFetching} = useCities(cityId ? [cityId] : []);
  const place = findMarkedPlace(mark, cities, locale);
  const firstVisit = t('trips.timeline.firstVisit');
  const isCountry = mark.kind === 'country';

  return (
    <VisitEntry
      title={
        place?.name ?? (isFetching ? '…' : t('trips.timeline.unknownPlace'))
      }
      subtitle={
        place && !isCountry
          ? `${firstVisit} · ${getCountryName(place.countryIso2, locale)}`
          : firstVisit
      }
      leading={
        isCountry ? (
          <Flag iso2={mark.refId} width={32} />
        ) : (
          <IconTile
            icon={mark.kind === 'city' ? 'city-variant' : 'map'}
            size={32}
          />
        )
      }
      onPress={
        place &&
        (() =>
          navigation.navigate('CountryDetail', {
            iso2: place.countryIso2,
            cityId,
          }))
      }
    />
  );
}
