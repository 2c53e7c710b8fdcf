import type {MarkStatus} from '../userData';
import type {ImportSource, MarkEntry, NameToken} from './importSource';
import {assertNameCount, assertRowCount} from './limits';
import {tokenizeText} from './tokenizeNames';
import {parseColumnRole} from './vocabulary';

const CHECKED_BOX_PATTERN = /\[x\]/i;
const UNCHECKED_BOX_PATTERN = /\[ ?\]|☐/;
const HEADING_ROLES = ['country', 'region', 'city', 'place'];

/** Returns whether `token` is a heading such as "Countries" or "Cities visited". */
function isKindHeading(token: NameToken): boolean {
  return HEADING_ROLES.includes(parseColumnRole(token.text) ?? '');
}

/** Semicolons outrank commas: in "Denver, CO; Atlanta; Georgia", Georgia does not qualify Atlanta. */
function splitLine(line: string): string[] {
  return line.includes(',') ? line.split(';') : [line];
}

/**
 * Parses free text. A status or a year at the start of a line applies to that line.
 * On a line of its own it is a heading: a status lasts until the next one, and a
 * year until the next heading or blank line.
 */
export function parseList(text: string): ImportSource {
  const lines = text.split('\n');
  // Counted before the slower tokenizing, so that oversized input is rejected early.
  assertRowCount(lines.filter(line => line.trim() !== '').length);
  assertNameCount(text);

  const marks: MarkEntry[] = [];
  let headingStatus: MarkStatus | null = null;
  let headingYear: number | null = null;

  lines.forEach((line, lineIndex) => {
    if (line.trim() === '') {
      headingYear = null;
      return;
    }
    const segments = splitLine(line.replace(CHECKED_BOX_PATTERN, '')).map(
      tokenizeText,
    );
    const firstToken: NameToken | undefined = segments[0][0];
    const hasPrefix =
      firstToken !== undefined &&
      (firstToken.text === '' || isKindHeading(firstToken));
    const prefix = hasPrefix ? segments[0].shift() : undefined;
    const nameSegments = segments
      .map(tokens => tokens.filter(token => token.text !== ''))
      .filter(tokens => tokens.length > 0);

    if (nameSegments.length === 0) {
      headingStatus = prefix?.status ?? headingStatus;
      headingYear = prefix?.year ?? null;
    }
    const status = UNCHECKED_BOX_PATTERN.test(line)
      ? 'want'
      : (prefix?.status ?? headingStatus);
    for (const tokens of nameSegments) {
      marks.push({
        line: lineIndex + 1,
        query: {type: 'names', tokens},
        status,
        year: prefix?.year ?? headingYear,
      });
    }
  });
  return {marks, trips: [], issues: []};
}
