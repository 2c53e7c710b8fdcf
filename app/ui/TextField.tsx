import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {countCodePoints} from '../domain/textLength';
import {useFormatters} from '../providers/LocaleProvider';
import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS, SPACING} from '../styles/tokens';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FieldError} from './FieldError';
import {FieldLabel} from './FieldLabel';

const COUNTER_THRESHOLD_FRACTION = 0.8;

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter near this many code points. Longer text is kept, and `error` reports it. */
  lengthLimit?: number;
}

export function TextField({
  label,
  error,
  lengthLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const length = lengthLimit ? countCodePoints(inputProps.value.trim()) : 0;
  const counter =
    lengthLimit && length >= lengthLimit * COUNTER_THRESHOLD_FRACTION
      ? `${formatNumber(length)}/${formatNumber(lengthLimit)}`
      : undefined;

  return (
    <View>
      <FieldLabel label={label} detail={counter} />
      <AppTextInput
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  multiline: {minHeight: 128, maxHeight: 240, textAlignVertical: 'top'},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));
