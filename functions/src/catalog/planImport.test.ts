import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNetworkProductFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { planImport } from './planImport';

const LIPSTICK = { code: '001', name: 'Batom', listPriceCents: 2450 };
const CANDLE = { code: '002', name: 'Vela', listPriceCents: 3800 };
const STORED_LIPSTICK = createNetworkProductFixture({ ...LIPSTICK, id: 'aurora_001', category: 'Boca' });
const STORED_CANDLE = createNetworkProductFixture({ ...CANDLE, id: 'aurora_002' });

function buildPlan(request, storedProducts = [STORED_LIPSTICK, STORED_CANDLE]) {
  return planImport('aurora', storedProducts, {
    networkName: 'Aurora',
    rejectedCodes: [],
    retireMissing: false,
    ...request,
  });
}

test('planImport counts added, changed and unchanged products', () => {
  const { counts } = buildPlan({ products: [LIPSTICK, { ...CANDLE, name: 'Vela Nova' }, { ...CANDLE, code: '003' }] });

  assert.deepEqual(counts, { addedCount: 1, changedCount: 1, unchangedCount: 1, retiredCount: 0 });
});

test("planImport sets a new product's omitted fields to null", () => {
  assert.deepEqual(buildPlan({ products: [CANDLE] }, []).productsToWrite, [
    { ...STORED_CANDLE, photoUrl: null, category: null, repurchaseDays: null },
  ]);
});

test('planImport keeps the stored value of an omitted field', () => {
  const { productsToWrite } = buildPlan({ products: [{ ...LIPSTICK, listPriceCents: 2600 }] });

  assert.deepEqual(productsToWrite, [{ ...STORED_LIPSTICK, listPriceCents: 2600 }]);
});

test('planImport erases the stored value of a null field', () => {
  assert.equal(buildPlan({ products: [{ ...LIPSTICK, category: null }] }).productsToWrite[0].category, null);
});

test('planImport keeps a missing product when retireMissing is false', () => {
  assert.deepEqual(buildPlan({ products: [LIPSTICK] }).productsToWrite, []);
});

test('planImport retires a missing product when retireMissing is true', () => {
  const { productsToWrite } = buildPlan({ products: [LIPSTICK], retireMissing: true });

  assert.deepEqual(productsToWrite, [{ ...STORED_CANDLE, retired: true }]);
});

test('planImport does not retire the product of a rejected row', () => {
  const { productsToWrite } = buildPlan({ products: [LIPSTICK], rejectedCodes: ['002'], retireMissing: true });

  assert.deepEqual(productsToWrite, []);
});

test('planImport does not retire a product twice', () => {
  const storedProducts = [STORED_LIPSTICK, { ...STORED_CANDLE, retired: true }];

  assert.deepEqual(buildPlan({ products: [LIPSTICK], retireMissing: true }, storedProducts).productsToWrite, []);
});

test('planImport restores a retired product that is in the file again', () => {
  const { productsToWrite } = buildPlan({ products: [CANDLE] }, [{ ...STORED_CANDLE, retired: true }]);

  assert.deepEqual(productsToWrite, [STORED_CANDLE]);
});

test('planImport refuses a code that lost its leading zeros', () => {
  assert.throws(() => buildPlan({ products: [{ ...LIPSTICK, code: '1' }] }), { message: /"1" .* "001"/ });
});

test('planImport refuses retireMissing when no code in the file is stored', () => {
  const request = { products: [{ ...LIPSTICK, code: 'X9' }], retireMissing: true };

  assert.throws(() => buildPlan(request), { message: /all its products would be retired/ });
});
