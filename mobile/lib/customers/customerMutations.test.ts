import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDeleteCustomerMutations, buildEditCustomerMutation, describeCustomerDeletion } from './customerMutations';

const CUSTOMER = createCustomerFixture({ birthDay: 8, birthMonth: 3 });
const CUSTOMER_KEY = { collection: 'customers', documentId: CUSTOMER.id };
const CONVERTED_SALES = Array.from({ length: 275 }, (_, index) =>
  createSaleFixture({ id: `order-${index}`, orderId: `order-${index}` }),
);

test('buildEditCustomerMutation writes only the changed fields', () => {
  const { writes } = buildEditCustomerMutation(CUSTOMER, { ...CUSTOMER, phone: null });

  assert.deepEqual(writes, [{ ...CUSTOMER_KEY, type: 'merge', fields: { phone: null } }]);
});

test('buildEditCustomerMutation writes the whole birthday when one part changes', () => {
  const { writes } = buildEditCustomerMutation(CUSTOMER, { ...CUSTOMER, birthDay: 31 });

  assert.deepEqual(writes, [
    { ...CUSTOMER_KEY, type: 'merge', fields: { birthDay: 31, birthMonth: 3, birthYear: null } },
  ]);
});

test('buildDeleteCustomerMutations deletes every sale, every order and the customer', () => {
  const writes = buildDeleteCustomerMutations(CUSTOMER, CONVERTED_SALES).flatMap((draft) => draft.writes);

  assert.equal(new Set(writes.map((write) => `${write.collection}/${write.documentId}`)).size, 2 * 275 + 1);
});

test('buildDeleteCustomerMutations keeps each mutation within the write limit', () => {
  const drafts = buildDeleteCustomerMutations(CUSTOMER, CONVERTED_SALES);

  assert.ok(drafts.every((draft) => draft.writes.length <= MAX_WRITES_PER_MUTATION));
});

test('buildDeleteCustomerMutations deletes the customer last', () => {
  const drafts = buildDeleteCustomerMutations(CUSTOMER, CONVERTED_SALES);

  assert.deepEqual(drafts.at(-1)?.writes, [{ ...CUSTOMER_KEY, type: 'delete' }]);
});

test('describeCustomerDeletion states the records, the open amount and the received amount', () => {
  const sales = [
    createSaleFixture({ orderId: 'sale-1' }),
    createSaleFixture({ payments: [createPaymentFixture()] }),
    createOpeningBalanceFixture({ totalCents: 2550 }),
  ];

  assert.equal(
    describeCustomerDeletion(sales),
    'Isso também exclui 2 vendas, 1 saldo anterior e 1 pedido da loja, com R$\u00a0125,50 em aberto. ' +
      'O que já foi pago, R$\u00a0100,00, sai do total recebido. Não dá para desfazer.',
  );
});
