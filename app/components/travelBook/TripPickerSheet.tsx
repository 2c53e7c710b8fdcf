import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TripSummary} from '../../domain/trips';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {ListSheet} from '../../ui/ListSheet';
import {useDescribeDates} from '../trips/useDescribeDates';

interface TripPickerSheetProps {
  trips: readonly TripSummary[];
  selectedTripId: string;
  onSelect: (tripId: string) => void;
  onClose: () => void;
}

export function TripPickerSheet({
  trips,
  selectedTripId,
  onSelect,
  onClose,
}: TripPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const describeDates = useDescribeDates();

  function renderRow({item: trip}: {item: TripSummary}): ReactElement {
    const isSelected = trip.id === selectedTripId;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={trip.name}
        subtitle={describeDates(trip)}
        trailing={isSelected && <Icon name="check" color="accentText" />}
        onPress={() => onSelect(trip.id)}
      />
    );
  }

  return (
    <ListSheet title={t('travelBook.chooseTrip')} onClose={onClose}>
      <FlashList
        data={trips}
        keyExtractor={trip => trip.id}
        renderItem={renderRow}
      />
    </ListSheet>
  );
}
