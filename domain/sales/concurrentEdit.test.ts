import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaymentFixture, createSaleFixture } from '../fixtures/documentFixtures';
import { applySaleCommand } from './saleCommands';

test('markInstalmentPaid is refused when another phone edited the instalment and marked it paid', () => {
  const editedSale = createSaleFixture({
    discountCents: 1000,
    plan: { instalmentCount: 3, firstDueDate: '2027-01-31' },
    payments: [createPaymentFixture({ amountCents: 3000 })],
  });
  const command = {
    name: 'markInstalmentPaid',
    instalmentNumber: 1,
    instalmentAmountCents: 3334,
    payment: createPaymentFixture({ paymentId: 'payment-2', amountCents: 3334 }),
  };

  assert.throws(() => applySaleCommand(editedSale, command), { errorCode: 'instalmentPaidElsewhere' });
});
