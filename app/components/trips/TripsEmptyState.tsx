import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {TripMap} from './TripMap';

const ILLUSTRATION_COUNTRY_ISO2S = ['TH', 'VN'];
const ILLUSTRATION_CITIES = [
  {lat: 13.75, lon: 100.5},
  {lat: 18.79, lon: 98.98},
  {lat: 21.02, lon: 105.84},
];

interface TripsEmptyStateProps {
  title: string;
  message: string;
}

export function TripsEmptyState({
  title,
  message,
}: TripsEmptyStateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={
        <TripMap
          countryIso2s={ILLUSTRATION_COUNTRY_ISO2S}
          cities={ILLUSTRATION_CITIES}
        />
      }>
      <Button
        label={t('trips.empty.add')}
        icon="plus"
        onPress={() => navigation.navigate('TripEditor')}
      />
      <Button
        label={t('trips.empty.import')}
        variant="text"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
