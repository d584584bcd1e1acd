import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countFirestoreReads } from '@freguesia/dev/testing/countFirestoreReads';
import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { createAssistantFixture, WEEKLY_REQUEST } from './tests/assistantFixture';

test('assist weekly makes no model request for a week without sales', async (context) => {
  const sales = [createSaleFixture({ date: '2027-01-05' }), createOpeningBalanceFixture()];
  const { callAssist, requestBodies } = await createAssistantFixture(context, { sales });

  assert.equal((await callAssist(WEEKLY_REQUEST)).text, '');
  assert.deepEqual(requestBodies, []);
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

test("assist weekly returns only the model's paragraph", async (context) => {
  const { callAssist } = await createAssistantFixture(context);

  const { text } = await callAssist(WEEKLY_REQUEST, { completeChat: async () => 'Ana levou um hidratante.' });

  assert.equal(text, 'Ana levou um hidratante.');
});

test("assist weekly reads only the sales of São Paulo's last seven days", async (context) => {
  async function countReads(dates) {
    const sales = dates.map((date) => createSaleFixture({ id: date, date }));
    const { callAssist } = await createAssistantFixture(context, { sales });
    return countFirestoreReads(() => callAssist(WEEKLY_REQUEST));
  }

  const oneSaleReadCount = await countReads(['2027-01-09']);

  assert.equal(await countReads(['2027-01-05', '2027-01-09', '2027-01-13']), oneSaleReadCount);
  assert.equal(await countReads(['2027-01-06', '2027-01-09', '2027-01-12']), oneSaleReadCount + 2);
});
