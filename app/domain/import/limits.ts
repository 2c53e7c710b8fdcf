import {ImportError} from './importError';

export const MAX_TEXT_MEGABYTES = 10;
export const MAX_ROW_COUNT = 50_000;
export const MAX_ARCHIVE_GIGABYTES = 8;

const NAMES_PER_ROW = 3;
const MAX_TEXT_BYTES = MAX_TEXT_MEGABYTES * 1024 ** 2;
const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 1024 ** 3;

export function assertTextSize(byteCount: number): void {
  if (byteCount > MAX_TEXT_BYTES) {
    throw new ImportError(
      'textTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_TEXT_BYTES}`,
    );
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError(
      'tooManyRows',
      `rowCount ${rowCount} exceeds ${MAX_ROW_COUNT}`,
    );
  }
}

/** Limits free text, where one line may hold every name. Three names count as one row: "Portland, OR, USA". */
export function assertNameCount(text: string): void {
  const separatorPattern = /[,;\n]+/g;
  let nameCount = 0;
  while (separatorPattern.test(text)) {
    assertRowCount(Math.ceil(++nameCount / NAMES_PER_ROW));
  }
}

export function assertArchiveSize(uncompressedByteCount: number): void {
  if (uncompressedByteCount > MAX_ARCHIVE_BYTES) {
    throw new ImportError(
      'archiveTooLarge',
      `uncompressedByteCount ${uncompressedByteCount} exceeds ${MAX_ARCHIVE_BYTES}`,
    );
  }
}
