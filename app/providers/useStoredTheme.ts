import {useDynamicTheme} from '../hooks/useDynamicTheme';
import {useSetting} from '../hooks/useSettings';
import {resolveTheme} from '../styles/resolveTheme';
import type {Theme} from '../styles/theme';

/** Returns the theme that the settings select. A screen reads `useTheme` instead. */
export function useStoredTheme(): Theme {
  return resolveTheme(
    useSetting('themeId'),
    useSetting('isPro'),
    useDynamicTheme(),
  );
}
