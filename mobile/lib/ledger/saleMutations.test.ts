import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaymentFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { buildDeleteSaleMutation, buildReassignSaleMutation, describeSaleDeletion } from './saleMutations';

test('buildDeleteSaleMutation also deletes the order of a converted sale', () => {
  const { writes } = buildDeleteSaleMutation(createSaleFixture({ id: 'order-1', orderId: 'order-1' }), 'Ana');

  assert.deepEqual(writes, [
    { type: 'delete', collection: 'sales', documentId: 'order-1' },
    { type: 'delete', collection: 'orders', documentId: 'order-1' },
  ]);
});

test('describeSaleDeletion states the paid amount and the balance', () => {
  const sale = createSaleFixture({ payments: [createPaymentFixture({ amountCents: 2000 })] });

  assert.match(describeSaleDeletion(sale), /20,00, sai do total recebido.*80,00, sai do total a receber/);
});

test('buildReassignSaleMutation depends on the new customer', () => {
  assert.deepEqual(buildReassignSaleMutation(createSaleFixture(), 'customer-2').dependencyPaths, [
    'customers/customer-2',
  ]);
});
