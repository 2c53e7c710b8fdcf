import {useMemo} from 'react';
import {useColorScheme} from 'react-native';

import {useServices} from '../providers/ServicesContext';
import {createDynamicTheme} from '../styles/resolveTheme';
import type {Theme} from '../styles/theme';

/** Returns the wallpaper theme in the system's light or dark mode. */
export function useDynamicTheme(): Theme {
  const {wallpaperPalette} = useServices();
  const isDark = useColorScheme() === 'dark';
  return useMemo(
    () =>
      createDynamicTheme({
        isDark,
        wallpaperPalette: wallpaperPalette.getPalette(),
      }),
    [isDark, wallpaperPalette],
  );
}
