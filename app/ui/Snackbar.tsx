import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../providers/ThemeProvider';
import {getContrastRatio} from '../styles/colorMath';
import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarProps {
  message: string;
  actions: readonly SnackbarAction[];
  onDismiss: () => void;
}

export function Snackbar({
  message,
  actions,
  onDismiss,
}: SnackbarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const actionColor =
    getContrastRatio(colors.accent, colors.text) >= 4.5
      ? 'accent'
      : 'accentSoft';

  function handleActionPress(action: SnackbarAction): void {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={styles.snackbar}>
      <AppText color="background" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map(action => (
          <Touchable
            key={action.label}
            onPress={() => handleActionPress(action)}
            style={styles.action}>
            <AppText variant="bodyStrong" color={actionColor}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  snackbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flexGrow: 1,
    // With `flexShrink` instead, Yoga would ignore the text's width and never wrap the actions.
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
  },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
