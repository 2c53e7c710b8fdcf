/**
 * The first matching pattern gives a character's approximate advance in em. The
 * fonts of the device are unknown, so a column needs spare width beside it.
 */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[\p{Mn}\p{Me}\p{Cf}\u{1F3FB}-\u{1F3FF}]/u, 0],
  [/[ iljIı.,:;'’!|·]/u, 0.25],
  [/[ftr()-]/u, 0.39],
  [/[mwMW@%…—ÆŒæœжмшщыюфЖМШЩЫЮФ]/u, 0.9],
  [/[A-Z\u00C0-\u00DE\u0400-\u042F]/u, 0.68],
  [/[\u0020-\u052F\u1E00-\u1EFF\u2000-\u2027]/u, 0.58],
  // Arabic: alef, the wide letters seen to dad, and the rest.
  [/[\u0622-\u0627]/u, 0.28],
  [/[\u0633-\u0636]/u, 0.9],
  [/[\u0590-\u06FF]/u, 0.54],
  // Devanagari: spacing vowel signs, and the rest.
  [/[\u093E-\u094C]/u, 0.28],
  [/[\u0900-\u097F\u0E00-\u0EFF]/u, 0.64],
  [/[\u2E80-\uD7FF\uFF00-\uFFEF]/u, 1],
  // Arabic ligatures of whole phrases.
  [/[\uFDF0-\uFDFD]/u, 10],
];
const DEFAULT_CHARACTER_WIDTH = 1.3;

const IDEOGRAPH = '\\u2E80-\\u9FFF\\uFF00-\\uFFEF';
const OPENING_PUNCTUATION = '「『（【《〈';
const CLOSING_PUNCTUATION = '、。，．！？：；」』）】》〉ーっゃゅょッャュョ';

/** A line may end after each match: an ideograph with its punctuation, or a word with its spaces. */
const WORD_PATTERN = new RegExp(
  `(?:[${OPENING_PUNCTUATION}]?[${IDEOGRAPH}]\\p{M}*|[^ ${IDEOGRAPH}]+)[${CLOSING_PUNCTUATION}]* *| +`,
  'gu',
);

/** A flag, or a character with its marks and joined characters. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u200D\u094D].|[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]){0,12}/gu;

const widthsByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  const width =
    widthsByCharacter.get(character) ??
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_CHARACTER_WIDTH;
  widthsByCharacter.set(character, width);
  return width;
}

/** Returns the approximate width of `text` in em. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width;
}

/** Breaks `text` into lines of about `maxWidth` em at most. A wider word is broken between graphemes. */
export function wrapText(text: string, maxWidth: number): string[] {
  const words = text.replace(/[^\S\u00A0\u3000]/g, ' ').match(WORD_PATTERN);
  const segments = (words ?? []).flatMap(word =>
    estimateTextWidth(word) > maxWidth
      ? (word.match(GRAPHEME_PATTERN) ?? [])
      : [word],
  );
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const segment of segments) {
    const width = estimateTextWidth(segment);
    if (lineWidth + width > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += width;
  }
  return lines.map(line => line.trimEnd()).filter(line => line !== '');
}
