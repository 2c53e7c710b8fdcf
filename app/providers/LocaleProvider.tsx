import {createContext, useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';

import type {Locale} from '../domain/locales';
import {createI18n} from '../i18n/createI18n';
import {createFormatters, type Formatters} from '../i18n/formatters';
import {useRequiredContext} from './useRequiredContext';

const LocaleContext = createContext<{
  locale: Locale;
  formatters: Formatters;
} | null>(null);

interface LocaleProviderProps {
  locale: Locale;
  children: ReactNode;
}

export function LocaleProvider({
  locale,
  children,
}: LocaleProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const value = useMemo(
    () => ({locale, formatters: createFormatters(locale)}),
    [locale],
  );

  return (
    <LocaleContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext).locale;
}

export function useFormatters(): Formatters {
  return useRequiredContext(LocaleContext).formatters;
}
