import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FloatingAddButton} from '../../ui/FloatingAddButton';

/** Floats over a list with content. An empty state has a button of its own. */
export function AddTripButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingAddButton
      label={t('trips.newTrip')}
      onPress={() => navigation.navigate('TripEditor')}
    />
  );
}
