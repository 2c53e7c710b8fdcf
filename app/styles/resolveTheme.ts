import type {
  MaterialPalette,
  MaterialScheme,
} from '../services/platform/WallpaperPalette';
import {mixColors} from './colorMath';
import {THEME_IDS, type Theme, type ThemeColors} from './theme';
import {THEMES} from './themes';

export interface SystemAppearance {
  isDark: boolean;
  wallpaperPalette: MaterialPalette | null;
}

/** The Material 3 dark scheme of the seed that `THEMES.dynamic` is the light scheme of. */
const SEED_DARK_SCHEME: MaterialScheme = {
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
};

function convertScheme(scheme: MaterialScheme, isDark: boolean): ThemeColors {
  const surface = isDark
    ? scheme.surfaceContainer
    : scheme.surfaceContainerLowest;
  return {
    background: scheme.background,
    surface,
    surfaceMuted: isDark
      ? scheme.surfaceContainerHigh
      : scheme.surfaceContainer,
    border: mixColors(scheme.outlineVariant, surface, 0.5),
    text: scheme.onSurface,
    textMuted: scheme.onSurfaceVariant,
    accent: scheme.primary,
    onAccent: scheme.onPrimary,
    accentText: scheme.primary,
    accentSoft: scheme.primaryContainer,
    ocean: isDark ? scheme.background : scheme.secondaryContainer,
    land: isDark ? scheme.surfaceContainerHigh : surface,
    landBorder: scheme.outlineVariant,
    // Material's primary and tertiary have the same tone, so Lived is darkened or lightened to differ from Been.
    been: mixColors(scheme.primary, surface, 0.8),
    lived: mixColors(scheme.onSurface, scheme.tertiary, 0.6),
    want: scheme.tertiary,
    danger: scheme.error,
  };
}

export function createDynamicTheme({
  isDark,
  wallpaperPalette,
}: SystemAppearance): Theme {
  const scheme = isDark
    ? (wallpaperPalette?.dark ?? SEED_DARK_SCHEME)
    : wallpaperPalette?.light;
  return scheme
    ? {...THEMES.dynamic, isDark, colors: convertScheme(scheme, isDark)}
    : THEMES.dynamic;
}

/** Returns the theme of `themeId`, or the default if the id is unknown or needs Pro and `isPro` is false. */
export function resolveTheme(
  themeId: string,
  isPro: boolean,
  dynamicTheme: Theme,
): Theme {
  const knownId = THEME_IDS.find(id => id === themeId);
  if (!knownId || (THEMES[knownId].isPro && !isPro)) {
    return THEMES.coral;
  }
  return knownId === 'dynamic' ? dynamicTheme : THEMES[knownId];
}
