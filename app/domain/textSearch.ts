/** UTF-16 indexes into the original text. `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

interface FoldedText {
  value: string;
  /** The indexes in `value` at which a word starts. */
  wordIndexes: number[];
  /** For each UTF-16 unit of `value`, the original characters that produced it. */
  sourceRanges: MatchRange[];
}

/** Lowercase letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string | undefined> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ǝ: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
};

const INTERCHANGEABLE_WORDS = [
  ['st', 'saint', 'sankt'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
];

const APOSTROPHE_PATTERN = /['`´‘’ʹʻʼʾʿ]/;
const SEPARATOR_PATTERN = /[\s\-‐-―.,:;/()[\]"“”„«»「」·・、。،]/;
/** Accents, Arabic vowel signs and tatweel, and zero-width formatting characters. */
const IGNORED_PATTERN =
  /[\u0300-\u036f]|[\u064b-\u065f]|\u0640|[\u200b-\u200f]|\ufe0f/;

const foldedCharacters = new Map<string, string>();

function foldDecomposedCharacter(character: string): string {
  if (IGNORED_PATTERN.test(character) || APOSTROPHE_PATTERN.test(character)) {
    return '';
  }
  return SEPARATOR_PATTERN.test(character)
    ? ' '
    : (LETTER_REPLACEMENTS[character] ?? character);
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    // NFKD turns the apostrophe U+00B4 into a space and an accent.
    const decomposed = APOSTROPHE_PATTERN.test(character)
      ? ''
      : character.normalize('NFKD').toLowerCase();
    folded = Array.from(decomposed, foldDecomposedCharacter).join('');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** A capital letter after an apostrophe starts a word, as in L'Aquila. */
function isAfterElision(text: string, index: number): boolean {
  return (
    APOSTROPHE_PATTERN.test(text.charAt(index - 1)) &&
    text[index] !== text[index].toLowerCase()
  );
}

function foldWithSourceRanges(text: string): FoldedText {
  const wordIndexes: number[] = [];
  const sourceRanges: MatchRange[] = [];
  let value = '';
  let range: MatchRange = {start: 0, end: 0};
  let isAfterSeparator = true;
  let start = 0;

  for (const character of text) {
    const end = start + character.length;
    const folded = foldCharacter(character);
    if (folded !== '') {
      range = {start, end};
    } else if (IGNORED_PATTERN.test(character)) {
      // A combining accent is highlighted with its base letter.
      range.end = end;
    }

    for (const unit of folded.split('')) {
      if (unit === ' ') {
        isAfterSeparator = true;
        continue;
      }
      if (isAfterSeparator && value !== '') {
        value += ' ';
        sourceRanges.push(range);
      }
      if (isAfterSeparator || isAfterElision(text, start)) {
        wordIndexes.push(value.length);
      }
      value += unit;
      sourceRanges.push(range);
      isAfterSeparator = false;
    }
    start = end;
  }
  return {value, wordIndexes, sourceRanges};
}

/** Returns `text` in lowercase without accents or apostrophes, with one space between words. */
export function foldText(text: string): string {
  const foldedText = /^[a-z0-9 ]*$/i.test(text)
    ? text.toLowerCase()
    : Array.from(text, foldCharacter).join('');
  return foldedText.replace(/ +/g, ' ').trim();
}

/** Returns the folded `text` from each word onward. The first key is the whole text. */
export function getSearchKeys(text: string): string[] {
  const {value, wordIndexes} = foldWithSourceRanges(text);
  return wordIndexes.map(index => value.slice(index));
}

/**
 * Returns the folded `query`, then its other spellings: "st etienne" also gives
 * "saint etienne". The last word may be incomplete, so it is never replaced.
 * A query that folds to the empty string has no variants.
 */
export function getQueryVariants(query: string): string[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return [];
  }
  const words = foldedQuery.split(' ');
  const variants = new Set([foldedQuery]);
  for (const group of INTERCHANGEABLE_WORDS) {
    const index = words.slice(0, -1).findIndex(word => group.includes(word));
    if (index !== -1) {
      const wordsBefore = words.slice(0, index);
      const wordsAfter = words.slice(index + 1);
      for (const word of group) {
        variants.add([...wordsBefore, word, ...wordsAfter].join(' '));
      }
    }
  }
  return [...variants];
}

/** Returns the characters of `text` that `query` matches from the start of a word, or null. */
export function findMatchRange(text: string, query: string): MatchRange | null {
  const {value, wordIndexes, sourceRanges} = foldWithSourceRanges(text);
  for (const variant of getQueryVariants(query)) {
    const matchIndex = wordIndexes.find(index =>
      value.startsWith(variant, index),
    );
    if (matchIndex !== undefined) {
      return {
        start: sourceRanges[matchIndex].start,
        end: sourceRanges[matchIndex + variant.length - 1].end,
      };
    }
  }
  return null;
}
