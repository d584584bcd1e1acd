import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CANDLE, createStoreFixture } from '@freguesia/dev/testing/storeFixtures';
import {
  createNetworkLinkFixture,
  createNetworkProductFixture,
  createStoreItemFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { buildListing } from './listing';

function buildFixtureListing(overrides) {
  return buildListing(createStoreFixture(overrides), (mediaKey) => `/media/${mediaKey}`);
}

function listProductRefs(overrides) {
  return buildFixtureListing(overrides).entries.map((entry) => entry.product.productRef);
}

function getCandleAt(priceOverrideCents) {
  const storeItems = [createStoreItemFixture({ id: 'candle', priceOverrideCents })];
  return buildFixtureListing({ storeItems }).productsByRef.get('candle');
}

test('buildListing leaves out hidden products and products without a store item', () => {
  assert.deepEqual(listProductRefs({ storeItems: [createStoreItemFixture({ id: 'candle', inStore: false })] }), []);
});

test('buildListing leaves out the products of a disabled network link', () => {
  assert.deepEqual(listProductRefs({ networkLinks: [createNetworkLinkFixture({ enabled: false })] }), ['candle']);
});

test('buildListing leaves out a retired product', () => {
  const networkProducts = [createNetworkProductFixture({ id: 'aurora_lotion', retired: true })];

  assert.deepEqual(listProductRefs({ networkProducts }), ['candle']);
});

test('buildListing leaves out a deleted product', () => {
  assert.deepEqual(listProductRefs({ ownProducts: [createTombstoneFixture({ id: 'candle' })] }), ['aurora_lotion']);
});

test('buildListing keeps the list price beside a lower override', () => {
  const { priceCents, originalPriceCents } = getCandleAt(3000);

  assert.deepEqual([priceCents, originalPriceCents], [3000, 3800]);
});

test('buildListing hides the list price behind a higher override', () => {
  const { priceCents, originalPriceCents } = getCandleAt(4500);

  assert.deepEqual([priceCents, originalPriceCents], [4500, null]);
});

test('buildListing sorts by photo, then offer, then name without accents', () => {
  const ownProducts = [
    { ...CANDLE, id: 'no-photo', name: 'Abajur' },
    { ...CANDLE, id: 'second-name', name: 'Batom', photoKey: 'photo' },
    { ...CANDLE, id: 'first-name', name: 'Água', photoKey: 'photo' },
    { ...CANDLE, id: 'offer', name: 'Vela', photoKey: 'photo' },
  ];
  const storeItems = ownProducts.map(({ id }) =>
    createStoreItemFixture({ id, priceOverrideCents: id === 'offer' ? 100 : null }),
  );

  assert.deepEqual(listProductRefs({ ownProducts, storeItems }), ['offer', 'first-name', 'second-name', 'no-photo']);
});

test('buildListing merges the spellings of one category', () => {
  const ownProducts = [{ ...CANDLE, category: 'corpo ' }];

  assert.deepEqual(buildFixtureListing({ ownProducts }).categories, ['Corpo']);
});
