import {
  getMaterial3Theme,
  isDynamicThemeSupported,
} from '@pchmn/expo-material3-theme';

import type {WallpaperPalette} from '../platform/WallpaperPalette';

export const wallpaperPalette: WallpaperPalette = {
  getPalette: () => (isDynamicThemeSupported ? getMaterial3Theme() : null),
};
