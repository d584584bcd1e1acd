import { buildDemoAccount } from '@freguesia/dev/demo/demoAccount';
import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { waitForErasure } from '@freguesia/dev/testing/waitForErasure';
import { openSignedIn } from './support/appSession';
import { expect, test } from './support/fixtures';
import { listServerDocuments } from './support/serverDocuments';
import { signInWithEmail } from './support/signInPage';
import { getDemoOptions, getStoreUrl } from './support/testEnvironment';

/** Without orders, the account's inbox holds only sign-in codes. */
function buildAccount() {
  return { ...buildDemoAccount(getDemoOptions()), orders: [] };
}

test('a new display name shows in the store', async ({ page, openApp, request }) => {
  const { storeSlug } = await openApp(buildEmptyAccount(getDemoOptions()), { path: '/profile' });

  await page.getByRole('button', { name: /Nome e WhatsApp/ }).click();
  await page.getByRole('textbox', { name: 'Seu nome' }).fill('Márcia Perfumes');
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect.poll(async () => (await request.get(getStoreUrl(storeSlug))).text()).toContain('Márcia Perfumes');
});

test('the export has a row for each customer', async ({ page, openApp }) => {
  const account = buildAccount();
  await openApp(account, { path: '/profile/export' });

  await page.getByRole('button', { name: /^Clientes/ }).click();

  const [file] = await page.evaluate(() => window.preview.sharedFiles);
  expect(file.text.split('\r\n')).toHaveLength(1 + account.customers.length);
});

test('after a sign-out, the next account sees nothing of the last', async ({ page, openApp }) => {
  const nextAccount = await seedAccount(buildEmptyAccount(getDemoOptions()));
  await openApp(buildAccount(), { path: '/profile' });

  await page.getByRole('button', { name: 'Sair da conta' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sair' }).click();
  await signInWithEmail(page, nextAccount.email);

  await expect(page.getByText('Nada pendente hoje')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ana Beatriz');
});

test('deleting the account signs out every phone, closes the store and frees the e-mail', async ({
  page,
  openApp,
  createPage,
  request,
}) => {
  const { accountId, email, storeSlug } = await openApp(buildAccount(), { path: '/profile/delete-account' });
  const secondPhone = await createPage();
  await openSignedIn(secondPhone, accountId);
  await expect(secondPhone.getByText('A receber')).toBeVisible();

  await page.getByRole('button', { name: 'Excluir minha conta' }).click();
  await page.getByRole('button', { name: 'Excluir tudo' }).click();

  await expect(secondPhone.getByText('Sua conta foi excluída.')).toBeVisible();
  expect(await (await request.get(getStoreUrl(storeSlug))).text()).toContain('Loja indisponível');
  await waitForErasure(accountId);
  expect(await listServerDocuments(accountId, 'customers')).toEqual([]);
  await signInWithEmail(page, email);
  await expect(page.getByText('Como você se chama?')).toBeVisible();
});
