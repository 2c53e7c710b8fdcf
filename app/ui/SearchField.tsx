import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {useIsTextLarge} from '../hooks/useIsTextLarge';
import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../styles/tokens';
import {AppTextInput} from './AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

/** The window width that the longest labels need as a placeholder, at the default text size. */
const MIN_WIDTH_FOR_LABEL = 350;

interface SearchFieldProps {
  /** The accessible name, and the placeholder where it fits. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge(MIN_WIDTH_FOR_LABEL);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="magnify" color={isFocused ? 'text' : 'textMuted'} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={isTextLarge ? t('common.search') : label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  focused: {borderColor: colors.accent, backgroundColor: colors.surface},
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    fontSize: 15,
  },
}));
