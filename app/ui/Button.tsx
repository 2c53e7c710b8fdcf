import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../providers/ThemeProvider';
import type {ThemeColors} from '../styles/theme';
import {RADIUS, SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {fill?: keyof ThemeColors; label: keyof ThemeColors}
> = {
  primary: {fill: 'accent', label: 'onAccent'},
  secondary: {fill: 'surfaceMuted', label: 'text'},
  danger: {fill: 'danger', label: 'surface'},
  text: {label: 'accentText'},
  dangerText: {label: 'danger'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {fill, label: labelColor} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, fill && {backgroundColor: colors[fill]}, style]}>
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={labelColor} />
      )}
      <AppText
        variant={fill ? 'subheading' : 'bodyStrong'}
        color={labelColor}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  label: {flexShrink: 1},
});
