import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import { createUniqueIdentity, seedAccount } from '@freguesia/dev/testing/seedAccount';
import { addDays, toCalendarDate } from '@freguesia/domain/calendarDate';
import { expect, test } from './support/fixtures';
import { listServerDocuments } from './support/serverDocuments';
import { signInWithEmail } from './support/signInPage';
import { placeOrder } from './support/storePage';
import { getDemoOptions, getStoreUrl } from './support/testEnvironment';

/** It lasts 45 days. */
const PRODUCT_NAME = 'Hidratante Castanha 400 ml';

test('a new reseller signs in, sells, is reminded of the repurchase and converts a web order', async ({
  page,
  createPage,
}) => {
  test.slow();
  // Seeding any account loads the demo brands.
  await seedAccount(buildEmptyAccount(getDemoOptions()));
  const { email, storeSlug } = createUniqueIdentity();
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const fillField = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text);
  const listDocuments = async (collectionName: string) =>
    listServerDocuments((await getAdminServices().auth.getUserByEmail(email)).uid, collectionName);

  await test.step('sign in and complete onboarding', async () => {
    await page.goto('/');
    await signInWithEmail(page, email);
    await fillField('Seu nome', 'Marta Quintela');
    await clickButton('Continuar');
    await fillField('Link da loja', storeSlug);
    await clickButton('Criar minha loja');
    await fillField('Número com DDD', '11 90000-0100');
    await clickButton('Continuar');
    await fillField('Sua chave Pix', '11 90000-0100');
    await fillField('Sua cidade', 'Recife');
    await clickButton('Continuar');
    await clickButton(/^Aurora/);
    await fillField('Seu desconto', '30');
    await clickButton('Adicionar marca');
    await clickButton('Começar');
    await expect(page.getByText('Nada pendente hoje')).toBeVisible();
  });

  await test.step('add a customer', async () => {
    await page.getByRole('tab', { name: 'Clientes' }).click();
    await clickButton('Nova cliente');
    await fillField('Nome', 'Paula Mendes');
    await fillField('Telefone', '(11) 90000-0155');
    await clickButton('Salvar cliente');
  });

  await test.step('record a sale from the catalog, 43 days ago, and see it in her history', async () => {
    await clickButton('Nova venda para Paula');
    await page.getByRole('searchbox').fill('hidratante castanha');
    await clickButton(new RegExp(`^${PRODUCT_NAME}`));
    await clickButton('Data da venda: Hoje');
    await clickButton('Outro dia');
    await page.getByLabel('Data escolhida').fill(addDays(toCalendarDate(Date.now()), -43));
    await clickButton('OK');
    await clickButton('Salvar venda');
    await expect(page.getByRole('button', { name: PRODUCT_NAME }).filter({ hasText: 'Paga' })).toContainText(
      'R$ 64,90',
    );
  });

  await test.step('see her under "Hora de repor" on Today', async () => {
    await clickButton('Voltar');
    await page.getByRole('tab', { name: 'Hoje' }).click();
    await expect(page.getByRole('heading', { name: 'Hora de repor' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Lembrar Paula/ })).toBeVisible();
  });

  await test.step('put the product in the store', async () => {
    await page.getByRole('tab', { name: 'Catálogo' }).click();
    await page.getByRole('searchbox').fill('20418');
    await clickButton(new RegExp(PRODUCT_NAME));
    await page.getByRole('switch', { name: /Mostrar na minha loja/ }).click();
    await expect.poll(() => listDocuments('storeItems')).toHaveLength(1);
    await clickButton('Voltar');
    await page.getByRole('tab', { name: 'Hoje' }).click();
  });

  await test.step("receive a shopper's order live", async () => {
    await placeOrder(await createPage(), getStoreUrl(storeSlug), {
      items: [{ productName: PRODUCT_NAME, quantity: 2 }],
    });
    await clickButton(/^1 pedido novo na loja/);
  });

  await test.step('convert the order once', async () => {
    await clickButton('Transformar em venda');
    await clickButton('Salvar venda');
    await expect(page.getByRole('button', { name: /Enviar código Pix/ })).toBeVisible();
    await expect.poll(() => listDocuments('orders')).toMatchObject([{ status: 'converted' }]);

    const [order] = await listDocuments('orders');
    await page.goto(`/sales/new?orderId=${order.id}`);
    await expect(page.getByText('Esse pedido já virou venda ou foi recusado.')).toBeVisible();
    expect((await listDocuments('sales')).filter(({ orderId }) => orderId)).toMatchObject([{ totalCents: 12_980 }]);
  });
});
