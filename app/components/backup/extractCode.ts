import {CODE_LENGTH} from '../../../contracts/backupApi';

/** The code point of zero in each script that a number pad types: ASCII, Arabic, Persian, Devanagari, full-width. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

/** Returns the first six digits of typed or pasted `text`, as ASCII. */
export function extractCode(text: string): string {
  return Array.from(text)
    .flatMap(character =>
      ZERO_CODE_POINTS.map(zero => character.charCodeAt(0) - zero).filter(
        digit => digit >= 0 && digit <= 9,
      ),
    )
    .slice(0, CODE_LENGTH)
    .join('');
}
