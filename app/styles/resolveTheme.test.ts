import {GREEN_WALLPAPER_PALETTE} from '../../dev/fakes/fakeWallpaperPalette';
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

test('createDynamicTheme takes its accent from the wallpaper', () => {
  const wallpaperPalette = {
    ...GREEN_WALLPAPER_PALETTE,
    light: {...GREEN_WALLPAPER_PALETTE.light, primary: '#415F91'},
  };

  expect(
    createDynamicTheme({isDark: false, wallpaperPalette}).colors.accent,
  ).toBe('#415F91');
});
