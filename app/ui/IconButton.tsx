import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import type {ThemeColors} from '../styles/theme';
import {MIN_TOUCH_SIZE, RADIUS, SHADOWS} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for a button over a map or a picture. */
  variant?: 'plain' | 'muted' | 'floating';
  color?: keyof ThemeColors;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  muted: {backgroundColor: colors.surfaceMuted},
  floating: {backgroundColor: colors.surface, boxShadow: SHADOWS.floating},
}));
