import type {
  MaterialPalette,
  WallpaperPalette,
} from '../../app/services/platform/WallpaperPalette';
import type {Switches} from './switches';

/** Differs from the green seed, so that a test can tell the wallpaper from the fallback. */
export const BLUE_WALLPAPER_PALETTE: MaterialPalette = {
  light: {
    primary: '#415F91',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D6E3FF',
    secondaryContainer: '#DAE2F9',
    tertiary: '#705575',
    background: '#F9F9FF',
    surfaceContainerLowest: '#FFFFFF',
    surfaceContainer: '#EDEDF4',
    surfaceContainerHigh: '#E7E8EE',
    onSurface: '#191C20',
    onSurfaceVariant: '#44474E',
    outlineVariant: '#C4C6D0',
    error: '#BA1A1A',
  },
  dark: {
    primary: '#AAC7FF',
    onPrimary: '#0A305F',
    primaryContainer: '#284777',
    secondaryContainer: '#3E4759',
    tertiary: '#DDBCE0',
    background: '#111318',
    surfaceContainerLowest: '#0C0E13',
    surfaceContainer: '#1D2024',
    surfaceContainerHigh: '#282A2F',
    onSurface: '#E2E2E9',
    onSurfaceVariant: '#C4C6D0',
    outlineVariant: '#44474E',
    error: '#FFB4AB',
  },
};

export function createFakeWallpaperPalette(
  switches: Switches,
): WallpaperPalette {
  return {
    getPalette: () =>
      switches.hasWallpaperPalette ? BLUE_WALLPAPER_PALETTE : null,
  };
}
