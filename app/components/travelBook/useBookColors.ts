import {useTheme} from '../../providers/ThemeProvider';
import type {ThemeColors} from '../../styles/theme';
import {THEMES} from '../../styles/themes';

/** A book is printed on light paper, so the default theme replaces a dark one. */
export function useBookColors(): ThemeColors {
  const {isDark, colors} = useTheme();
  return isDark ? THEMES.coral.colors : colors;
}
