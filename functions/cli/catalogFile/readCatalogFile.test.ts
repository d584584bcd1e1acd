import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import writeExcelFile from 'write-excel-file/node';
import { MAX_IMPORT_ROW_COUNT } from '../../src/catalog/importCatalogApi';
import { readCatalogFile } from './readCatalogFile';
import { MAX_FILE_BYTES } from './readTable';

const directory = mkdtempSync(join(tmpdir(), 'catalog-'));
after(() => rmSync(directory, { recursive: true }));

function readContent(content, extension = 'csv') {
  const filePath = join(directory, `${randomUUID()}.${extension}`);
  writeFileSync(filePath, content);
  return readCatalogFile(filePath);
}

async function readWorkbook(...sheets) {
  const workbook = writeExcelFile(sheets.map((data, index) => ({ data, sheet: `Planilha${index + 1}` })));
  return readContent(await workbook.toBuffer(), 'xlsx');
}

const TITLES = ['código', 'nome', 'preço'];
const HEADER = 'código;nome;preço\n';
const ROWS = '007;Loção d’Água – 200 ml;1234,56\nB-2;Batom;24,50\n';
const CLEAN_CSV = HEADER + ROWS;
const EXPECTED_PRODUCTS = [
  { code: '007', name: 'Loção d’Água – 200 ml', listPriceCents: 123_456 },
  { code: 'B-2', name: 'Batom', listPriceCents: 2450 },
];

const EQUIVALENT_FILES = {
  'UTF-8': CLEAN_CSV,
  'UTF-8 with a BOM': `\uFEFF${CLEAN_CSV}`,
  'UTF-16LE': Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'),
  'UTF-16BE': Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le').swap16(),
  'Windows-1252': windows1252fromString(CLEAN_CSV),
  'decomposed accents': CLEAN_CSV.normalize('NFD'),
  tabs: CLEAN_CSV.replaceAll(';', '\t'),
  commas: 'código,nome,preço\n007,Loção d’Água – 200 ml,"1234,56"\nB-2,Batom, 24.50\n',
  'mixed line endings': CLEAN_CSV.replace('\n', '\r\n'),
  'a title above the header': `Catálogo, ciclo 3, 2027\n\n${CLEAN_CSV}`,
  'a sep= line': `sep=;\n${CLEAN_CSV}`,
  'empty rows': CLEAN_CSV.replaceAll('\n', '\n;;\n\n'),
  'a repeated header': CLEAN_CSV.replace('B-2', `${HEADER}B-2`),
  'extra and unnamed columns': CLEAN_CSV.replace(/^(.+)$/gm, ';$1;estoque;'),
  'English titles': `SKU;Product Name;PRICE\n${ROWS}`,
  'long Portuguese titles': `Cód. do Produto;PRODUTO;Preço de Venda (R$)\n${ROWS}`,
  'snake-case titles': `sku;nome_produto;preco_venda\n${ROWS}`,
  'a currency symbol with a no-break space': CLEAN_CSV.replace('1234,56', 'R$\u00a01.234,56'),
  'a text guard around a code': CLEAN_CSV.replace('007', '="007"'),
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`readCatalogFile returns the clean file's products for ${description}`, async () => {
    const { products, rejectedRows } = await readContent(content);

    assert.deepEqual({ products, rejectedRows }, { products: EXPECTED_PRODUCTS, rejectedRows: [] });
  });
}

test("readCatalogFile returns the clean file's products for a workbook with a cover sheet", async () => {
  const rows = [['Catálogo'], [], TITLES, ['007', 'Loção d’Água – 200 ml', 1234.56], ['B-2', 'Batom', 24.5]];

  assert.deepEqual((await readWorkbook([['Capa']], rows)).products, EXPECTED_PRODUCTS);
});

test('readCatalogFile rounds a numeric cell to cents as Excel shows it', async () => {
  const { products } = await readWorkbook([TITLES, [1, 'Amostra', 1.005]]);

  assert.equal(products[0].listPriceCents, 101);
});

test("readCatalogFile counts a workbook's empty rows in rowNumber", async () => {
  const { rejectedRows } = await readWorkbook([[], TITLES, [], ['1', 'Batom', 0]]);

  assert.equal(rejectedRows[0].rowNumber, 4);
});

test('readCatalogFile reads the optional columns', async () => {
  const { products } = await readContent(
    'sku;nome;valor;imagem;categoria;dias de recompra\n1;Batom;10;https://example.com/a?b=1;Boca;30 dias\n2;Vela;20;-;;',
  );

  assert.deepEqual(
    products.map(({ photoUrl, category, repurchaseDays }) => [photoUrl, category, repurchaseDays]),
    [
      ['https://example.com/a?b=1', 'Boca', 30],
      [null, null, null],
    ],
  );
});

