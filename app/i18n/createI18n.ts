// Hermes has no Intl.PluralRules. Forcing the polyfill makes tests run the code that the phone runs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import {createInstance, type i18n} from 'i18next';

import type {Locale} from '../domain/locales';
import {createFormatters} from './formatters';
import {LOCALE_LOADERS} from './localeLoaders';

/** Returns an initialized instance that holds the translations of `locale` alone. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  instance.init({
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    resources: {[locale]: {translation: LOCALE_LOADERS[locale]().translations}},
    interpolation: {escapeValue: false},
  });
  instance.services.formatter?.add(
    'number',
    createFormatters(locale).formatNumber,
  );
  return instance;
}
