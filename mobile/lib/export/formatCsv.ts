import { unparse } from 'papaparse';

export type CsvRow = (string | number | null)[];

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run as a formula. A negative amount is a number, and stays one. */
const FORMULA_PATTERN = /^(?!-[\d.]+,\d\d$)(\s*[=+\-@]|[\t\r])/;

/** Returns CSV as Excel expects it in Brazil, where the comma is the decimal separator. */
export function formatCsv(rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + unparse(rows, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
}
