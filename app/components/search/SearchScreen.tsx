import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../ui/ErrorState';
import {LoadingState} from '../../ui/LoadingState';
import {RecentSearches} from './RecentSearches';
import {SearchFrame} from './SearchFrame';
import {SearchResults} from './SearchResults';
import {isSearchBlank, useCitySearch} from './useCitySearch';
import {useItemIndexes} from './useItemIndexes';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const citySearch = useCitySearch(query);
  const items = useItemIndexes();

  function handleRetry(): void {
    citySearch.refetch();
    items.refetch();
  }

  function renderContent(): ReactElement {
    if (isSearchBlank(query, items.indexes && citySearch.data)) {
      return <RecentSearches onSelect={setQuery} />;
    }
    if (citySearch.isError || items.isError) {
      return <ErrorState onRetry={handleRetry} />;
    }
    if (!citySearch.data || !items.indexes) {
      return <LoadingState />;
    }
    return <SearchResults cityResult={citySearch.data} {...items.indexes} />;
  }

  return (
    <SearchFrame
      label={t('topBar.search')}
      query={query}
      onChangeQuery={setQuery}
      autoFocus>
      {renderContent()}
    </SearchFrame>
  );
}
