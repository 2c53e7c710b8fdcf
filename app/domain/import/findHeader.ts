import {readRecords, type CsvRecord} from './readRecords';
import {parseColumnRole, type ColumnRole} from './vocabulary';

export type TableType = 'marks' | 'trips';

export interface Header extends CsvRecord {
  delimiter: string;
  type: TableType;
  roles: (ColumnRole | undefined)[];
}

export const PLACE_ROLES: ColumnRole[] = ['country', 'region', 'city', 'place'];
export const HEADER_SEARCH_ROW_COUNT = 20;

const HEADER_SEARCH_LENGTH = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];

/** "Departure" starts a trip before "Return" and ends it after "Arrival", so a second start is the end. */
function parseRoles(cells: readonly string[]): Header['roles'] {
  const roles = cells.map(parseColumnRole);
  return roles.map((role, index) =>
    role === 'start' && index > roles.indexOf('start') && !roles.includes('end')
      ? 'end'
      : role,
  );
}

function getTableType(roles: Header['roles']): TableType | null {
  const hasRole = (role: ColumnRole): boolean => roles.includes(role);
  const hasDate = hasRole('start') || hasRole('year');
  if (hasDate && (hasRole('trip') || hasRole('end'))) {
    return 'trips';
  }
  return PLACE_ROLES.some(hasRole) || hasRole('name') || hasRole('refId')
    ? 'marks'
    : null;
}

function countRoles(roles: Header['roles']): number {
  return roles.filter(Boolean).length;
}

function hasSeveralCells({cells}: CsvRecord): boolean {
  return cells.filter(cell => cell.trim() !== '').length > 1;
}

/**
 * Returns whether `record` is the first row of a grid. One known column name is not
 * enough for a header: in a list, "Nome, AK" starts with the Italian for "name".
 */
function startsGrid(record: CsvRecord, records: readonly CsvRecord[]): boolean {
  const laterRecords = records.filter(({line}) => line > record.line);
  return (
    record === records.find(hasSeveralCells) &&
    laterRecords.length > 0 &&
    laterRecords.every(({cells}) => cells.length === record.cells.length)
  );
}

/**
 * Returns the record with the most known column names, under any delimiter.
 * Papa Parse's own guess is not used, since a title above the header misleads it.
 */
export function findHeader(text: string): Header | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const headers = DELIMITERS.flatMap(delimiter => {
    const {records} = readRecords(sample, delimiter, HEADER_SEARCH_ROW_COUNT);
    return records.flatMap(record => {
      const roles = parseRoles(record.cells);
      const type = getTableType(roles);
      const isHeader = countRoles(roles) > 1 || startsGrid(record, records);
      return type && isHeader ? [{...record, delimiter, type, roles}] : [];
    });
  });
  return headers.sort(
    (first, second) => countRoles(second.roles) - countRoles(first.roles),
  )[0];
}
