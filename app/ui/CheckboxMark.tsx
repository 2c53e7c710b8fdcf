import {Checkbox} from 'expo-checkbox';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../providers/ThemeProvider';
import {mixColors} from '../styles/colorMath';
import {FIXED_COLORS} from '../styles/tokens';

interface CheckboxMarkProps {
  isChecked: boolean;
}

/** The picture of a checkbox. The 44-point control around it has the role, the state and the press handler. */
export function CheckboxMark({isChecked}: CheckboxMarkProps): ReactElement {
  const {colors, isDark} = useTheme();
  // The library's check mark is white, so a dark theme's bright accent is darkened under it.
  const checkedColor = isDark
    ? mixColors(colors.accent, colors.background, 0.6)
    : colors.accentText;
  return (
    <View aria-hidden style={styles.container}>
      <Checkbox
        value={isChecked}
        color={isChecked ? checkedColor : colors.textMuted}
        style={styles.checkbox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
  checkbox: {
    width: 22,
    height: 22,
    borderRadius: 6,
    backgroundColor: FIXED_COLORS.transparent,
  },
});
