import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCostCents, calculateMargin } from './margin';

test('acceptance 2: a 30% discount on 100.00 gives cost 70.00 and margin 30.00 (30%)', () => {
  const costCents = calculateCostCents(10_000, 30);

  assert.equal(costCents, 7000);
  assert.deepEqual(calculateMargin(10_000, costCents), { marginCents: 3000, marginPct: 30 });
});

for (const [listPriceCents, discountPct, expected] of [
  [6490, 0, 6490],
  [6490, 60, 2596],
  [3990, 25, 2993],
  [1285, 30, 900],
  [10_000, 32.55, 6745],
]) {
  test(`calculateCostCents returns ${expected} for ${listPriceCents} at ${discountPct}%`, () => {
    assert.equal(calculateCostCents(listPriceCents, discountPct), expected);
  });
}

for (const discountPct of [-1, 60.01, NaN]) {
  test(`calculateCostCents throws for discountPct ${discountPct}`, () => {
    assert.throws(() => calculateCostCents(10_000, discountPct), RangeError);
  });
}

test('calculateMargin returns null for an unknown cost', () => {
  assert.equal(calculateMargin(10_000, null), null);
});

test('calculateMargin returns the whole price for a cost of zero', () => {
  assert.deepEqual(calculateMargin(5000, 0), { marginCents: 5000, marginPct: 100 });
});

test('calculateMargin is negative for a price below the cost', () => {
  assert.deepEqual(calculateMargin(5000, 6000), { marginCents: -1000, marginPct: -20 });
});
