import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { createStoreFixture } from '@freguesia/dev/testing/storeFixtures';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import {
  createAccountFixture,
  createOrderFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { sendOrderEmail } from './sendOrderEmail';

async function runTrigger(overrides) {
  const dependencies = createTestDependencies();
  const { accountId, email } = await seedAccount(
    createStoreFixture({ orders: [createOrderFixture()], ...overrides }, []),
  );
  await sendOrderEmail(dependencies, accountId, 'order-1');
  return { email, recipients: dependencies.sentEmails.map((message) => message.to) };
}

test('sendOrderEmail sends one message to the reseller', async () => {
  const { email, recipients } = await runTrigger();

  assert.deepEqual(recipients, [email]);
});

for (const [description, overrides] of Object.entries({
  'orderEmailsEnabled is false': { account: [createAccountFixture({ orderEmailsEnabled: false })] },
  'the account is suspended': { account: [createAccountFixture({ status: 'suspended' })] },
  'the order is converted': { orders: [createOrderFixture({ status: 'converted' })] },
  'the order is rejected': { orders: [createOrderFixture({ status: 'rejected' })] },
  'the order is deleted': { orders: [createTombstoneFixture({ id: 'order-1' })] },
})) {
  test(`sendOrderEmail sends nothing when ${description}`, async () => {
    assert.deepEqual((await runTrigger(overrides)).recipients, []);
  });
}
