import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveNetworkProduct, resolveOwnProduct } from './catalogProduct';
import {
  createNetworkProductFixture,
  createOwnProductFixture,
  createStoreItemFixture,
} from './fixtures/documentFixtures';

const NETWORK = { name: 'Aurora', discountPct: 30 };
const NETWORK_PRODUCT = createNetworkProductFixture({ listPriceCents: 10_000, repurchaseDays: 30 });

function getMediaUrl(mediaKey) {
  return `/media/${mediaKey}`;
}

test('resolveNetworkProduct keeps a product without a store item out of the store, at its list price', () => {
  const { inStore, priceCents } = resolveNetworkProduct(NETWORK_PRODUCT, undefined, NETWORK);

  assert.deepEqual({ inStore, priceCents }, { inStore: false, priceCents: 10_000 });
});

test('resolveNetworkProduct applies a price override to the price but not to the cost', () => {
  const storeItem = createStoreItemFixture({ priceOverrideCents: 9000 });

  const { priceCents, costCents } = resolveNetworkProduct(NETWORK_PRODUCT, storeItem, NETWORK);

  assert.deepEqual({ priceCents, costCents }, { priceCents: 9000, costCents: 7000 });
});

test('resolveNetworkProduct prefers repurchaseDaysOverride', () => {
  const storeItem = createStoreItemFixture({ repurchaseDaysOverride: 50 });

  assert.equal(resolveNetworkProduct(NETWORK_PRODUCT, storeItem, NETWORK).repurchaseDays, 50);
});

test('resolveOwnProduct applies a price override', () => {
  const storeItem = createStoreItemFixture({ priceOverrideCents: 3000 });

  assert.equal(resolveOwnProduct(createOwnProductFixture(), storeItem, getMediaUrl).priceCents, 3000);
});

test('resolveOwnProduct builds the photo and thumbnail URLs from photoKey', () => {
  const { photoUrl, thumbnailUrl } = resolveOwnProduct(
    createOwnProductFixture({ photoKey: 'candle' }),
    undefined,
    getMediaUrl,
  );

  assert.deepEqual([photoUrl, thumbnailUrl], ['/media/candle', '/media/candle-thumbnail']);
});

test('resolveOwnProduct returns null URLs without a photo', () => {
  const { photoUrl, thumbnailUrl } = resolveOwnProduct(
    createOwnProductFixture({ photoKey: null }),
    undefined,
    getMediaUrl,
  );

  assert.deepEqual([photoUrl, thumbnailUrl], [null, null]);
});
