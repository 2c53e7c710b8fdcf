import {
  useContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';
import {I18nContext} from 'react-i18next';

import {LocaleContext} from './LocaleProvider';
import {ThemeContext} from './ThemeProvider';

interface DeferredPreferencesProps {
  children: ReactNode;
}

/** Applies a new theme or language to `children` in a background render, after the rest of the app has drawn it. */
export function DeferredPreferences({
  children,
}: DeferredPreferencesProps): ReactElement {
  const theme = useDeferredValue(useContext(ThemeContext));
  const locale = useDeferredValue(useContext(LocaleContext));
  const i18n = useDeferredValue(useContext(I18nContext));
  return (
    <ThemeContext value={theme}>
      <LocaleContext value={locale}>
        <I18nContext value={i18n}>{children}</I18nContext>
      </LocaleContext>
    </ThemeContext>
  );
}
