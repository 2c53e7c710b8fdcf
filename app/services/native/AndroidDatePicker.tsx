import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import type {DatePickerProps} from '../platform/DatePicker';
import {
  convertFromPickerDate,
  convertToPickerDate,
  PICKER_TIME_ZONE,
} from './pickerDates';

/** Uses the imperative API: the library's component resets the open dialog whenever a callback prop changes. */
export function AndroidDatePicker({
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const {t} = useTranslation();

  const confirmDate = useEffectEvent((pickerDate: Date) =>
    onConfirm(convertFromPickerDate(pickerDate, maximumDate)),
  );
  const cancelSelection = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: PICKER_TIME_ZONE,
      value: convertToPickerDate(value),
      maximumDate: maximumDate ? convertToPickerDate(maximumDate) : undefined,
      positiveButton: {label: t('common.done')},
      negativeButton: {label: t('common.cancel')},
      onValueChange: (_event, pickerDate) => confirmDate(pickerDate),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(console.warn);
    };
  }, []);

  return null;
}
