import {useDynamicTheme} from '../../hooks/useDynamicTheme';
import {THEME_IDS, type Theme} from '../../styles/theme';
import {THEMES} from '../../styles/themes';

/** Returns the nine themes in display order, with the dynamic one as this device draws it. */
export function useThemeChoices(): Theme[] {
  const dynamicTheme = useDynamicTheme();
  return THEME_IDS.map(id => (id === 'dynamic' ? dynamicTheme : THEMES[id]));
}
