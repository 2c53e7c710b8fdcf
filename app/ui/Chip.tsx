import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Leave it undefined for a chip that is an action and not a choice. */
  isSelected?: boolean;
  /** `muted` is for a chip on a card or a sheet, and `floating` for one over a map. */
  variant?: 'surface' | 'muted' | 'floating';
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  leading,
  trailingIcon,
  isSelected,
  variant = 'surface',
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[styles.chip, styles[variant], isSelected && styles.selected]}>
        {leading}
        <AppText
          variant="captionStrong"
          color={isSelected ? 'background' : 'text'}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon
            name={trailingIcon}
            size={16}
            color={isSelected ? 'background' : 'textMuted'}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    // Keeps wrapped rows apart when large text makes a chip taller than `minHeight`.
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  surface: {backgroundColor: colors.surface, boxShadow: SHADOWS.card},
  muted: {backgroundColor: colors.surfaceMuted},
  floating: {backgroundColor: colors.surface, boxShadow: SHADOWS.floatingChip},
  selected: {backgroundColor: colors.text},
  label: {flexShrink: 1},
}));
