/**
 * A cell that a spreadsheet would evaluate. Leading apostrophes match too, so
 * that a cell which already starts with `'=` gains one and survives the round trip.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that the export puts before a cell that matches `FORMULA_PATTERN`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}
