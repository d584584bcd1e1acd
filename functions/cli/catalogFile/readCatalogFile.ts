import { isDeepStrictEqual } from 'node:util';
import { MAX_IMPORT_ROW_COUNT, type ImportedProduct } from '../../src/catalog/importCatalogApi';
import { CommandError } from '../commandError';
import { assertTextNotGarbled } from './garbledText';
import { findHeaderRowIndex, getColumnIndexes, type ProductField } from './header';
import { normalizeCell, parseCode, parseProduct, type ProductCells } from './parseProduct';
import { readTable } from './readTable';

interface RejectedRow {
  rowNumber: number;
  cause: string;
  /** Null when the row does not tell which product it is. */
  code: string | null;
}

export interface CatalogFile {
  products: ImportedProduct[];
  rejectedRows: RejectedRow[];
  ignoredColumnTitles: string[];
}

interface TableLayout {
  columnCount: number;
  columnIndexes: Map<ProductField, number>;
  delimiter: string | null;
}

interface Row {
  rowNumber: number;
  cells: string[];
}

/** Parses the catalog at `filePath`. Rejects with a `CommandError` when no row of it can be trusted. */
export async function readCatalogFile(filePath: string): Promise<CatalogFile> {
  const { rows, delimiter } = await readTable(filePath);
  const headerRowIndex = findHeaderRowIndex(rows);
  const titles = rows[headerRowIndex] ?? [];
  assertTextNotGarbled(titles, headerRowIndex + 1);
  const columnIndexes = getColumnIndexes(titles);

  const productRows = rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerRowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== '') && !isDeepStrictEqual(cells, titles));
  if (productRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new CommandError(`The file must have at most ${MAX_IMPORT_ROW_COUNT} rows, received ${productRows.length}.`);
  }

  const usedIndexes = [...columnIndexes.values()];
  return {
    ...parseRows(productRows, { columnCount: titles.length, columnIndexes, delimiter }),
    ignoredColumnTitles: titles.map(normalizeCell).filter((title, index) => title && !usedIndexes.includes(index)),
  };
}

function parseRows(rows: readonly Row[], layout: TableLayout): Pick<CatalogFile, 'products' | 'rejectedRows'> {
  const products: ImportedProduct[] = [];
  const rejectedRows: RejectedRow[] = [];
  const rowNumbersByCode = new Map<string, number>();
  for (const row of rows) {
    const result = parseRow(row, layout);
    if ('cause' in result) {
      rejectedRows.push(result);
    } else if (rowNumbersByCode.has(result.code)) {
      const cause = `code "${result.code}" repeats row ${rowNumbersByCode.get(result.code)}`;
      rejectedRows.push({ rowNumber: row.rowNumber, cause, code: result.code });
    } else {
      rowNumbersByCode.set(result.code, row.rowNumber);
      products.push(result);
    }
  }
  return { products, rejectedRows };
}

function parseRow({ rowNumber, cells }: Row, layout: TableLayout): ImportedProduct | RejectedRow {
  if (hasUnquotedComma(cells, layout)) {
    const cause = `has ${cells.length} cells for ${layout.columnCount} columns: put a value with a comma in double quotes`;
    return { rowNumber, cause, code: null };
  }

  const productCells: ProductCells = {};
  for (const [field, columnIndex] of layout.columnIndexes) {
    const cell = cells[columnIndex] ?? '';
    assertTextNotGarbled([cell], rowNumber);
    productCells[field] = normalizeCell(cell);
  }
  const result = parseProduct(productCells);
  if ('product' in result) return result.product;

  // With a cell too many or too few, another value may be in the code's column.
  const code = cells.length === layout.columnCount ? parseCode(productCells) : null;
  return { rowNumber, cause: result.cause, code };
}

/** In a comma-separated file, an unquoted 24,90 is two cells, and would import as 24,00. */
function hasUnquotedComma(cells: readonly string[], { columnCount, columnIndexes, delimiter }: TableLayout): boolean {
  if (delimiter !== ',' || cells.length <= columnCount) return false;
  const cellAfterPrice = cells[(columnIndexes.get('listPriceCents') ?? 0) + 1] ?? '';
  return /^\d/.test(cellAfterPrice) || cells.slice(columnCount).some((cell) => cell.trim() !== '');
}
