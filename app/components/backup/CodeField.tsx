import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CODE_LENGTH} from '../../../contracts/backupApi';
import {isRightToLeft} from '../../domain/locales';
import {useLocale} from '../../providers/LocaleProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {AppTextInput} from '../../ui/AppTextInput';
import {FieldError} from '../../ui/FieldError';
import {FieldLabel} from '../../ui/FieldLabel';
import {extractCode} from './extractCode';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One cell per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeField({
  code,
  error,
  onChange,
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isMirrored = isRightToLeft(useLocale());
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <FieldLabel label={t('backup.code.label')} />
      <View>
        <View aria-hidden style={[styles.cells, isMirrored && styles.reversed]}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}>
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={t('backup.code.label')}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          // The hidden caret stays at the end, wherever the user taps.
          selection={{start: code.length, end: code.length}}
          onChangeText={text => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: {flexDirection: 'row', gap: SPACING.sm},
  // Digits read from left to right in every language.
  reversed: {flexDirection: 'row-reverse'},
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  // The width marks the active cell when an error colours every border.
  activeCell: {borderWidth: 2.5, borderColor: colors.accent},
  invalidCell: {borderColor: colors.danger},
  // iOS sends no touches to a view whose opacity is below 0.01, so the cells' colour hides the remaining text.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.015,
    color: colors.surface,
  },
}));
