import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@freguesia/domain/calendarDate';
import {
  createCustomerFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { createAssistantFixture, MESSAGE_REQUEST } from './tests/assistantFixture';

test("assist message sends the first name and only that customer's purchases", async (context) => {
  const sales = [createSaleFixture({ date: '2027-01-02' }), createSaleFixture({ id: 'sale-2', customerId: 'other' })];
  const { callAssist, getPromptData } = await createAssistantFixture(context, { sales });

  await callAssist(MESSAGE_REQUEST);

  assert.deepEqual(getPromptData(), {
    kind: 'message',
    firstName: 'Ana',
    purchases: [{ productName: 'Hidratante Castanha', quantity: 1, daysAgo: 10 }],
  });
});

test('assist message returns a text for a customer without purchases', async (context) => {
  const { callAssist } = await createAssistantFixture(context, { sales: [] });

  assert.match((await callAssist(MESSAGE_REQUEST)).text, /^Oi, Ana!/);
});

test('assist message sends the latest 30 purchases, newest first', async (context) => {
  const dayCounts = [...Array(40).keys()];
  const sales = dayCounts.map((dayCount) =>
    createSaleFixture({ id: `sale-${dayCount}`, date: addDays('2027-01-12', -dayCount) }),
  );
  const { callAssist, getPromptData } = await createAssistantFixture(context, { sales });

  await callAssist(MESSAGE_REQUEST);

  assert.deepEqual(
    getPromptData().purchases.map(({ daysAgo }) => daysAgo),
    dayCounts.slice(0, 30),
  );
});

for (const customerId of ['customer-1', 'merged-twice']) {
  test(`assist message for ${customerId} includes the sales of a chain of merged customers`, async (context) => {
    const customers = [
      createCustomerFixture(),
      createTombstoneFixture({ id: 'merged-once', mergedIntoCustomerId: 'customer-1' }),
      createTombstoneFixture({ id: 'merged-twice', mergedIntoCustomerId: 'merged-once' }),
    ];
    const sales = customers.map(({ id }) => createSaleFixture({ id: `sale-${id}`, customerId: id }));
    const { callAssist, getPromptData } = await createAssistantFixture(context, { customers, sales });

    await callAssist({ kind: 'message', customerId });

    assert.equal(getPromptData().purchases.length, 3);
  });
}

const MISSING_CUSTOMERS = {
  'an unknown customer': [],
  'a deleted customer': [createTombstoneFixture()],
  'a cycle of merges': [
    createTombstoneFixture({ mergedIntoCustomerId: 'customer-2' }),
    createTombstoneFixture({ id: 'customer-2', mergedIntoCustomerId: 'customer-1' }),
  ],
};

for (const [description, customers] of Object.entries(MISSING_CUSTOMERS)) {
  test(`assist message rejects with customerMissing for ${description}`, async (context) => {
    const { callAssist } = await createAssistantFixture(context, { customers });

    await assert.rejects(callAssist(MESSAGE_REQUEST), { errorCode: 'customerMissing' });
  });
}

test('assist message rejects with assistantFailed when the reply says "fiado"', async (context) => {
  const { callAssist } = await createAssistantFixture(context);
  const completeChat = async () => 'Oi, Ana! Pode levar fiado.';

  await assert.rejects(callAssist(MESSAGE_REQUEST, { completeChat }), { errorCode: 'assistantFailed' });
});
