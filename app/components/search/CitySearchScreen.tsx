import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/routes';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {CitySearchContent} from './CitySearchContent';
import {SearchFrame} from './SearchFrame';

export function CitySearchScreen({
  route,
}: ScreenProps<'CitySearch'>): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const countryIso2 = route.params?.countryIso2;

  return (
    <SearchFrame
      label={
        countryIso2
          ? t('search.searchCitiesIn', {
              country: getCountryName(countryIso2, locale),
            })
          : t('search.searchCities')
      }
      // The keyboard would cover the country's largest cities.
      autoFocus={!countryIso2}
      renderContent={props => (
        <CitySearchContent {...props} countryIso2={countryIso2} />
      )}
    />
  );
}
