import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {useSnackbarInset} from '../providers/SnackbarProvider';
import {createThemedStyles} from '../styles/createThemedStyles';
import {SHADOWS, SPACING} from '../styles/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * SPACING.lg;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

/** The creation button of a tab. */
export function FloatingAddButton({
  label,
  onPress,
}: FloatingAddButtonProps): ReactElement {
  const styles = useStyles();
  const topOffset = useBottomTabBarHeight() + SPACING.lg + SIZE;
  useSnackbarInset(useIsFocused() ? topOffset : 0);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.floating,
  },
}));
