import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { CommandError } from '../commandError';
import { findHeaderRowIndex, getColumnIndexes } from './header';

/** Returns the rows of the workbook's only sheet with a catalog header, or null when no sheet has one. */
export async function readCatalogSheet(workbookBytes: Buffer): Promise<string[][] | null> {
  const sheets = await readExcelFile(workbookBytes).catch((error: Error) => {
    throw new CommandError(`Cannot read the file as XLSX: ${error.message}`);
  });
  const catalogSheets = sheets
    .map(({ sheet, data }) => ({ name: sheet, values: data, rows: data.map((cells) => cells.map(formatCell)) }))
    .filter(({ rows }) => findHeaderRowIndex(rows) !== -1);
  if (catalogSheets.length > 1) {
    const sheetNames = catalogSheets.map(({ name }) => JSON.stringify(name)).join(' and ');
    throw new CommandError(`Sheets ${sheetNames} each have a catalog header. Put all the products in one sheet.`);
  }
  if (!catalogSheets[0]) return null;

  const { rows, values } = catalogSheets[0];
  if (hasZeroPaddingFormat(workbookBytes)) assertCodesAreText(rows, values);
  return rows;
}

/** read-excel-file applies no number format, so a cell that Excel shows as 007 would be read as 7. */
function hasZeroPaddingFormat(workbookBytes: Buffer): boolean {
  const styleFiles = unzipSync(workbookBytes, { filter: ({ name }) => name === 'xl/styles.xml' });
  return Object.values(styleFiles).some((bytes) => strFromU8(bytes).includes('formatCode="00'));
}

function assertCodesAreText(rows: readonly string[][], values: readonly unknown[][]): void {
  const codeColumnIndex = getColumnIndexes(rows[findHeaderRowIndex(rows)] ?? []).get('code');
  if (codeColumnIndex === undefined) return;
  const rowIndex = values.findIndex((cells) => typeof cells[codeColumnIndex] === 'number');
  if (rowIndex !== -1) {
    throw new CommandError(
      `Row ${rowIndex + 1}: the code is a number, and the leading zeros that its format may add cannot be read. ` +
        'Save the sheet as "CSV UTF-8", which keeps them.',
    );
  }
}

/** A fraction is rounded to two places, as Excel shows a calculated price. */
function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON() ?? '';
  if (typeof value === 'number' && !Number.isInteger(value)) {
    // Excel keeps 15 significant digits, so it rounds 1.005 up where `toFixed` alone rounds it down.
    return (Math.round(Number((value * 100).toPrecision(15))) / 100).toFixed(2);
  }
  return String(value ?? '');
}
