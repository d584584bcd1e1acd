import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyCartChanges, setQuantity } from './cart';

const candle = { productRef: 'candle', name: 'Vela', unitPriceCents: 3800, thumbnailUrl: null, quantity: 1 };
const soap = { ...candle, productRef: 'soap', name: 'Sabonete' };
const fullCart = Array.from({ length: 50 }, (_, index) => ({ ...candle, productRef: `product-${index}` }));

test('setQuantity appends a new product', () => {
  assert.deepEqual(setQuantity([candle], soap, 1), { value: [candle, soap] });
});

test('setQuantity keeps the index of an existing line', () => {
  assert.deepEqual(setQuantity([candle, soap], candle, 3), { value: [{ ...candle, quantity: 3 }, soap] });
});

test('setQuantity removes the line at quantity 0', () => {
  assert.deepEqual(setQuantity([candle, soap], candle, 0), { value: [soap] });
});

test('setQuantity takes the price of the product that the shopper tapped', () => {
  const discountedCandle = { ...candle, unitPriceCents: 3000 };

  assert.deepEqual(setQuantity([candle], discountedCandle, 2), { value: [{ ...discountedCandle, quantity: 2 }] });
});

test('setQuantity refuses quantity 100', () => {
  assert.deepEqual(setQuantity([candle], candle, 100), { errorCode: 'quantityTooLarge' });
});

test('setQuantity refuses line 51', () => {
  assert.deepEqual(setQuantity(fullCart, soap, 1), { errorCode: 'tooManyLines' });
});

test('setQuantity edits a line of a full cart', () => {
  assert.equal(setQuantity(fullCart, fullCart[0], 99).value[0].quantity, 99);
});

test('applyCartChanges updates a changed price', () => {
  const lines = applyCartChanges([candle, soap], [{ productRef: 'soap', currentPriceCents: 990 }]);

  assert.deepEqual(lines, [candle, { ...soap, unitPriceCents: 990 }]);
});

test('applyCartChanges removes a product that left the store', () => {
  assert.deepEqual(applyCartChanges([candle, soap], [{ productRef: 'candle', currentPriceCents: null }]), [soap]);
});
