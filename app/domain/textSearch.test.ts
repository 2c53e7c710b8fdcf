import fc from 'fast-check';
import {
  findMatchRange,
  foldText,
  getQueryVariants,
  getSearchKeys,
} from './textSearch';

function getHighlightedText(text, query) {
  const range = findMatchRange(text, query);
  return range && text.slice(range.start, range.end);
}

describe('foldText', () => {
  test.each([
    ['São Paulo', 'sao paulo'],
    ['Łódź', 'lodz'],
    ['Tromsø', 'tromso'],
    ['Đà Nẵng', 'da nang'],
    ['Gießen', 'giessen'],
    ['Diyarbakır', 'diyarbakir'],
    ['İSTANBUL', 'istanbul'],
    ['Ærøskøbing', 'aeroskobing'],
    ['Þórshöfn', 'thorshofn'],
    ['Saint-Étienne', 'saint etienne'],
    ['St. John’s', 'st johns'],
    ['Xi´an', 'xian'],
    ['Орёл', 'орел'],
    ['أَبُوظَبِي', 'ابوظبي'],
    ['Ｔｏｋｙｏ', 'tokyo'],
    ['  New \t York ', 'new york'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test('keeps the vowel signs of Devanagari', () => {
    expect(foldText('दिल्ली')).toBe('दिल्ली');
  });
});

describe('getSearchKeys', () => {
  test('returns the text from each word onward', () => {
    expect(getSearchKeys('New York City')).toEqual([
      'new york city',
      'york city',
      'city',
    ]);
  });

  test('starts a word after an elision', () => {
    expect(getSearchKeys('L’Aquila')).toEqual(['laquila', 'aquila']);
  });

  test('starts no word at a possessive', () => {
    expect(getSearchKeys("John's")).toEqual(['johns']);
  });
});

describe('getQueryVariants', () => {
  test('adds the full spelling of an abbreviated word', () => {
    expect(getQueryVariants('Ft. Worth')).toEqual(['ft worth', 'fort worth']);
  });

  test('leaves the last word as typed', () => {
    expect(getQueryVariants('st')).toEqual(['st']);
  });

  test('returns no variant for separators alone', () => {
    expect(getQueryVariants(' - ')).toEqual([]);
  });
});

describe('findMatchRange', () => {
  test.each([
    ['Paris', 'par', 'Par'],
    ['New York City', 'york', 'York'],
    ['Łódź', 'lodz', 'Łódź'],
    ['Gießen', 'gies', 'Gieß'],
    ['Saint-Étienne', 'st et', 'Saint-Ét'],
    ['St. Louis', 'saint l', 'St. L'],
    ['Xi’an', 'xia', 'Xi’a'],
    ['Sa\u0303o Paulo', 'sa', 'Sa\u0303'],
    ['🎌 Japan trip', 'jap', 'Jap'],
    ['서울', '서우', '서울'],
    ['100% fun', '100%', '100%'],
  ])('in %j, the query %j highlights %j', (text, query, expected) => {
    expect(getHighlightedText(text, query)).toBe(expected);
  });

  test('does not match inside a word', () => {
    expect(findMatchRange('Paris', 'ris')).toBeNull();
  });

  test('does not match a blank query', () => {
    expect(findMatchRange('Paris', '  ')).toBeNull();
  });
});

describe('properties', () => {
  const options = {seed: 1, numRuns: 2000};
  const textArbitrary = fc.oneof(
    fc.string({unit: fc.constantFrom(...'aAsSßÆéłİı\u0301 -.’%東が울🎌')}),
    fc.string({unit: 'binary'}),
    fc.string(),
  );

  test('folding a folded text changes nothing', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
      options,
    );
  });

  test('the first search key is the folded text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(getSearchKeys(text)[0] ?? '').toBe(foldText(text));
      }),
      options,
    );
  });

  test('every prefix of a search key highlights characters that fold to it', () => {
    fc.assert(
      fc.property(
        textArbitrary,
        fc.nat(),
        fc.nat(),
        (text, keyIndex, length) => {
          const keys = getSearchKeys(text);
          fc.pre(keys.length > 0);
          const characters = [...keys[keyIndex % keys.length]];
          const query = characters
            .slice(0, 1 + (length % characters.length))
            .join('');

          expect(foldText(getHighlightedText(text, query))).toContain(
            query.trim(),
          );
        },
      ),
      options,
    );
  });

  test('a text is highlighted exactly when one of its search keys matches', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (text, longQuery) => {
        const query = [...longQuery].slice(0, 2).join('');
        const hasMatchingKey = getQueryVariants(query).some(variant =>
          getSearchKeys(text).some(key => key.startsWith(variant)),
        );

        expect(findMatchRange(text, query) !== null).toBe(hasMatchingKey);
      }),
      options,
    );
  });
});
