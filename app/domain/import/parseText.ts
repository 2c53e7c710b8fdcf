import {ImportError} from './importError';
import type {DateOrder, ImportSource} from './importSource';
import {assertTextSize} from './limits';
import {BEANS_SEPARATOR_PATTERN, parseBeans} from './parseBeans';
import {parseList} from './parseList';
import {parseMarkTable} from './parseMarkTable';
import {parsePolarsteps} from './parsePolarsteps';
import {parseTripTable} from './parseTripTable';
import {readTable} from './readTable';

const JSON_START_PATTERN = /^\s*(\{|\[\s*[{"])/;

/** Decodes UTF-8 and drops a byte order mark. On Hermes, Expo installs `TextDecoder`. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (error) {
    throw new ImportError('notUtf8', `bytes are not UTF-8: ${String(error)}`);
  }
}

function parseByFormat(
  text: string,
  dateOrder: DateOrder | null,
): ImportSource {
  if (JSON_START_PATTERN.test(text)) {
    return BEANS_SEPARATOR_PATTERN.test(text)
      ? parseBeans(text)
      : parsePolarsteps(text);
  }
  const table = readTable(text);
  if (table === null) {
    return parseList(text);
  }
  return table.type === 'trips'
    ? parseTripTable(table, dateOrder)
    : parseMarkTable(table);
}

/** Parses pasted text or a file's text. The content decides the format, never a file name. */
export function parseText(
  text: string,
  dateOrder: DateOrder | null = null,
): ImportSource {
  // Text has at least as many UTF-8 bytes as UTF-16 units.
  assertTextSize(text.length);
  if (text.includes('\0')) {
    throw new ImportError('notUtf8', 'text contains U+0000');
  }
  const source = parseByFormat(text.replace(/\r\n?/g, '\n'), dateOrder);
  const {marks, trips, issues, ambiguousDate} = source;
  if (marks.length + trips.length + issues.length === 0 && !ambiguousDate) {
    throw new ImportError('empty', 'text has no entries');
  }
  return source;
}
