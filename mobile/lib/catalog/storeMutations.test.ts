import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createProductFixture } from './catalogFixtures';
import { buildPriceMutation, buildRepurchaseDaysMutation, buildVisibilityMutations } from './storeMutations';

const PRODUCTS = Array.from({ length: 200 }, (_, index) => createProductFixture({ productRef: `aurora_${index}` }));

test('buildVisibilityMutations splits the products into mutations of at most 100 writes', () => {
  const drafts = buildVisibilityMutations(PRODUCTS, true, randomUUID);

  assert.deepEqual(
    drafts.map((draft) => draft.writes.length),
    [100, 100, 3],
  );
});

test('buildVisibilityMutations sets a new storeVersion in each mutation', () => {
  const drafts = buildVisibilityMutations(PRODUCTS, true, randomUUID);

  assert.equal(new Set(drafts.map((draft) => draft.writes.at(-1).fields.storeVersion)).size, 3);
});

test('buildPriceMutation clears the override at the list price', () => {
  const { writes } = buildPriceMutation(createProductFixture({ priceCents: 9000 }), 10_000, 'version-2');

  assert.deepEqual(writes[0].fields, { priceOverrideCents: null });
});

test("buildRepurchaseDaysMutation overrides a network product's days", () => {
  const { writes } = buildRepurchaseDaysMutation(createProductFixture(), 20);

  assert.deepEqual(writes[0].fields, { repurchaseDaysOverride: 20 });
});

test("buildRepurchaseDaysMutation writes an own product's days on the product", () => {
  const { writes } = buildRepurchaseDaysMutation(createProductFixture({ networkId: null }), 20);

  assert.deepEqual(writes[0].fields, { repurchaseDays: 20 });
});
