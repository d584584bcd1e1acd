import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOpeningBalanceFixture, createPaymentFixture, createSaleFixture } from '../fixtures/documentFixtures';
import { isSaleBalanced } from './saleInvariants';

const HALF_INSTALMENT = { instalmentNumber: 1, amountCents: 5000, dueDate: '2027-01-31' };

test('isSaleBalanced accepts a partly paid sale', () => {
  assert.equal(isSaleBalanced(createSaleFixture({ payments: [createPaymentFixture({ amountCents: 2000 })] })), true);
});

test('isSaleBalanced accepts an opening balance', () => {
  assert.equal(isSaleBalanced(createOpeningBalanceFixture()), true);
});

for (const [description, fields] of [
  ['a discount that the total omits', { discountCents: 1 }],
  ['instalments below the total', { instalments: [HALF_INSTALMENT] }],
  ['a repeated instalment number', { instalments: [HALF_INSTALMENT, HALF_INSTALMENT] }],
  ['an overpaid instalment', { payments: [createPaymentFixture({ amountCents: 10_001 })] }],
  ['a payment of a missing instalment', { payments: [createPaymentFixture({ instalmentNumber: 2 })] }],
  ['an opening balance with lines', { kind: 'openingBalance' }],
]) {
  test(`isSaleBalanced rejects ${description}`, () => {
    assert.equal(isSaleBalanced({ ...createSaleFixture(), ...fields }), false);
  });
}
