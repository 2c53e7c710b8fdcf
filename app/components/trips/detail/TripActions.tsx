import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Trip} from '../../../domain/userData';
import {SPACING} from '../../../styles/tokens';
import {ListRow} from '../../../ui/ListRow';
import {ProBadge} from '../../../ui/ProBadge';
import {RowGroup} from '../../../ui/RowGroup';
import {useDeleteTrip} from '../useDeleteTrip';

interface TripActionsProps {
  trip: Trip;
}

export function TripActions({trip}: TripActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestDelete = useDeleteTrip(() => navigation.goBack());
  return (
    <RowGroup style={styles.group}>
      <ListRow
        icon="book-open-page-variant-outline"
        title={t('trips.detail.travelBook')}
        hasChevron
        onPress={() => navigation.navigate('TravelBook', {tripId: trip.id})}
      />
      <ListRow
        disabled
        icon="account-multiple-plus-outline"
        title={t('trips.detail.invite')}
        trailing={<ProBadge />}
        onPress={() => {}}
      />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('trips.delete.action')}
        onPress={() => requestDelete(trip)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: {marginTop: SPACING.xl, marginHorizontal: SPACING.lg},
});
