import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSaleLineFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { addLine, createEmptyDraft, getInitialPayment, replaceLine } from './saleDraft';

const line = createSaleLineFixture();

test('addLine raises the quantity of the same product', () => {
  assert.deepEqual(addLine([line], line), [{ ...line, quantity: 2 }]);
});

test('addLine keeps a gift apart from the same product at its price', () => {
  assert.equal(addLine([{ ...line, unitPriceCents: 0 }], line).length, 2);
});

test('replaceLine removes a line whose quantity is zero', () => {
  assert.deepEqual(replaceLine([line], 0, { ...line, quantity: 0 }), []);
});

test('getInitialPayment ignores the down payment once the method is not credit', () => {
  const draft = {
    ...createEmptyDraft('2027-01-12'),
    isReceived: false,
    downPayment: { amountCents: 100, method: 'cash' },
  };

  assert.equal(getInitialPayment(draft), null);
});
