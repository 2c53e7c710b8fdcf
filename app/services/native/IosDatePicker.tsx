import DateTimePicker from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../providers/ThemeProvider';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';
import type {DatePickerProps} from '../platform/DatePicker';
import {
  convertFromPickerDate,
  convertToPickerDate,
  PICKER_TIME_ZONE,
} from './pickerDates';

export function IosDatePicker({
  label,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const {t, i18n} = useTranslation();
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet title={label} onClose={onCancel}>
      <DateTimePicker
        accessibilityLabel={label}
        mode="date"
        display="inline"
        locale={i18n.language}
        timeZoneName={PICKER_TIME_ZONE}
        value={convertToPickerDate(selectedDate)}
        maximumDate={maximumDate ? convertToPickerDate(maximumDate) : undefined}
        accentColor={theme.colors.accentText}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickerDate) =>
          setSelectedDate(convertFromPickerDate(pickerDate, maximumDate))
        }
        style={styles.calendar}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(selectedDate)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});
