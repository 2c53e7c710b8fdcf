import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getToday, getYear} from '../../domain/dates';
import {getTripYears} from '../../domain/streaks';
import type {BookScope} from '../../domain/travelBook/scope';
import type {BookSummary} from '../../domain/travelBook/summary';
import type {TripSummary} from '../../domain/trips';
import {SPACING} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {useDescribeDates} from '../trips/useDescribeDates';
import {TripPickerSheet} from './TripPickerSheet';

const SCOPE_KINDS = ['all', 'year', 'trip'] as const;

interface ScopePickerProps {
  /** Every trip, newest first. There is at least one. */
  trips: readonly TripSummary[];
  summary: BookSummary;
  onChange: (scope: BookScope) => void;
}

export function ScopePicker({
  trips,
  summary,
  onChange,
}: ScopePickerProps): ReactElement {
  const {t} = useTranslation();
  const describeDates = useDescribeDates();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const years = useMemo(
    () => [...getTripYears(trips)].sort((left, right) => right - left),
    [trips],
  );
  const {scope} = summary;

  function selectKind(kind: BookScope['kind']): void {
    const latestTrip = summary.trips[summary.trips.length - 1];
    const defaultScopes: Record<BookScope['kind'], BookScope> = {
      all: {kind: 'all'},
      year: {
        kind: 'year',
        year: years.find(year => year <= getYear(getToday())) ?? years[0],
      },
      trip: {kind: 'trip', tripId: latestTrip.id},
    };
    if (kind !== scope.kind) {
      onChange(defaultScopes[kind]);
    }
  }

  function selectTrip(tripId: string): void {
    setIsSheetOpen(false);
    onChange({kind: 'trip', tripId});
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        options={SCOPE_KINDS.map(kind => ({
          value: kind,
          label: t(`travelBook.scopes.${kind}`),
        }))}
        value={scope.kind}
        onChange={selectKind}
      />
      {scope.kind === 'year' && (
        <View style={styles.years}>
          <ChipRow>
            {years.map(year => (
              <Chip
                key={year}
                label={String(year)}
                isSelected={year === scope.year}
                onPress={() => onChange({kind: 'year', year})}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {scope.kind === 'trip' && (
        <RowGroup>
          <ListRow
            icon="bag-suitcase-outline"
            title={summary.trips[0].name}
            subtitle={describeDates(summary.trips[0])}
            accessibilityHint={t('travelBook.chooseTrip')}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
      )}
      {scope.kind === 'trip' && isSheetOpen && (
        <TripPickerSheet
          trips={trips}
          selectedTripId={scope.tripId}
          onSelect={selectTrip}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.md},
  years: {marginHorizontal: -SPACING.lg},
});
