import { readFile, stat } from 'node:fs/promises';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { CommandError } from '../commandError';
import { findHeaderRowIndex, MAX_HEADER_ROW_NUMBER } from './header';
import { readCatalogSheet } from './readCatalogSheet';

// Polyfill for ensureString. Node 20's TextDecoder reads Windows-1252 as ISO-8859-1, which loses "–", "’" and "™".
Object.assign(globalThis, { TextDecoder });

export const MAX_FILE_BYTES = 5_000_000;

const CSV_DELIMITERS = [';', '\t', ',', '|'];

export interface Table {
  /** Empty rows are kept, so that an index plus one is the row number that a spreadsheet shows. */
  rows: string[][];
  /** Null for a workbook. */
  delimiter: string | null;
}

/** Reads the XLSX or CSV file at `filePath`, which must have a header row. */
export async function readTable(filePath: string): Promise<Table> {
  const { size } = await stat(filePath).catch(throwReadError);
  if (size > MAX_FILE_BYTES) {
    throw new CommandError(`The file must be at most ${MAX_FILE_BYTES} bytes, received ${size}.`);
  }
  const bytes = await readFile(filePath).catch(throwReadError);
  const table = /\.xlsx$/i.test(filePath) ? await parseWorkbook(bytes) : parseCsv(ensureString(bytes));
  if (!table) {
    throw new CommandError(
      `No header found in the first ${MAX_HEADER_ROW_NUMBER} rows. The file must be CSV or XLSX, with a name column ` +
        '("nome" or "produto") and a price column ("preço" or "valor"). If it has them, check that their titles are ' +
        'not garbled and save it as "CSV UTF-8" or XLSX.',
    );
  }
  return table;
}

function throwReadError(error: Error): never {
  throw new CommandError(`Cannot read the file: ${error.message}`);
}

function parseCsv(text: string): Table | null {
  // Papa Parse accepts one kind of line ending per file.
  const csvText = text.replace(/\r*\n|\r/g, '\n');
  // The delimiter is the one that yields a header. Papa Parse's own guess is misled by titles and decimal commas.
  const delimiter = CSV_DELIMITERS.find((candidate) => {
    const { data } = Papa.parse<string[]>(csvText, { delimiter: candidate, preview: MAX_HEADER_ROW_NUMBER });
    return findHeaderRowIndex(data) !== -1;
  });
  if (!delimiter) return null;

  const { data: rows, errors } = Papa.parse<string[]>(csvText, { delimiter });
  const [error] = errors;
  if (error) {
    throw new CommandError(`Row ${(error.row ?? 0) + 1}: ${error.message}. Close or remove the double quote.`);
  }
  return { rows, delimiter };
}

async function parseWorkbook(bytes: Buffer): Promise<Table | null> {
  const rows = await readCatalogSheet(bytes);
  return rows && { rows, delimiter: null };
}
