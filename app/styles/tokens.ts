export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {sm: 8, md: 12, lg: 16, xl: 24, pill: 999} as const;

export const MIN_TOUCH_SIZE = 44;

export const PRESSED_OPACITY = 0.6;

export const DISABLED_OPACITY = 0.45;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 1px 4px rgba(29, 26, 36, 0.06)',
  sheet: '0 -4px 20px rgba(29, 26, 36, 0.16)',
  floatingChip: '0 1px 3px rgba(29, 26, 36, 0.26)',
  raisedPanel: '0 -4px 18px rgba(10, 8, 14, 0.16)',
  floating: '0 4px 14px rgba(29, 26, 36, 0.14)',
} as const;

/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  transparent: 'transparent',
  scrim: 'rgba(10, 8, 14, 0.5)',
  photoBackground: '#000000',
  onPhoto: '#FFFFFF',
} as const;

/** How far a list renders beyond its viewport, in points. It is FlashList's default on phones, and half that on the web. */
export const LIST_DRAW_DISTANCE = 250;
