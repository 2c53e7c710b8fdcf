import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TripSummary} from '../../domain/trips';
import {Divider} from '../../ui/Divider';
import {Flag} from '../../ui/Flag';
import {Icon} from '../../ui/Icon';
import {IconTile} from '../../ui/IconTile';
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
        leading={
          trip.countryIso2s.length > 0 ? (
            <Flag iso2={trip.countryIso2s[0]} />
          ) : (
            <IconTile icon="bag-suitcase-outline" size={28} />
          )
        }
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
        ItemSeparatorComponent={Divider}
      />
    </ListSheet>
  );
}
