import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {isRightToLeft} from '../domain/locales';
import {useLocale} from '../providers/LocaleProvider';
import {useTheme} from '../providers/ThemeProvider';

const HEIGHT = 8;

/** Any progress is at least this wide, so that one country in 195 shows. */
const MIN_FILL_PERCENT = 3;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Without it the bar is decorative, for use beside text that gives the figure. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const isMirrored = isRightToLeft(useLocale());
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      aria-hidden={!accessibilityLabel}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={isMirrored && styles.mirrored}>
      <Svg width="100%" height={HEIGHT}>
        <Rect
          width="100%"
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colors.surfaceMuted}
        />
        {fraction > 0 && (
          <Rect
            width={`${Math.max(percent, MIN_FILL_PERCENT)}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={colors.accent}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
