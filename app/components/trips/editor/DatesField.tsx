import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {countDays} from '../../../domain/dates';
import {isOrderedRange} from '../../../domain/trips';
import type {CalendarDate, DateRange} from '../../../domain/userData';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {useServices} from '../../../providers/ServicesContext';
import {SPACING} from '../../../styles/tokens';
import {FieldError} from '../../../ui/FieldError';
import {FieldLabel} from '../../../ui/FieldLabel';
import {DateButton} from './DateButton';

const BOUNDS = ['startDate', 'endDate'] as const;

type Bound = (typeof BOUNDS)[number];

interface DatesFieldProps {
  dateRange: DateRange;
  /** A new trip's end date follows its start date until the user picks one. */
  isNewTrip: boolean;
  errors: Record<Bound, string | undefined>;
  onChange: (change: Partial<DateRange>) => void;
}

export function DatesField({
  dateRange,
  isNewTrip,
  errors,
  onChange,
}: DatesFieldProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const isTextLarge = useIsTextLarge();
  const [openBound, setOpenBound] = useState<Bound | null>(null);
  const [isEndDateSet, setIsEndDateSet] = useState(!isNewTrip);
  const error = errors.startDate ?? errors.endDate;

  function openPicker(bound: Bound): void {
    Keyboard.dismiss();
    setOpenBound(bound);
  }

  function confirmDate(date: CalendarDate): void {
    setOpenBound(null);
    if (openBound === 'endDate') {
      setIsEndDateSet(true);
      onChange({endDate: date});
    } else {
      onChange({
        startDate: date,
        endDate: isEndDateSet ? dateRange.endDate : date,
      });
    }
  }

  return (
    <View>
      <FieldLabel
        label={t('trips.editor.dates')}
        detail={
          isOrderedRange(dateRange)
            ? t('trips.dayCount', {count: countDays(dateRange)})
            : undefined
        }
      />
      <View style={isTextLarge ? styles.column : styles.row}>
        {BOUNDS.map(bound => (
          <DateButton
            key={bound}
            label={t(`trips.editor.${bound}`)}
            date={dateRange[bound]}
            style={!isTextLarge && styles.rowButton}
            isInvalid={errors[bound] !== undefined}
            onPress={() => openPicker(bound)}
          />
        ))}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {openBound && (
        <DatePicker
          label={t(`trips.editor.${openBound}`)}
          value={dateRange[openBound]}
          onConfirm={confirmDate}
          onCancel={() => setOpenBound(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  rowButton: {flex: 1},
  column: {gap: SPACING.sm},
});
