import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {City} from '../../domain/places';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {createCityTarget} from '../marks/markTarget';
import {describeCityLocation, describeCityRegion} from './describeCity';
import {PlaceRow} from './PlaceRow';
import type {PlaceActions} from './usePlaceActions';

interface CityRowProps {
  city: City;
  actions: PlaceActions;
  hasChevron?: boolean;
  isSelected?: boolean;
}

/** A city in a list that names its country. */
export const CityRow = memo(function CityRowView({
  city,
  hasChevron,
  ...rowProps
}: CityRowProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const location = describeCityLocation(city, locale, t);
  const country = getCountryName(city.countryIso2, locale);
  return (
    <PlaceRow
      {...rowProps}
      target={createCityTarget(city)}
      subtitle={describeCityRegion(city, locale)}
      location={location}
      detailLabel={
        hasChevron
          ? t('cities.openCity', {city: city.name, country})
          : undefined
      }
    />
  );
});
