import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProductFixture } from './catalogFixtures';
import { buildProductFormValues, productFormSchema } from './productFormSchema';

function parseForm(values) {
  return productFormSchema.safeParse({ ...buildProductFormValues(null), name: 'Vela', priceCents: '38', ...values });
}

test('productFormSchema stores blank optional fields as null', () => {
  assert.deepEqual(parseForm({ brand: '  ' }).data, {
    name: 'Vela',
    priceCents: 3800,
    costCents: null,
    brand: null,
    category: null,
    repurchaseDays: null,
    inStore: true,
  });
});

for (const [field, text] of [
  ['name', ' '],
  ['priceCents', '0,00'],
  ['costCents', '-1'],
  ['repurchaseDays', '731'],
]) {
  test(`productFormSchema refuses "${text}" as ${field}`, () => {
    assert.deepEqual(parseForm({ [field]: text }).error.issues[0].path, [field]);
  });
}

test('buildProductFormValues shows the list price, not the override', () => {
  assert.equal(buildProductFormValues(createProductFixture({ priceCents: 9000 })).priceCents, '100,00');
});
