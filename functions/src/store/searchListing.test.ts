import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CANDLE, createStoreFixture } from '@freguesia/dev/testing/storeFixtures';
import { buildListing } from './listing';
import { listRelatedProducts, parseProductQuery, searchListing } from './searchListing';

const ownProducts = [
  { ...CANDLE, id: 'cologne', name: 'Colônia Flor de Ipê', category: 'Fragrâncias' },
  ...Array.from({ length: 98 }, (_, index) => ({ ...CANDLE, id: `candle-${index + 100}` })),
];
const listing = buildListing(createStoreFixture({ ownProducts }), String);

function runQuery(queryString) {
  return searchListing(listing, parseProductQuery(new URLSearchParams(queryString)));
}

function listRefs(products) {
  return products.map((product) => product.productRef);
}

for (const [description, queryString, expected] of [
  ['ignores accents, letter case and word order', 'busca=IPE++colonia', ['cologne']],
  ['matches the singular of a plural', 'busca=Colônias', ['cologne']],
  ['matches a brand', 'busca=aurora', ['aurora_lotion']],
  ['matches a catalog code', 'busca=20418', ['aurora_lotion']],
  ['reads pattern characters as text', 'busca=.*', []],
  ['filters by a category in any spelling', 'categoria=FRAGRANCIAS', ['cologne']],
]) {
  test(`searchListing ${description}`, () => {
    assert.deepEqual(listRefs(runQuery(queryString).products), expected);
  });
}

test('searchListing ignores a category that the store no longer has', () => {
  assert.equal(runQuery('categoria=Unhas').matchCount, 100);
});

test('searchListing returns pages of 48', () => {
  assert.deepEqual(
    [1, 2, 3].map((pageNumber) => runQuery(`pagina=${pageNumber}`).products.length),
    [48, 48, 4],
  );
});

test('searchListing returns each product on exactly one page', () => {
  const productRefs = [1, 2, 3].flatMap((pageNumber) => listRefs(runQuery(`pagina=${pageNumber}`).products));

  assert.deepEqual(productRefs, [...listing.productsByRef.keys()]);
});

test('searchListing clamps the page number', () => {
  const pageNumbers = ['-1', '0', 'abc', '999'].map((text) => runQuery(`pagina=${text}`).query.pageNumber);

  assert.deepEqual(pageNumbers, [1, 1, 1, 3]);
});

test('parseProductQuery cuts a long search between code points', () => {
  assert.equal(runQuery(`busca=a${'🌸'.repeat(500)}`).query.searchText, `a${'🌸'.repeat(159)}`);
});

test('listRelatedProducts returns four other products of the same category', () => {
  const products = listRelatedProducts(listing, listing.productsByRef.get('candle-101'));

  assert.deepEqual(listRefs(products), ['candle-100', 'candle-102', 'candle-103', 'candle-104']);
});
