import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/routes';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountry, getCountryName} from '../../services/reference/countries';
import {EmptyState} from '../../ui/EmptyState';
import {ErrorState} from '../../ui/ErrorState';
import {LoadingState} from '../../ui/LoadingState';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {CountryDetail} from './CountryDetail';
import {useCountryContent} from './useCountryContent';

export function CountryDetailScreen({
  route,
}: ScreenProps<'CountryDetail'>): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const {iso2, cityId} = route.params;
  const country = getCountry(iso2);
  const {content, isError, refetch} = useCountryContent(iso2, cityId);

  if (country && content) {
    return <CountryDetail country={country} content={content} />;
  }

  function renderFallback(): ReactElement {
    if (!country) {
      return (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('country.unknownTitle')}
          message={t('country.unknownMessage')}
        />
      );
    }
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }

  return (
    <Screen>
      <ScreenHeader title={getCountryName(iso2, locale)} />
      {renderFallback()}
    </Screen>
  );
}
