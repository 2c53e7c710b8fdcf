import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS} from '../../../styles/tokens';
import {Icon, type IconName} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An icon button that is legible over any photo, in every theme. */
export function ViewerButton({
  icon,
  label,
  onPress,
  isDisabled,
}: ViewerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} size={24} colorValue={FIXED_COLORS.onPhoto} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
