import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../providers/ServicesContext';

/** Returns the sentence that says whether the dynamic theme uses the wallpaper or its fixed seed. */
export function useDynamicThemeNote(): string {
  const {t} = useTranslation();
  const {wallpaperPalette} = useServices();
  const hasPalette = useMemo(
    () => wallpaperPalette.getPalette() !== null,
    [wallpaperPalette],
  );
  return t(hasPalette ? 'settings.wallpaperPalette' : 'settings.fixedPalette');
}
