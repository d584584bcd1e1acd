import { slugifyText } from '@freguesia/domain/text';
import type { ImportedProduct } from '../../src/catalog/importCatalogApi';
import { CommandError } from '../commandError';

export type ProductField = keyof ImportedProduct;

export const MAX_HEADER_ROW_NUMBER = 50;

/** Normalized column titles, most specific first: "preço de venda" is read in preference to "preço". */
const TITLE_PATTERNS: readonly [ProductField, ...RegExp[]][] = [
  ['code', /^(codigo|cod|code)$/, /^(codigo|cod)?sku$/, /^(codigo|cod)?(referencia|ref|venda|revista|interno)$/],
  ['name', /^(nome|name|titulo|title)$/, /^(produto|product)s?$/, /^(descricao|description)$/],
  [
    'listPriceCents',
    /^(preco|valor)(revista|catalogo|tabela|lista)$|^listprice$/,
    /^(preco|valor|vlr)(venda|sugerido|consumidor)$|^(sale|retail|selling)price$/,
    /^(preco|valor|vlr)(unitario|unit)?$|^(unit)?price$/,
  ],
  [
    'photoUrl',
    /^(url|link)(foto|imagem)$|^(foto|imagem|photo|image|img)(url|link)$/,
    /^(foto|imagem|photo|image|img)$/,
  ],
  ['category', /^(categoria|category)$/],
  ['repurchaseDays', /^(dias)?recompra(dias)?$|^repurchase(days)?$/],
];

const FILLER_WORD_PATTERN = /^(d[aeo]|para|em|produto|product|prod|item|r|brl|reais)$/;

/** Returns the index of the first row that has a name title and a price title, or -1. */
export function findHeaderRowIndex(rows: readonly string[][]): number {
  return rows.slice(0, MAX_HEADER_ROW_NUMBER).findIndex((cells) => {
    const columns = matchColumns(cells);
    return columns.has('name') && columns.has('listPriceCents');
  });
}

/** Returns the column index of each field in `titles`. Throws when two titles fit a field equally well. */
export function getColumnIndexes(titles: readonly string[]): Map<ProductField, number> {
  const columnIndexes = new Map<ProductField, number>();
  for (const [field, indexes] of matchColumns(titles)) {
    if (indexes.length > 1) {
      const quotedTitles = indexes.map((index) => JSON.stringify(titles[index])).join(' and ');
      throw new CommandError(`Columns ${quotedTitles} could each be ${field}. Rename or delete all but one.`);
    }
    for (const index of indexes) columnIndexes.set(field, index);
  }
  return columnIndexes;
}

/** Returns, for each field, the indexes of the titles that match its most specific pattern. */
function matchColumns(titles: readonly string[]): Map<ProductField, number[]> {
  const normalizedTitles = titles.map(normalizeTitle);
  const columns = new Map<ProductField, number[]>();
  for (const [field, ...patterns] of TITLE_PATTERNS) {
    const indexes = patterns
      .map((pattern) => normalizedTitles.flatMap((title, index) => (pattern.test(title) ? index : [])))
      .find((matchingIndexes) => matchingIndexes.length > 0);
    if (indexes) columns.set(field, indexes);
  }
  return columns;
}

/** "Preço de Venda (R$)", "preco_venda" and "precoVenda" all become "precovenda". */
function normalizeTitle(title: string): string {
  const words = slugifyText(title.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).split('-');
  const significantWords = words.filter((word) => !FILLER_WORD_PATTERN.test(word));
  return (significantWords.length > 0 ? significantWords : words).join('');
}
