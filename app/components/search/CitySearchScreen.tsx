import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/routes';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {ErrorState} from '../../ui/ErrorState';
import {LoadingState} from '../../ui/LoadingState';
import {CityResults} from './CityResults';
import {RecentSearches} from './RecentSearches';
import {SearchFrame} from './SearchFrame';
import {isSearchBlank, useCitySearch} from './useCitySearch';

export function CitySearchScreen({
  route,
}: ScreenProps<'CitySearch'>): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const countryIso2 = route.params?.countryIso2;
  const [query, setQuery] = useState('');
  const {data: result, isError, refetch} = useCitySearch(query, countryIso2);

  function renderContent(): ReactElement {
    if (!countryIso2 && isSearchBlank(query, result)) {
      return <RecentSearches onSelect={setQuery} />;
    }
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    return result ? <CityResults result={result} /> : <LoadingState />;
  }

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
      {renderContent()}
    </SearchFrame>
  );
}
