import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/routes';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {PendingQueries} from '../../ui/PendingQueries';
import {CityResults} from './CityResults';
import {POPULAR_CITY_IDS} from './popularCities';
import {SearchFrame} from './SearchFrame';
import {useCitySearch} from './useCitySearch';

export function CitySearchScreen({
  route,
}: ScreenProps<'CitySearch'>): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const countryIso2 = route.params?.countryIso2;
  const [query, setQuery] = useState('');
  const citySearch = useCitySearch(query, countryIso2, POPULAR_CITY_IDS);

  return (
    <SearchFrame
      label={
        countryIso2
          ? t('search.searchCitiesIn', {
              country: getCountryName(countryIso2, locale),
            })
          : t('search.searchCities')
      }
      query={query}
      onChangeQuery={setQuery}
      // The keyboard would cover the country's largest cities.
      autoFocus={!countryIso2}>
      {citySearch.data ? (
        <CityResults
          result={citySearch.data}
          isWithinCountry={countryIso2 !== undefined}
          onChangeQuery={setQuery}
        />
      ) : (
        <PendingQueries queries={[citySearch]} />
      )}
    </SearchFrame>
  );
}
