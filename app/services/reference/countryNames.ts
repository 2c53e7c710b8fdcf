import type {Locale} from '../../domain/locales';

export interface CountryNames {
  name: string;
  /** Other names in the same language: abbreviations, and former and official names. */
  aliases: readonly string[];
  capital: string | null;
}

type CountryNamesByIso2 = Record<string, CountryNames | undefined>;

// Metro needs literal paths, and evaluates a file at its first `require`.
const COUNTRY_NAME_LOADERS: Record<Locale, () => CountryNamesByIso2> = {
  en: () => require('../../../assets/generated/countryNames/en.json'),
  es: () => require('../../../assets/generated/countryNames/es.json'),
  fr: () => require('../../../assets/generated/countryNames/fr.json'),
  de: () => require('../../../assets/generated/countryNames/de.json'),
  it: () => require('../../../assets/generated/countryNames/it.json'),
  pt: () => require('../../../assets/generated/countryNames/pt.json'),
  nl: () => require('../../../assets/generated/countryNames/nl.json'),
  pl: () => require('../../../assets/generated/countryNames/pl.json'),
  ru: () => require('../../../assets/generated/countryNames/ru.json'),
  uk: () => require('../../../assets/generated/countryNames/uk.json'),
  tr: () => require('../../../assets/generated/countryNames/tr.json'),
  ar: () => require('../../../assets/generated/countryNames/ar.json'),
  hi: () => require('../../../assets/generated/countryNames/hi.json'),
  id: () => require('../../../assets/generated/countryNames/id.json'),
  ja: () => require('../../../assets/generated/countryNames/ja.json'),
  ko: () => require('../../../assets/generated/countryNames/ko.json'),
  zh: () => require('../../../assets/generated/countryNames/zh.json'),
};

export function getCountryNames(
  iso2: string,
  locale: Locale,
): CountryNames | undefined {
  return COUNTRY_NAME_LOADERS[locale]()[iso2];
}
