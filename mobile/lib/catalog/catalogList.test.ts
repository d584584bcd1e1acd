import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCatalogFixture } from './catalogFixtures';
import { listFacets, listVisibleProducts, NO_FILTERS, selectSegmentEntries } from './catalogList';

const CATALOG = createCatalogFixture([
  { name: 'Batom', brand: 'Belavita', category: 'Lábios', inStore: true },
  { name: 'Creme', brand: 'Aurora', category: 'Corpo' },
  { name: 'Gloss', brand: 'Aurora', category: 'LABIOS' },
  { name: 'Pote', brand: 'Aurora', category: null },
  { name: 'Vela', networkId: null },
]);

function listNames(options) {
  const products = listVisibleProducts(CATALOG, { ...NO_FILTERS, segment: 'network', query: '', ...options });
  return products.map((product) => product.name);
}

test('listVisibleProducts lists only own products in the own segment', () => {
  assert.deepEqual(listNames({ segment: 'own' }), ['Vela']);
});

test('listVisibleProducts filters by brand', () => {
  assert.deepEqual(listNames({ brand: 'Aurora' }), ['Creme', 'Gloss', 'Pote']);
});

test('listVisibleProducts matches every spelling of a category', () => {
  assert.deepEqual(listNames({ category: 'Lábios' }), ['Batom', 'Gloss']);
});

test('listVisibleProducts filters by store visibility', () => {
  assert.deepEqual(listNames({ isStoreOnly: true }), ['Batom']);
});

test('listVisibleProducts searches within the filters', () => {
  assert.deepEqual(listNames({ category: 'Lábios', query: 'aurora' }), ['Gloss']);
});

test('listFacets merges the spellings of a category', () => {
  const facets = listFacets(selectSegmentEntries(CATALOG).network, 'category');

  assert.equal(facets.find(({ label }) => label === 'Lábios').products.length, 2);
});

test('listFacets omits a missing category', () => {
  const catalog = createCatalogFixture([{ category: null }]);

  assert.deepEqual(listFacets(selectSegmentEntries(catalog).network, 'category'), []);
});
