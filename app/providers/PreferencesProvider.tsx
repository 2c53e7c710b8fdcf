import {useDeferredValue, type ReactElement, type ReactNode} from 'react';

import {useSetting} from '../hooks/useSettings';
import {LocaleProvider} from './LocaleProvider';
import {ThemeProvider} from './ThemeProvider';
import {useStoredTheme} from './useStoredTheme';

interface PreferencesProviderProps {
  children: ReactNode;
}

/** Applies the stored theme and language. A change re-renders every mounted screen, so it is a background render. */
export function PreferencesProvider({
  children,
}: PreferencesProviderProps): ReactElement {
  const theme = useDeferredValue(useStoredTheme());
  const locale = useDeferredValue(useSetting('locale'));

  return (
    <ThemeProvider theme={theme}>
      <LocaleProvider locale={locale}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}
