import {Checkbox} from 'expo-checkbox';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../providers/ThemeProvider';
import {mixColors} from '../styles/colorMath';
import {createThemedStyles} from '../styles/createThemedStyles';

interface CheckboxMarkProps {
  isChecked: boolean;
}

/** The picture of a checkbox. The 44-point control around it has the role, the state and the press handler. */
export function CheckboxMark({isChecked}: CheckboxMarkProps): ReactElement {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  // The library's check mark is white, so a dark theme's bright accent is darkened under it.
  const checkedColor = isDark
    ? mixColors(colors.accent, colors.background, 0.6)
    : colors.accentText;
  return (
    <View aria-hidden style={[styles.box, !isChecked && styles.unchecked]}>
      {isChecked && <Checkbox value color={checkedColor} style={styles.box} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    width: 22,
    height: 22,
    overflow: 'hidden',
    borderRadius: 6,
    pointerEvents: 'none',
  },
  unchecked: {borderWidth: 2, borderColor: colors.textMuted},
}));
