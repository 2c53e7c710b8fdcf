import type {
  MaterialPalette,
  WallpaperPalette,
} from '../../app/services/platform/WallpaperPalette';
import type {Switches} from './switches';

export const GREEN_WALLPAPER_PALETTE: MaterialPalette = {
  light: {
    primary: '#4C662B',
    onPrimary: '#FFFFFF',
    primaryContainer: '#CDEDA3',
    secondaryContainer: '#DCE7C8',
    tertiary: '#386663',
    background: '#F9FAEF',
    surfaceContainerLowest: '#FFFFFF',
    surfaceContainer: '#EEEFE3',
    surfaceContainerHigh: '#E8E9DE',
    onSurface: '#1A1C16',
    onSurfaceVariant: '#44483D',
    outlineVariant: '#C5C8BA',
    error: '#BA1A1A',
  },
  dark: {
    primary: '#B1D18A',
    onPrimary: '#1F3701',
    primaryContainer: '#354E16',
    secondaryContainer: '#404A33',
    tertiary: '#A0D0CB',
    background: '#12140E',
    surfaceContainerLowest: '#0C0F09',
    surfaceContainer: '#1E201A',
    surfaceContainerHigh: '#282B24',
    onSurface: '#E2E3D8',
    onSurfaceVariant: '#C5C8BA',
    outlineVariant: '#44483D',
    error: '#FFB4AB',
  },
};

export function createFakeWallpaperPalette(
  switches: Switches,
): WallpaperPalette {
  return {
    getPalette: () =>
      switches.hasWallpaperPalette ? GREEN_WALLPAPER_PALETTE : null,
  };
}
