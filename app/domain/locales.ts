export const LOCALES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'nl',
  'pl',
  'ru',
  'uk',
  'tr',
  'ar',
  'hi',
  'id',
  'ja',
  'ko',
  'zh',
] as const;

export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en';

/** An invisible character that makes the text after it run right to left. */
export const RIGHT_TO_LEFT_MARK = '\u200f';

/** An invisible character that keeps the punctuation before it in a left-to-right run. */
export const LEFT_TO_RIGHT_MARK = '\u200e';

export function isLocale(value: string): value is Locale {
  return LOCALES.some(locale => locale === value);
}

export function isRightToLeft(locale: Locale): boolean {
  return locale === 'ar';
}

/** Returns the first supported language in `languageTags` (BCP 47), or English. */
export function selectLocale(languageTags: readonly string[]): Locale {
  const languageCodes = languageTags.map(tag =>
    tag.split('-')[0].toLowerCase(),
  );
  return languageCodes.find(isLocale) ?? DEFAULT_LOCALE;
}
