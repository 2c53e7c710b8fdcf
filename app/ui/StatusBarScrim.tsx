import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '../providers/ThemeProvider';

/** Fades the top of a photo or a map to the theme's background, so that the status bar stays legible. */
export function StatusBarScrim(): ReactElement {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <Svg width="100%" height={2 * top} style={styles.scrim}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0.85} />
          <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: 0},
});
