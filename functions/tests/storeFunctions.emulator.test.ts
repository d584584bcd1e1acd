import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDevStoreBaseUrl, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { waitForEmail } from '@freguesia/dev/inbox/inboxClient';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { createOrderRequestFixture, createStoreFixture, postOrder } from '@freguesia/dev/testing/storeFixtures';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { seedEmptyAccount } from './testSupport';

const STORE_BASE_URL = buildDevStoreBaseUrl(LOOPBACK_HOST);

test('loja serves the store page at its slug', async () => {
  const { storeSlug } = await seedEmptyAccount({ displayName: 'Márcia Lopes' });

  const response = await fetch(buildStoreUrl(STORE_BASE_URL, storeSlug));

  assert.equal(response.status, 200);
  assert.match(await response.text(), /Márcia Lopes/);
});

test('loja refuses a malformed order body with 400', async () => {
  const { storeSlug } = await seedEmptyAccount();

  assert.equal((await postOrder(STORE_BASE_URL, storeSlug, '{')).status, 400);
});

test('loja refuses an oversized order body with 413', async () => {
  const { storeSlug } = await seedEmptyAccount();
  const oversizedRequest = createOrderRequestFixture({ note: 'a'.repeat(100_000) });

  assert.equal((await postOrder(STORE_BASE_URL, storeSlug, oversizedRequest)).status, 413);
});

test('sendOrderEmail is triggered by an order from the store', async () => {
  const { email, storeSlug } = await seedAccount(createStoreFixture());

  const receipt = await (await postOrder(STORE_BASE_URL, storeSlug, createOrderRequestFixture())).json();

  assert.ok((await waitForEmail(email)).subject.includes(receipt.confirmationNumber));
});
