import {StyleSheet} from 'react-native';

import {useTheme} from '../providers/ThemeProvider';
import type {ThemeColors} from './theme';

/** Returns a hook that gives the styles of the current theme. `defineStyles` runs once per palette. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (colors: ThemeColors) => Styles): () => Styles {
  const stylesByColors = new WeakMap<ThemeColors, Styles>();
  return function useStyles(): Styles {
    const {colors} = useTheme();
    let styles = stylesByColors.get(colors);
    if (!styles) {
      styles = StyleSheet.create(defineStyles(colors));
      stylesByColors.set(colors, styles);
    }
    return styles;
  };
}
