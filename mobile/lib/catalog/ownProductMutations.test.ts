import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProductFixture } from './catalogFixtures';
import { buildEditProductMutation } from './ownProductMutations';
import { buildProductFormValues, productFormSchema } from './productFormSchema';

function getEditedFields(changedValues, productOverrides = {}) {
  const product = createProductFixture({ productRef: 'own-product-1', networkId: null, ...productOverrides });
  const details = productFormSchema.parse({ ...buildProductFormValues(product), ...changedValues });
  const { writes } = buildEditProductMutation(product, details, 'version-2');
  return Object.fromEntries(writes.map(({ collection, fields }) => [collection, fields]));
}

test('buildEditProductMutation writes only the changed field and storeVersion', () => {
  assert.deepEqual(getEditedFields({ costCents: '' }), {
    ownProducts: { costCents: null },
    account: { storeVersion: 'version-2' },
  });
});

test('buildEditProductMutation writes a changed store switch on the store item', () => {
  assert.deepEqual(getEditedFields({ inStore: true }).storeItems, { inStore: true });
});

test('buildEditProductMutation clears a price override that the new price equals', () => {
  assert.deepEqual(getEditedFields({ priceCents: '90' }, { priceCents: 9000 }).storeItems, {
    priceOverrideCents: null,
  });
});
