import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateProfitCents, calculateSubtotalCents } from './saleAmounts';

const LINE = { quantity: 2, unitPriceCents: 5000, unitCostCents: 3500 };
const LINE_WITHOUT_COST = { quantity: 1, unitPriceCents: 10_000, unitCostCents: null };

test('calculateSubtotalCents adds quantity times unit price', () => {
  assert.equal(calculateSubtotalCents([LINE, LINE_WITHOUT_COST]), 20_000);
});

test('calculateProfitCents subtracts the cost and the discount', () => {
  assert.equal(calculateProfitCents({ lines: [LINE], discountCents: 1000 }), 2000);
});

test('calculateProfitCents leaves out a line without a cost and its share of the discount', () => {
  assert.equal(calculateProfitCents({ lines: [LINE, LINE_WITHOUT_COST], discountCents: 1000 }), 2500);
});

test('calculateProfitCents returns zero when no line has a cost', () => {
  assert.equal(calculateProfitCents({ lines: [LINE_WITHOUT_COST], discountCents: 1000 }), 0);
});

test('calculateProfitCents counts the cost of a gift as a loss', () => {
  assert.equal(calculateProfitCents({ lines: [{ ...LINE, unitPriceCents: 0 }], discountCents: 0 }), -7000);
});

test('calculateProfitCents counts the whole price of a line that cost zero', () => {
  assert.equal(calculateProfitCents({ lines: [{ ...LINE, unitCostCents: 0 }], discountCents: 0 }), 10_000);
});
