import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './files';

export const BOOK_FONT_FILES = {
  '500': 'assets/fonts/Manrope-Medium.ttf',
  '800': 'assets/fonts/Manrope-ExtraBold.ttf',
};

/** Returns the travel book's fonts in base64, by weight. Its WebView cannot load the app's font files. */
export function encodeBookFonts(): Record<string, string> {
  return Object.fromEntries(
    Object.entries(BOOK_FONT_FILES).map(([weight, file]) => [
      weight,
      readFileSync(path.join(PROJECT_DIRECTORY, file), 'base64'),
    ]),
  );
}
