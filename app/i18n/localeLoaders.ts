import type {Locale as DateLocale} from 'date-fns';
import type {ResourceKey} from 'i18next';

import type {Locale} from '../domain/locales';

export interface LocaleBundle {
  translations: ResourceKey;
  dateLocale: DateLocale;
}

/** `require` inside a function keeps a language's modules unevaluated until it is the active one. */
export const LOCALE_LOADERS: Record<Locale, () => LocaleBundle> = {
  en: () => {
    require('@formatjs/intl-pluralrules/locale-data/en.js');
    return {
      translations: require('./locales/en.json'),
      dateLocale: require('date-fns/locale/en-US').enUS,
    };
  },
  es: () => {
    require('@formatjs/intl-pluralrules/locale-data/es.js');
    return {
      translations: require('./locales/es.json'),
      dateLocale: require('date-fns/locale/es').es,
    };
  },
  fr: () => {
    require('@formatjs/intl-pluralrules/locale-data/fr.js');
    return {
      translations: require('./locales/fr.json'),
      dateLocale: require('date-fns/locale/fr').fr,
    };
  },
  de: () => {
    require('@formatjs/intl-pluralrules/locale-data/de.js');
    return {
      translations: require('./locales/de.json'),
      dateLocale: require('date-fns/locale/de').de,
    };
  },
  it: () => {
    require('@formatjs/intl-pluralrules/locale-data/it.js');
    return {
      translations: require('./locales/it.json'),
      dateLocale: require('date-fns/locale/it').it,
    };
  },
  pt: () => {
    require('@formatjs/intl-pluralrules/locale-data/pt.js');
    return {
      translations: require('./locales/pt.json'),
      dateLocale: require('date-fns/locale/pt').pt,
    };
  },
  nl: () => {
    require('@formatjs/intl-pluralrules/locale-data/nl.js');
    return {
      translations: require('./locales/nl.json'),
      dateLocale: require('date-fns/locale/nl').nl,
    };
  },
  pl: () => {
    require('@formatjs/intl-pluralrules/locale-data/pl.js');
    return {
      translations: require('./locales/pl.json'),
      dateLocale: require('date-fns/locale/pl').pl,
    };
  },
  ru: () => {
    require('@formatjs/intl-pluralrules/locale-data/ru.js');
    return {
      translations: require('./locales/ru.json'),
      dateLocale: require('date-fns/locale/ru').ru,
    };
  },
  uk: () => {
    require('@formatjs/intl-pluralrules/locale-data/uk.js');
    return {
      translations: require('./locales/uk.json'),
      dateLocale: require('date-fns/locale/uk').uk,
    };
  },
  tr: () => {
    require('@formatjs/intl-pluralrules/locale-data/tr.js');
    return {
      translations: require('./locales/tr.json'),
      dateLocale: require('date-fns/locale/tr').tr,
    };
  },
  ar: () => {
    require('@formatjs/intl-pluralrules/locale-data/ar.js');
    return {
      translations: require('./locales/ar.json'),
      dateLocale: require('date-fns/locale/ar').ar,
    };
  },
  hi: () => {
    require('@formatjs/intl-pluralrules/locale-data/hi.js');
    return {
      translations: require('./locales/hi.json'),
      dateLocale: require('date-fns/locale/hi').hi,
    };
  },
  id: () => {
    require('@formatjs/intl-pluralrules/locale-data/id.js');
    return {
      translations: require('./locales/id.json'),
      dateLocale: require('date-fns/locale/id').id,
    };
  },
  ja: () => {
    require('@formatjs/intl-pluralrules/locale-data/ja.js');
    return {
      translations: require('./locales/ja.json'),
      dateLocale: require('date-fns/locale/ja').ja,
    };
  },
  ko: () => {
    require('@formatjs/intl-pluralrules/locale-data/ko.js');
    return {
      translations: require('./locales/ko.json'),
      dateLocale: require('date-fns/locale/ko').ko,
    };
  },
  zh: () => {
    require('@formatjs/intl-pluralrules/locale-data/zh.js');
    return {
      translations: require('./locales/zh.json'),
      dateLocale: require('date-fns/locale/zh-CN').zhCN,
    };
  },
};
