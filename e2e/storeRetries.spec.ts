import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { listServerDocuments } from './support/serverDocuments';
import { ORDER, seedStore } from './support/storeFixture';
import {
  dropReply,
  dropRequest,
  prepareOrder,
  readConfirmationNumber,
  retryWithNote,
  submitCheckout,
} from './support/storePage';

async function sendEditedOrder(page, failRequest) {
  const { accountId, storeUrl } = await seedStore();
  await prepareOrder(page, storeUrl, ORDER);
  await retryWithNote(page, failRequest, 'Pix');
  return accountId;
}

async function sendOrderWithoutSummary(page) {
  const { accountId, storeUrl } = await seedStore();
  await prepareOrder(page, storeUrl, ORDER);
  await page.route('**/pedido/*', dropRequest, { times: 1 });
  await submitCheckout(page);
  return accountId;
}

test('a double tap and a reload of Order Sent create one order', async ({ page }) => {
  const { accountId, storeUrl } = await seedStore();
  await prepareOrder(page, storeUrl, ORDER);

  await page.getByRole('button', { name: 'Enviar pedido' }).dblclick();
  const confirmationNumber = await readConfirmationNumber(page);
  await page.reload();

  expect(await readConfirmationNumber(page)).toBe(confirmationNumber);
  expect(await listServerDocuments(accountId, 'orders')).toHaveLength(1);
});

test('an edit after a lost request goes into the order', async ({ page }) => {
  const accountId = await sendEditedOrder(page, dropRequest);

  const confirmationNumber = await readConfirmationNumber(page);
  expect(await listServerDocuments(accountId, 'orders')).toMatchObject([{ confirmationNumber, note: 'Pix' }]);
});

test('an edit after a lost reply reports the first order instead of creating another', async ({ page }) => {
  const accountId = await sendEditedOrder(page, dropReply);

  await expect(page.getByRole('alert')).toContainText('A loja já recebeu seu pedido');
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: 'Ver o pedido enviado' }).click();
  const confirmationNumber = await readConfirmationNumber(page);
  expect(await listServerDocuments(accountId, 'orders')).toMatchObject([{ confirmationNumber, note: null }]);
});

test('a shopper who was told of her first order can send a second', async ({ page }) => {
  const accountId = await sendEditedOrder(page, dropReply);

  await page.getByRole('button', { name: 'Enviar mais um pedido' }).click();

  await readConfirmationNumber(page);
  expect(await listServerDocuments(accountId, 'orders')).toHaveLength(2);
});

test('Order Sent shows the number when its summary fails to load', async ({ page }) => {
  const accountId = await sendOrderWithoutSummary(page);

  const confirmationNumber = await readConfirmationNumber(page);
  expect(await listServerDocuments(accountId, 'orders')).toMatchObject([{ confirmationNumber }]);
  await expectNoAxeViolations(page);
});

test('Order Sent offers the summary that failed to load', async ({ page }) => {
  await sendOrderWithoutSummary(page);

  await page.getByRole('link', { name: 'Ver resumo do pedido' }).click();

  await expect(page.getByRole('region', { name: 'Resumo do pedido' })).toContainText('Total R$ 226,00');
});
