import type {MarkStatus} from '../userData';
import type {ImportSource, MarkEntry} from './importSource';
import {parseYear} from './parseDate';
import {joinCells, type Table, type TableRow} from './readTable';
import {createRowQuery} from './rowQuery';
import {parseCheckbox, parseStatus} from './vocabulary';

type RowStatus = Pick<MarkEntry, 'status' | 'unknownStatusLabel' | 'year'>;

/** The columns that can give a status, in order of precedence. */
const STATUS_ROLES = ['status', 'lived', 'been', 'want'] as const;

/** Reads a status word, a tick or a date. The last two mean `checkedStatus`. */
function parseStatusCell(cell: string, checkedStatus: MarkStatus): RowStatus {
  const status = parseStatus(cell);
  if (status !== undefined) {
    return {status, year: null};
  }
  const year = parseYear(cell);
  return year !== null || parseCheckbox(cell) === 'checked'
    ? {status: checkedStatus, year}
    : {status: null, unknownStatusLabel: cell, year};
}

/** Returns null for a row that says "no", or has no tick in a table with checkbox columns. */
function readRowStatus({cells}: TableRow, table: Table): RowStatus | null {
  for (const role of STATUS_ROLES) {
    const cell = cells[role];
    if (cell !== undefined && parseCheckbox(cell) !== 'unchecked') {
      return parseStatusCell(cell, role === 'status' ? 'been' : role);
    }
  }
  const isUnchecked = cells.status !== undefined || table.roles.has('been');
  return isUnchecked ? null : {status: null, year: null};
}

export function parseMarkTable(table: Table): ImportSource {
  const marks: MarkEntry[] = [];
  const issues = [...table.issues];
  for (const row of table.rows) {
    const {line, rawCells, cells} = row;
    const query = createRowQuery(row);
    const rowStatus = readRowStatus(row, table);
    if (query === null || rowStatus === null) {
      issues.push({
        line,
        text: joinCells(rawCells),
        reason: query ? 'notVisited' : 'missingPlace',
      });
      continue;
    }
    const year = cells.year === undefined ? null : parseYear(cells.year);
    if (cells.year !== undefined && year === null) {
      issues.push({line, text: cells.year, reason: 'invalidYear'});
    }
    marks.push({line, query, ...rowStatus, year: year ?? rowStatus.year});
  }
  return {marks, trips: [], issues};
}
