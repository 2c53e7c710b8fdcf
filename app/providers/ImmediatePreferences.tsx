import type {ReactElement, ReactNode} from 'react';

import {useSetting} from '../hooks/useSettings';
import {LocaleProvider} from './LocaleProvider';
import {ThemeContext} from './ThemeProvider';
import {useStoredTheme} from './useStoredTheme';

interface ImmediatePreferencesProps {
  children: ReactNode;
}

/** Applies a new theme or language to `children` before the background render of `PreferencesProvider`. */
export function ImmediatePreferences({
  children,
}: ImmediatePreferencesProps): ReactElement {
  const theme = useStoredTheme();
  const locale = useSetting('locale');

  return (
    <ThemeContext value={theme}>
      <LocaleProvider locale={locale}>{children}</LocaleProvider>
    </ThemeContext>
  );
}
