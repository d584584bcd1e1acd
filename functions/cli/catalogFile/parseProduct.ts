import { createHash } from 'node:crypto';
import { MAX_PRODUCT_CODE_LENGTH } from '@freguesia/domain/limits';
import { parseMoney, type MoneyErrorCode } from '@freguesia/domain/money';
import type { ParseResult } from '@freguesia/domain/parseResult';
import { collapseWhitespace, normalizeSearchText, slugifyText } from '@freguesia/domain/text';
import { importedProductSchema, type ImportedProduct } from '../../src/catalog/importCatalogApi';
import type { ProductField } from './header';

/** One row's text, as `normalizeCell` returns it. A field is undefined when the file has no such column. */
export type ProductCells = Partial<Record<ProductField, string>>;

type PriceErrorCode = MoneyErrorCode | 'zero';

const PRICE_ERROR_CAUSES: Record<PriceErrorCode, string> = {
  empty: 'is empty',
  zero: 'is zero',
  negative: 'is negative',
  ambiguous: 'is ambiguous: write it with two decimals, as in 1.234,00',
  invalid: 'is not an amount',
  tooLarge: 'is too large',
};

const DERIVED_CODE_HASH_LENGTH = 10;
const NO_VALUE_PATTERN = /^([-–—]*|0|#?n\/?[ad]|null|sem (foto|imagem))$/i;
/** Scientific notation, a date or a formula error. */
const CONVERTED_CODE_PATTERN = /^\d([.,]\d+)?E\+\d+$|^\d{4}-\d\d-\d\dT|^#(N\/[AD]|.+[!?])$/i;

/** Removes surplus whitespace, invisible characters, and the guards that keep a number as text: ="007" and '007. */
export function normalizeCell(cell: string): string {
  const text = collapseWhitespace(cell.normalize('NFC').replace(/(?!\u200d)\p{Cf}/gu, ''));
  return text.replace(/^="(.*)"$/, '$1').replace(/^'(\d+)$/, '$1');
}

/** Returns the row's product code, or null when the row does not tell which product it is. */
export function parseCode({ code, name }: ProductCells): string | null {
  if (code === undefined) return name ? deriveCode(name) : null;
  return importedProductSchema.shape.code.safeParse(code).success && !CONVERTED_CODE_PATTERN.test(code) ? code : null;
}

export function parseProduct(cells: ProductCells): { product: ImportedProduct } | { cause: string } {
  if (!cells.name) return { cause: 'name is empty' };
  const price = parsePrice(cells.listPriceCents ?? '');
  if ('errorCode' in price) return { cause: `price "${cells.listPriceCents}" ${PRICE_ERROR_CAUSES[price.errorCode]}` };
  if (cells.code === '') return { cause: 'code is empty' };
  const code = parseCode(cells);
  if (code === null) {
    const expectedFormat = `at most ${MAX_PRODUCT_CODE_LENGTH} characters, in a column formatted as text`;
    return { cause: `code "${cells.code}" must be ${expectedFormat}` };
  }

  const result = importedProductSchema.safeParse({
    code,
    name: cells.name,
    listPriceCents: price.value,
    ...(cells.photoUrl !== undefined && { photoUrl: parseOptionalText(cells.photoUrl) }),
    ...(cells.category !== undefined && { category: parseOptionalText(cells.category) }),
    ...(cells.repurchaseDays !== undefined && { repurchaseDays: parseDayCount(cells.repurchaseDays) }),
  });
  if (result.success) return { product: result.data };
  const causes = result.error.issues.map(({ path, message }) => {
    const field = path[0] as ProductField;
    return `${field} "${cells[field]}": ${message}`;
  });
  return { cause: causes.join('; ') };
}

/** Ignores letter case and accents. The hash separates names that have the same slug. */
function deriveCode(name: string): string {
  const hash = createHash('sha256').update(normalizeSearchText(name)).digest('hex').slice(0, DERIVED_CODE_HASH_LENGTH);
  const slug = slugifyText(name).slice(0, MAX_PRODUCT_CODE_LENGTH - DERIVED_CODE_HASH_LENGTH - 1);
  return slugifyText(`${slug}-${hash}`);
}

function parsePrice(text: string): ParseResult<number, PriceErrorCode> {
  // On a phone "1.234" is a thousands group. In a file it can also be a program's three decimals.
  if (/^\d+\.\d{3}$/.test(text)) return { errorCode: 'ambiguous' };
  const price = parseMoney(text);
  return 'value' in price && price.value === 0 ? { errorCode: 'zero' } : price;
}

function parseOptionalText(text: string): string | null {
  return NO_VALUE_PATTERN.test(text) ? null : text;
}

/** Reads "30", "30,0" and "30 dias". Any other text is NaN, which the schema rejects. */
function parseDayCount(text: string): number | null {
  return NO_VALUE_PATTERN.test(text) ? null : Number(/^(\d+)(?:[.,]00?)? ?(?:dias?|days?|d)?$/i.exec(text)?.[1]);
}
