export const THEME_IDS = [
  'coral',
  'dynamic',
  'sepia',
  'ice',
  'midnight',
  'aurora',
  'ember',
  'orchid',
  'obsidian',
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

/** Each value is `#RRGGBB`. */
export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  /** For fills. Text in the accent uses `accentText`, which has the contrast. */
  accent: string;
  onAccent: string;
  accentText: string;
  accentSoft: string;
  ocean: string;
  land: string;
  landBorder: string;
  been: string;
  lived: string;
  want: string;
  danger: string;
}

export interface Theme {
  id: ThemeId;
  isPro: boolean;
  isDark: boolean;
  colors: ThemeColors;
}
