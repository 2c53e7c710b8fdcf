import {BLUE_WALLPAPER_PALETTE} from '../../dev/fakes/fakeWallpaperPalette';
import {getMapPalette} from '../components/map/mapPalette';
import {MARK_STATUSES} from '../domain/userData';
import {getContrastRatio, mixColors} from './colorMath';
import {createDynamicTheme} from './resolveTheme';
import {THEMES} from './themes';

const MIN_CONTRAST_RATIO = 4.5;
const STATUS_PILL_TINT_OPACITY = 0.17;

/** The backgrounds that each text colour is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'surfaceMuted',
    'accentSoft',
    'land',
    'ocean',
  ],
  textMuted: ['background', 'surface', 'surfaceMuted', 'accentSoft', 'land'],
  accentText: ['background', 'surface', 'surfaceMuted', 'accentSoft'],
  danger: ['background', 'surface', 'surfaceMuted'],
  onAccent: ['accent'],
  // A destructive button.
  surface: ['danger'],
  // A snackbar's message and a selected chip.
  background: ['text'],
  // A snackbar's action, where the accent itself is too faint.
  accentSoft: ['text'],
};

const THEME_VARIANTS = Object.entries({
  ...THEMES,
  'dynamic, dark': createDynamicTheme({isDark: true, wallpaperPalette: null}),
  'dynamic, light wallpaper': createDynamicTheme({
    isDark: false,
    wallpaperPalette: BLUE_WALLPAPER_PALETTE,
  }),
  'dynamic, dark wallpaper': createDynamicTheme({
    isDark: true,
    wallpaperPalette: BLUE_WALLPAPER_PALETTE,
  }),
});

test.each(THEME_VARIANTS)(
  'every text pair has a contrast of 4.5:1 in %s',
  (_name, {colors}) => {
    const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
      .flatMap(([textColor, backgrounds]) =>
        backgrounds.map(background => ({
          textColor,
          background,
          ratio: getContrastRatio(colors[textColor], colors[background]),
        })),
      )
      .filter(({ratio}) => !(ratio >= MIN_CONTRAST_RATIO));

    expect(failingPairs).toEqual([]);
  },
);

test.each(THEME_VARIANTS)(
  'text on a status tint has a contrast of 4.5:1 in %s',
  (_name, {colors}) => {
    const palette = getMapPalette(colors);
    const tints = MARK_STATUSES.flatMap(status => [
      palette[status].tint,
      mixColors(colors[status], colors.surface, STATUS_PILL_TINT_OPACITY),
    ]);

    const ratios = tints.map(tint => getContrastRatio(colors.text, tint));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

test('the five Pro themes are the dark ones', () => {
  const themes = Object.values(THEMES);
  const expectedIds = ['midnight', 'aurora', 'ember', 'orchid', 'obsidian'];

  expect(themes.filter(theme => theme.isPro).map(theme => theme.id)).toEqual(
    expectedIds,
  );
  expect(themes.filter(theme => theme.isDark).map(theme => theme.id)).toEqual(
    expectedIds,
  );
});
