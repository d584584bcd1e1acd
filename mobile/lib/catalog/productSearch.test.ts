import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCatalogFixture } from './catalogFixtures';
import { searchProducts } from './productSearch';

const PRODUCTS = [
  { name: 'Sérum Vitamina C', code: '00731' },
  { name: 'Água de Colônia', code: '50111' },
  { name: 'batom Rubi', code: '52550', brand: 'Belavita' },
];

function searchNames(query, products = PRODUCTS) {
  return searchProducts(createCatalogFixture(products), query).map((product) => product.name);
}

test('searchProducts sorts by name, ignoring accents and case', () => {
  assert.deepEqual(searchNames(''), ['Água de Colônia', 'batom Rubi', 'Sérum Vitamina C']);
});

test('searchProducts matches unaccented words in any order', () => {
  assert.deepEqual(searchNames(' COLONIA  agua'), ['Água de Colônia']);
});

test('searchProducts matches a code without its leading zeros', () => {
  assert.deepEqual(searchNames('731'), ['Sérum Vitamina C']);
});

test('searchProducts returns the current product after a change that keeps its texts', () => {
  searchProducts(createCatalogFixture([{ inStore: false }]), '');

  assert.equal(searchProducts(createCatalogFixture([{ inStore: true }]), '')[0].inStore, true);
});

for (const field of ['name', 'code', 'brand']) {
  test(`searchProducts finds a product by its changed ${field}`, () => {
    searchNames('', [{ [field]: 'antigo' }]);

    assert.equal(searchNames('novo', [{ [field]: 'novo' }]).length, 1);
  });
}
