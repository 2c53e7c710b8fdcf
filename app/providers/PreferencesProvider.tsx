import type {ReactElement, ReactNode} from 'react';

import {useDynamicTheme} from '../hooks/useDynamicTheme';
import {useSettings} from '../hooks/useSettings';
import {resolveTheme} from '../styles/resolveTheme';
import {LocaleProvider} from './LocaleProvider';
import {ThemeProvider} from './ThemeProvider';

interface PreferencesProviderProps {
  children: ReactNode;
}

/** Applies the stored theme and language. */
export function PreferencesProvider({
  children,
}: PreferencesProviderProps): ReactElement {
  const {themeId, isPro, locale} = useSettings();
  const dynamicTheme = useDynamicTheme();

  return (
    <ThemeProvider theme={resolveTheme(themeId, isPro, dynamicTheme)}>
      <LocaleProvider locale={locale}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}
