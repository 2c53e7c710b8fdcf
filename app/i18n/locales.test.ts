import {LOCALES} from '../domain/locales';
import {createI18n} from './createI18n';
import {LOCALE_LOADERS} from './localeLoaders';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(locale) {
  return new Map(flattenTexts(LOCALE_LOADERS[locale]().translations));
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{[^}]+}}/g))].sort();
}

const ENGLISH_TEXTS = getTexts('en');

describe.each(LOCALES)('%s', locale => {
  const texts = getTexts(locale);

  test('has the English keys, with every plural form of the language', () => {
    const {pluralCategories} = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap(key =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
          )
        : key,
    );

    expect(new Set(texts.keys())).toEqual(new Set(expectedKeys));
  });

  test('has the English placeholders in every text', () => {
    const mismatchedKeys = [...texts].filter(([key, text]) => {
      // Arabic expresses zero, one and two by the noun's form, without the numeral.
      const mayOmitCount = locale === 'ar' && /_(zero|one|two)$/.test(key);
      const englishText = ENGLISH_TEXTS.get(
        key.replace(PLURAL_SUFFIX_PATTERN, '_other'),
      );
      const suffix = mayOmitCount ? COUNT_PLACEHOLDER : '';
      return (
        getPlaceholders(text + suffix).join() !==
        getPlaceholders(englishText + suffix).join()
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('is the only language that its i18next instance holds', () => {
    expect(Object.keys(createI18n(locale).store.data)).toEqual([locale]);
  });
});

test.each(LOCALES.filter(locale => locale !== 'en'))(
  '%s leaves no English sentence untranslated',
  locale => {
    const untranslatedTexts = [...getTexts(locale)].filter(
      ([key, text]) =>
        text === ENGLISH_TEXTS.get(key) && /([a-z]+ ){3}/.test(text),
    );

    expect(untranslatedTexts).toEqual([]);
  },
);

test.each([
  [1, '1 день'],
  [3, '3 дня'],
  [11, '11 дней'],
  [21, '21 день'],
])(
  'the plural polyfill selects the Russian form for %i',
  (count, expectedText) => {
    expect(createI18n('ru').t('trips.dayCount', {count})).toBe(expectedText);
  },
);
