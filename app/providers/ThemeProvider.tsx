import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StatusBar} from 'react-native';

import type {Theme} from '../styles/theme';
import {THEMES} from '../styles/themes';
import {useServices} from './ServicesContext';

/** Provide this directly to draw a subtree, such as a preview, in another theme. */
export const ThemeContext = createContext<Theme>(THEMES.coral);

interface ThemeProviderProps {
  theme: Theme;
  children: ReactNode;
}

/** Applies `theme` to `children` and to the system bars. */
export function ThemeProvider({
  theme,
  children,
}: ThemeProviderProps): ReactElement {
  const {device} = useServices();

  useEffect(() => {
    device.setSystemColors(theme.colors.background, theme.isDark);
  }, [device, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
