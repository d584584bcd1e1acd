import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDevStoreBaseUrl, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { waitForEmail } from '@freguesia/dev/inbox/inboxClient';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import { seedDocuments } from '@freguesia/dev/testing/seedDocuments';
import { createOrderFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { seedEmptyAccount } from './testSupport';

test('loja serves the store page at its slug', async () => {
  const { storeSlug } = await seedEmptyAccount({ displayName: 'Márcia Lopes' });

  const response = await fetch(buildStoreUrl(buildDevStoreBaseUrl(LOOPBACK_HOST), storeSlug));

  assert.equal(response.status, 200);
  assert.match(await response.text(), /Márcia Lopes/);
});

test('sendOrderEmail is triggered by a new order', async () => {
  const { accountId, email } = await seedEmptyAccount();
  const orders = getAdminServices().firestore.collection(`accounts/${accountId}/orders`);

  await seedDocuments(orders, [createOrderFixture({ confirmationNumber: '482913', createdAt: Date.now() })]);

  assert.match((await waitForEmail(email)).subject, /482913/);
});
