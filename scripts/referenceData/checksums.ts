import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {BOOK_FONT_FILES} from './bookFonts';
import {listFiles, PROJECT_DIRECTORY} from './files';

/** The lock file pins the source packages. The rest is the fonts and the code that the build runs. */
const INPUT_FILES = [
  'package-lock.json',
  ...Object.values(BOOK_FONT_FILES),
  'app/domain/cityIndex.ts',
  'app/domain/geometry/bounds.ts',
  'app/domain/geometry/outline.ts',
  'app/domain/geometry/projection.ts',
  'app/domain/geometry/ring.ts',
  'app/domain/geometry/ringEncoding.ts',
  'app/domain/locales.ts',
  'app/domain/places.ts',
  'app/domain/textSearch.ts',
];
const INPUT_DIRECTORIES = ['scripts/referenceData'];

/** Returns the SHA-256 of the concatenated `contents` in hexadecimal. */
export function computeChecksum(
  contents: readonly (string | Buffer)[],
): string {
  const hash = createHash('sha256');
  contents.forEach(content => hash.update(content));
  return hash.digest('hex');
}

export function computeInputChecksum(): string {
  const inputPaths = [
    ...INPUT_FILES.map(file => path.join(PROJECT_DIRECTORY, file)),
    ...INPUT_DIRECTORIES.flatMap(directory =>
      listFiles(path.join(PROJECT_DIRECTORY, directory)),
    ),
  ].filter(inputPath => !inputPath.endsWith('.test.ts'));
  return computeChecksum(inputPaths.map(inputPath => readFileSync(inputPath)));
}
