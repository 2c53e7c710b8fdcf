import Papa from 'papaparse';

export interface CsvRecord {
  line: number;
  cells: string[];
}

/** Also matches a Markdown code fence and the rule under a Markdown table's header. */
const BLANK_ROW_PATTERN = /^[\s`:=-]*$/;

/** Returns the non-blank records, at most `maxCount`, and the first line with unbalanced quotes. */
export function readRecords(
  text: string,
  delimiter: string,
  maxCount: number,
): {records: CsvRecord[]; malformedLine: number | null} {
  const records: CsvRecord[] = [];
  let malformedLine: number | null = null;
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({data: cells, errors}, parser) => {
      const joinedCells = cells.join('');
      if (errors.length > 0) {
        malformedLine ??= line;
      }
      if (!BLANK_ROW_PATTERN.test(joinedCells)) {
        records.push({line, cells});
      }
      line += joinedCells.split('\n').length;
      if (records.length === maxCount) {
        parser.abort();
      }
    },
  });
  return {records, malformedLine};
}
