import {useState, type CSSProperties, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isCalendarDate} from '../../app/domain/dates';
import {useTheme} from '../../app/providers/ThemeProvider';
import type {DatePickerProps} from '../../app/services/platform/DatePicker';
import {Button} from '../../app/ui/Button';
import {Dialog} from '../../app/ui/Dialog';

/** The browser's date field in the app's dialog. */
export function BrowserDatePicker({
  label,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const colorScheme = isDark ? 'dark' : 'light';
  const [date, setDate] = useState(value);
  const isValid = isCalendarDate(date) && date <= (maximumDate ?? date);

  return (
    <Dialog title={label} onClose={onCancel}>
      <input
        type="date"
        aria-label={label}
        data-testid="date-picker-input"
        value={date}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
        style={{
          ...INPUT_STYLE,
          backgroundColor: colors.surfaceMuted,
          color: colors.text,
          colorScheme,
        }}
      />
      <View testID="date-picker-confirm">
        <Button
          label={t('common.done')}
          isDisabled={!isValid}
          onPress={() => onConfirm(date)}
        />
      </View>
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </Dialog>
  );
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  marginBottom: 8,
  padding: 16,
  border: 0,
  borderRadius: 14,
  font: '17px Manrope-Bold',
};
