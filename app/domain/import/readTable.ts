import {
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  PLACE_ROLES,
  type Header,
  type TableType,
} from './findHeader';
import {unescapeFormula} from './formulaEscape';
import {ImportError} from './importError';
import type {ImportIssue} from './importSource';
import {assertRowCount, MAX_ROW_COUNT} from './limits';
import {readRecords, type CsvRecord} from './readRecords';
import {parseStatus, type ColumnRole} from './vocabulary';

export interface TableRow {
  /** The one-based line on which the row starts. */
  line: number;
  /** Every cell of the row as it was read. */
  rawCells: readonly string[];
  /** Trimmed. A blank cell is absent. */
  cells: Partial<Record<ColumnRole, string>>;
}

export interface Table {
  type: TableType;
  roles: ReadonlySet<ColumnRole>;
  rows: TableRow[];
  issues: ImportIssue[];
}

const ROLES_BY_TYPE: Record<TableType, ColumnRole[]> = {
  marks: [
    ...PLACE_ROLES,
    'kind',
    'refId',
    'status',
    'year',
    'been',
    'lived',
    'want',
  ],
  trips: [
    ...PLACE_ROLES,
    'kind',
    'refId',
    'tripId',
    'trip',
    'start',
    'end',
    'note',
  ],
};
/** What a column of another role means in each type of table. */
const ROLE_ALIASES: Record<
  TableType,
  Partial<Record<ColumnRole, ColumnRole>>
> = {
  marks: {name: 'place', start: 'year'},
  trips: {name: 'trip', year: 'start'},
};

/** Returns the non-blank `cells` as one line, for display. */
export function joinCells(cells: readonly string[]): string {
  return cells
    .map(cell => cell.trim())
    .filter(cell => cell !== '')
    .join(', ');
}

/** Gives each role to its first column, and no role to a column that `type` does not use. */
function assignRoles(
  header: Header,
  records: readonly CsvRecord[],
): Header['roles'] {
  const {type} = header;
  const roles = header.roles.map((role, index) => {
    // "State", "Estado" and "État" mean a region or a status: the first value decides.
    const firstValue = records.find(({cells}) => cells[index]?.trim())?.cells[
      index
    ];
    if (role === 'region' && parseStatus(firstValue ?? '')) {
      return 'status';
    }
    const alias = role && ROLE_ALIASES[type][role];
    return alias && !header.roles.includes(alias) ? alias : role;
  });
  return roles.map((role, index) =>
    role && ROLES_BY_TYPE[type].includes(role) && roles.indexOf(role) === index
      ? role
      : undefined,
  );
}

function createRow({line, cells}: CsvRecord, roles: Header['roles']): TableRow {
  const row: TableRow = {line, rawCells: cells, cells: {}};
  roles.forEach((role, index) => {
    const cell = unescapeFormula(cells[index]?.trim() ?? '');
    if (role !== undefined && cell !== '') {
      row.cells[role] = cell;
    }
  });
  return row;
}

/** Returns null if `text` has no header row. Line breaks in `text` must be `\n`. */
export function readTable(text: string): Table | null {
  const header = findHeader(text);
  if (header === undefined) {
    return null;
  }

  // In a hand-typed file, a space after the delimiter would hide an opening quote from the parser.
  const {delimiter, type} = header;
  const csvText = header.cells[1].startsWith(' ')
    ? text.split(`${delimiter} "`).join(`${delimiter}"`)
    : text;
  const {records, malformedLine} = readRecords(
    csvText,
    delimiter,
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  if (malformedLine !== null) {
    throw new ImportError(
      'malformedQuotes',
      `line ${malformedLine} has unbalanced quotes`,
      malformedLine,
    );
  }
  const dataRecords = records.filter(({line}) => line > header.line);
  assertRowCount(dataRecords.length);

  const roles = assignRoles(header, dataRecords);
  const issues: ImportIssue[] = records
    .filter(({line}) => line < header.line)
    .map(({line, cells}) => ({
      line,
      text: joinCells(cells),
      reason: 'aboveHeader',
    }));
  const ignoredNames = joinCells(
    header.cells.filter((_, index) => !roles[index]),
  );
  if (ignoredNames !== '') {
    issues.push({
      line: header.line,
      text: ignoredNames,
      reason: 'ignoredColumn',
    });
  }

  const rows: TableRow[] = [];
  for (const record of dataRecords) {
    // Cells past the header come from an unquoted delimiter, which shifts the columns.
    if (record.cells.slice(roles.length).every(cell => cell.trim() === '')) {
      rows.push(createRow(record, roles));
    } else {
      issues.push({
        line: record.line,
        text: joinCells(record.cells),
        reason: 'extraCells',
      });
    }
  }
  return {
    type,
    roles: new Set(roles.filter(role => role !== undefined)),
    rows,
    issues,
  };
}
