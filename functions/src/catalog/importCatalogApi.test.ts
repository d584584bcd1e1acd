import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importCatalogRequestSchema } from './importCatalogApi';

const PRODUCT = { code: '1', name: 'Batom', listPriceCents: 1000 };
const REQUEST = { networkName: 'Aurora', products: [PRODUCT], rejectedCodes: [], retireMissing: false };

test('importCatalogRequestSchema adds no key for an omitted field', () => {
  assert.deepEqual(importCatalogRequestSchema.parse(REQUEST), REQUEST);
});

const INVALID_FIELDS = {
  'no products': { products: [] },
  'a repeated code': { products: [PRODUCT, PRODUCT] },
  'a zero price': { products: [{ ...PRODUCT, listPriceCents: 0 }] },
  'a photoUrl of another protocol': { products: [{ ...PRODUCT, photoUrl: 'javascript:void(0)' }] },
  'a networkName without a letter or digit': { networkName: '***' },
};

for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`importCatalogRequestSchema rejects ${description}`, () => {
    assert.equal(importCatalogRequestSchema.safeParse({ ...REQUEST, ...fields }).success, false);
  });
}
