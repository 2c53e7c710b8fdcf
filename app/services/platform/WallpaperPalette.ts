/** The Material 3 colour roles that the dynamic theme reads, as `#RRGGBB`. */
export type MaterialScheme = Record<
  | 'primary'
  | 'onPrimary'
  | 'primaryContainer'
  | 'secondaryContainer'
  | 'tertiary'
  | 'background'
  | 'surfaceContainerLowest'
  | 'surfaceContainer'
  | 'surfaceContainerHigh'
  | 'onSurface'
  | 'onSurfaceVariant'
  | 'outlineVariant'
  | 'error',
  string
>;

export interface MaterialPalette {
  light: MaterialScheme;
  dark: MaterialScheme;
}

export interface WallpaperPalette {
  /** Returns the wallpaper's palette on Android 12 and later, and null elsewhere. */
  getPalette(): MaterialPalette | null;
}
