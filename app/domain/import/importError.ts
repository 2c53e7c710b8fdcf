export type ImportErrorCode =
  | 'empty'
  | 'textTooLarge'
  | 'tooManyRows'
  | 'notUtf8'
  | 'malformedQuotes'
  | 'unsupportedJson'
  | 'spreadsheetFile'
  | 'farflungArchive'
  | 'unsupportedArchive'
  | 'corruptArchive'
  | 'archiveTooLarge';

/** The input as a whole is rejected. A fault in one row is an `ImportIssue` instead. */
export class ImportError extends Error {
  override name = 'ImportError';
  readonly code: ImportErrorCode;
  readonly line: number | null;

  constructor(
    code: ImportErrorCode,
    message: string,
    line: number | null = null,
  ) {
    super(message);
    this.code = code;
    this.line = line;
  }
}
