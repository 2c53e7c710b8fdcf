import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/routes';
import {getCountry} from '../../services/reference/countries';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {CountryDetail} from './CountryDetail';

export function CountryDetailScreen({
  route,
}: ScreenProps<'CountryDetail'>): ReactElement {
  const {t} = useTranslation();
  const {iso2, cityId} = route.params;
  const country = getCountry(iso2);

  if (country) {
    return <CountryDetail country={country} cityId={cityId} />;
  }
  // A restored trip can name a code that this build's reference data lacks.
  return (
    <Screen>
      <ScreenHeader title={iso2} />
      <EmptyState
        icon="map-marker-question-outline"
        title={t('country.unknownTitle')}
        message={t('country.unknownMessage')}
      />
    </Screen>
  );
}