test('readCatalogFile prefers the more specific price title', async () => {
  const { products } = await readContent('nome;preço de custo;preço;preço de venda\nBatom;1;2;3');

  assert.equal(products[0].listPriceCents, 300);
});

test('readCatalogFile lists the titles of ignored columns', async () => {
  assert.deepEqual((await readContent('EAN;nome;;preço\n1;Batom;;2')).ignoredColumnTitles, ['EAN']);
});

test('readCatalogFile derives the same code from a name in any case, spacing or row', async () => {
  const firstFile = await readContent('nome;preço\nLoção Maçã;10');
  const secondFile = await readContent('nome;preço\nBatom;5\n LOCAO  MAÇÃ ;12');

  assert.equal(secondFile.products[1].code, firstFile.products[0].code);
});

test('readCatalogFile derives distinct codes from long names that differ at the end', async () => {
  const prefix = 'Batom Cremoso de Longa Duração com Proteção Solar Cor';

  assert.equal((await readContent(`nome;preço\n${prefix} 1;10\n${prefix} 2;10`)).products.length, 2);
});

const REJECTED_ROWS = [
  { row: '9;Vela;Produto indisponível', cause: 'price "Produto indisponível" is not an amount', code: '9' },
  { row: '9;Vela;R$ 0,00', cause: 'price "R$ 0,00" is zero', code: '9' },
  { row: '9;Vela;1.234', cause: 'price "1.234" is ambiguous: write it with two decimals, as in 1.234,00', code: '9' },
  { row: '007;Vela;10', cause: 'code "007" repeats row 2', code: '007' },
  { row: '9;;10', cause: 'name is empty', code: '9' },
  { row: ';Vela;10', cause: 'code is empty', code: null },
  { row: 'Vela;10', cause: 'price "" is empty', code: null },
  {
    row: '7,89E+12;Vela;10',
    cause: 'code "7,89E+12" must be at most 40 characters, in a column formatted as text',
    code: null,
  },
];

for (const { row, cause, code } of REJECTED_ROWS) {
  test(`readCatalogFile rejects only the row ${row}`, async () => {
    const { products, rejectedRows } = await readContent(`${CLEAN_CSV}\n${row}`);

    assert.deepEqual(rejectedRows, [{ rowNumber: 5, cause, code }]);
    assert.deepEqual(products, EXPECTED_PRODUCTS);
  });
}

test('readCatalogFile rejects an unquoted decimal comma in a comma-separated file', async () => {
  const { rejectedRows } = await readContent('código,nome,preço,foto\n1,Batom,24,90,');

  assert.match(rejectedRows[0].cause, /has 5 cells for 4 columns/);
});

test('readCatalogFile rejects a photo that is not an http or https URL', async () => {
  const { rejectedRows } = await readContent('nome;preço;foto\nBatom;10;C:\\fotos\\batom.jpg');

  assert.match(rejectedRows[0].cause, /must be an http or https URL/);
});

const REFUSED_FILES = [
  { description: 'a garbled name', content: `${CLEAN_CSV}9;LoÃ§Ã£o;10`, message: /^Row 4: .*garbled.*CSV UTF-8/ },
  { description: 'a garbled title', content: `cÃ³digo;nome;valor\n${ROWS}`, message: /^Row 1: .*garbled/ },
  { description: 'an unclosed quote', content: `${HEADER}1;"Vela;10\n${ROWS}`, message: /^Row 2: .*double quote/ },
  { description: 'no price column', content: 'código;nome\n1;Vela', message: /^No header found/ },
  { description: 'two price columns', content: 'nome;preço;valor\nVela;1;2', message: /"preço" and "valor"/ },
  { description: 'too many bytes', content: Buffer.alloc(MAX_FILE_BYTES + 1), message: /at most 5000000 bytes/ },
  { description: 'too many rows', content: HEADER + '1;A;1\n'.repeat(MAX_IMPORT_ROW_COUNT + 1), message: /20000 rows/ },
];

for (const { description, content, message } of REFUSED_FILES) {
  test(`readCatalogFile refuses a file with ${description}`, async () => {
    await assert.rejects(readContent(content), { name: 'CommandError', message });
  });
}

test('readCatalogFile refuses a workbook with two catalog sheets', async () => {
  await assert.rejects(readWorkbook([TITLES], [TITLES]), { message: /"Planilha1" and "Planilha2"/ });
});

test('readCatalogFile refuses an .xlsx file that is not a workbook', async () => {
  await assert.rejects(readContent(CLEAN_CSV, 'xlsx'), { name: 'CommandError', message: /^Cannot read the file/ });
});

test('readCatalogFile refuses a workbook whose leading zeros come from a number format', async () => {
  const rows = [TITLES, [{ value: 7, type: Number, format: '000' }, 'Batom', 24.5]];

  await assert.rejects(readWorkbook(rows), { message: /^Row 2: .*leading zeros.*CSV UTF-8/ });
});
