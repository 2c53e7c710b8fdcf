import {BLUE_WALLPAPER_PALETTE} from '../../dev/fakes/fakeWallpaperPalette';
import {createDynamicTheme, resolveTheme} from './resolveTheme';
import {THEMES} from './themes';

test.each([
  ['sepia', false, 'sepia'],
  ['midnight', true, 'midnight'],
  ['midnight', false, 'coral'],
  ['themeOfNewerRelease', true, 'coral'],
])(
  'resolveTheme resolves %s with isPro %s to %s',
  (themeId, isPro, expectedId) => {
    expect(resolveTheme(themeId, isPro, THEMES.dynamic).id).toBe(expectedId);
  },
);

test.each([false, true])(
  'createDynamicTheme follows the system mode when isDark is %s',
  isDark => {
    expect(createDynamicTheme({isDark, wallpaperPalette: null}).isDark).toBe(
      isDark,
    );
  },
);

test.each([
  [false, '#415F91'],
  [true, '#AAC7FF'],
])(
  'createDynamicTheme takes its accent from the wallpaper when isDark is %s',
  (isDark, expectedAccent) => {
    const theme = createDynamicTheme({
      isDark,
      wallpaperPalette: BLUE_WALLPAPER_PALETTE,
    });

    expect(theme.colors.accent).toBe(expectedAccent);
  },
);
