import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createNetworkFixture,
  createNetworkLinkFixture,
  createNetworkProductFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { selectCatalog } from './catalogSelectors';

function listProductRefs({ link, product }) {
  const collections = createCollectionsFixture({
    networks: [createNetworkFixture()],
    networkLinks: [createNetworkLinkFixture(link)],
    networkProducts: [createNetworkProductFixture(product)],
  });
  return [...selectCatalog(collections, { url: (key) => key }).keys()];
}

test("selectCatalog lists a linked network's products", () => {
  assert.deepEqual(listProductRefs({}), ['aurora_20418']);
});

test("selectCatalog omits a removed network's products", () => {
  assert.deepEqual(listProductRefs({ link: { enabled: false } }), []);
});

test('selectCatalog omits a retired product', () => {
  assert.deepEqual(listProductRefs({ product: { retired: true } }), []);
});
