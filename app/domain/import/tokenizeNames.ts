import type {NameToken} from './importSource';
import {assertNameCount} from './limits';
import {parseYear} from './parseDate';
import {parseStatus} from './vocabulary';

/** Longer than any place's name. Longer text is cut, and then reported as unmatched. */
export const MAX_NAME_LENGTH = 200;
const REGIONAL_INDICATOR_A = 0x1f1e6;
const FLAG_PATTERN = /([\u{1f1e6}-\u{1f1ff}]{2})/u;
const SEPARATOR_PATTERN = /[,;:\t|()[\]、،؛•·→]|\s[-–—]\s|->/;
/** Bullets, arrows, dingbats, emoji, quotation marks and Markdown emphasis. */
const DECORATION_PATTERN =
  /["“”„«»*_#`!?>。]|[\u2022-\u2027]|[\u2190-\u2bff]|[\u{1f000}-\u{1faff}]|[\u{e0020}-\u{e007f}]|\ufe0f|\u200d/gu;
const LIST_NUMBER_PATTERN = /^[-–—+.\s]*(\d{1,3}([.\s]+|$))?/;
/** Most cells are one name without punctuation, which needs no splitting. */
const PLAIN_NAME_PATTERN = /^[a-z\u00c0-\u024f ]+$/i;
const TRAILING_DATE_PATTERN = /(^|\s)(\d[\d\s./–-]{3,24})$/;

function getFlagIso2(flag: string): string {
  const letters = Array.from(flag, indicator =>
    String.fromCharCode(
      65 + (indicator.codePointAt(0) ?? 0) - REGIONAL_INDICATOR_A,
    ),
  );
  return letters.join('');
}

function createToken(fragment: string): NameToken {
  if (fragment.trim().length >= MAX_NAME_LENGTH) {
    return {text: fragment.trim().slice(0, MAX_NAME_LENGTH)};
  }
  const plainText = fragment.replace(DECORATION_PATTERN, ' ').trim();
  const dateText = TRAILING_DATE_PATTERN.exec(plainText)?.[2] ?? '';
  const year = dateText === '' ? null : parseYear(dateText);
  const text = (
    year === null ? plainText : plainText.slice(0, -dateText.length)
  )
    .replace(LIST_NUMBER_PATTERN, '')
    .trim();
  const status = parseStatus(text);
  return {
    text: status === undefined ? text : '',
    status,
    year: year ?? undefined,
  };
}

/** A flag annotates the adjacent name. Without one it stands for its country. */
function tokenizeFragment(fragment: string): NameToken[] {
  // Odd indexes hold the flags.
  const parts = fragment.split(FLAG_PATTERN);
  const flagIso2s = parts.filter((_, index) => index % 2).map(getFlagIso2);
  const tokens = parts
    .filter((part, index) => index % 2 === 0 && part !== '')
    .map(part => createToken(part));
  const namedTokens = tokens.filter(token => token.text !== '');
  if (namedTokens.length === flagIso2s.length) {
    namedTokens.forEach((token, index) => {
      token.flagIso2 = flagIso2s[index];
    });
    return tokens;
  }
  return [...flagIso2s.map(text => ({text})), ...tokens];
}

/**
 * Splits `text` at punctuation into names. A status word or a year annotates the
 * name before it. If there is none, it is returned as a first token with empty `text`.
 */
export function tokenizeText(text: string): NameToken[] {
  const tokens: NameToken[] = [];
  const fragments = text.normalize('NFKC').split(SEPARATOR_PATTERN);
  for (const token of fragments.flatMap(tokenizeFragment)) {
    const previousToken = tokens[tokens.length - 1];
    if (token.text === '' && previousToken !== undefined) {
      previousToken.status ??= token.status;
      previousToken.year ??= token.year;
    } else if (token.text !== '' || token.status || token.year) {
      tokens.push(token);
    }
  }
  return tokens;
}

/** Returns the names in a table cell, where a line break also separates them. */
export function tokenizeCell(cell: string): NameToken[] {
  if (cell === '') {
    return [];
  }
  if (cell.length <= MAX_NAME_LENGTH && PLAIN_NAME_PATTERN.test(cell)) {
    return [{text: cell}];
  }

  assertNameCount(cell);
  const tokens = tokenizeText(cell.replace(/\n/g, ';'));
  const namedTokens = tokens.filter(token => token.text !== '');
  // A cell with no recognizable name stays whole, so that it is reported as unmatched.
  return namedTokens.length > 0
    ? namedTokens
    : [{text: cell.slice(0, MAX_NAME_LENGTH)}];
}
