import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { createAssistantFixture, WEEKLY_REQUEST } from './tests/assistantFixture';
import { formatWeeklyFigures } from './weeklyFigures';

test("assist weekly returns the figures of São Paulo's week, then the model's paragraph", async (context) => {
  const sale = createSaleFixture({ date: '2027-01-06' });
  const { callAssist } = await createAssistantFixture(context, {
    sales: [sale, createTombstoneFixture({ id: 'sale-2' })],
  });

  assert.deepEqual(await callAssist(WEEKLY_REQUEST, { completeChat: async () => 'Ana levou um hidratante.' }), {
    kind: 'weekly',
    text: `${formatWeeklyFigures([sale], '2027-01-12')}\n\nAna levou um hidratante.`,
  });
});

test('assist weekly makes no model request for a week without sales', async (context) => {
  const sales = [createSaleFixture({ date: '2027-01-05' }), createOpeningBalanceFixture()];
  const { callAssist, requestBodies } = await createAssistantFixture(context, { sales });

  assert.match((await callAssist(WEEKLY_REQUEST)).text, /^Você não anotou vendas/);
  assert.deepEqual(requestBodies, []);
});

test('assist weekly totals the balances of all sales, however old', async (context) => {
  const sales = Array.from({ length: 201 }, (_, index) =>
    createSaleFixture({ id: `sale-${index}`, date: '2026-06-01' }),
  );
  const { callAssist } = await createAssistantFixture(context, { sales });

  assert.match((await callAssist(WEEKLY_REQUEST)).text, /20\.100,00 a receber/);
});

test("assist weekly lists a merged customer's sales under the remaining customer", async (context) => {
  const { callAssist, getPromptData } = await createAssistantFixture(context, {
    customers: [createCustomerFixture(), createTombstoneFixture({ id: 'merged', mergedIntoCustomerId: 'customer-1' })],
    sales: [createSaleFixture(), createSaleFixture({ id: 'sale-2', customerId: 'merged' })],
  });

  await callAssist(WEEKLY_REQUEST);

  assert.deepEqual(getPromptData().customers, [
    { firstName: 'Ana', purchases: [{ productName: 'Hidratante Castanha', quantity: 2 }] },
  ]);
});

test('assist weekly sends at most 20 customers', async (context) => {
  const sales = Array.from({ length: 25 }, (_, index) =>
    createSaleFixture({ id: `sale-${index}`, customerId: `customer-${index}` }),
  );
  const { callAssist, getPromptData } = await createAssistantFixture(context, { sales });

  await callAssist(WEEKLY_REQUEST);

  assert.equal(getPromptData().customers.length, 20);
});
