import { buildDemoAccount } from '@freguesia/dev/demo/demoAccount';
import { DEV_PORTS, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { expect, test } from './support/fixtures';
import { readServerDocument } from './support/serverDocuments';
import { getDemoOptions } from './support/testEnvironment';

const CUSTOMER_ID = 'ana-beatriz-souza';
const CUSTOMER_PATH = `/customers/${CUSTOMER_ID}`;

/** Tests share the model stand-in, so each tells its requests apart by the customer's first name. */
function buildAccount(customerName: string, accountFields = {}) {
  const demo = buildDemoAccount(getDemoOptions());
  return {
    ...demo,
    orders: [],
    account: [{ ...demo.account[0], ...accountFields }],
    customers: demo.customers.map((customer) =>
      customer.id === CUSTOMER_ID ? { ...customer, name: customerName } : customer,
    ),
  };
}

async function listModelRequests(firstName: string) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${DEV_PORTS.model}/requests`);
  return (await response.json()).map((body) => JSON.stringify(body)).filter((body) => body.includes(firstName));
}

test('consent turns the assistant on and is recorded by the server', async ({ page, openApp }) => {
  const { accountId } = await openApp(buildAccount('Ana', { aiEnabled: false, aiConsentAt: null }), {
    path: '/profile',
  });

  await page.getByRole('switch', { name: /Usar a assistente/ }).click();
  await page.getByRole('button', { name: 'Autorizar' }).click();

  await expect(page.getByRole('switch', { name: /Usar a assistente/ })).toBeChecked();
  expect(await readServerDocument(`accounts/${accountId}`)).toMatchObject({
    aiEnabled: true,
    aiConsentAt: expect.any(Number),
  });
});

test('a message is written from her first name, edited and sent', async ({ page, openApp }) => {
  await openApp(buildAccount('Zuleica Bezerril'), { path: CUSTOMER_PATH });

  await page.getByRole('button', { name: 'Mensagem IA' }).click();
  await expect(page.getByRole('textbox', { name: 'Mensagem' })).toHaveValue(/Zuleica/);
  await page.getByRole('textbox', { name: 'Mensagem' }).fill('Editada');
  await page.getByRole('button', { name: 'Abrir no WhatsApp' }).click();

  await expect
    .poll(() => page.evaluate(() => window.preview.openedUrls))
    .toEqual(['https://api.whatsapp.com/send?phone=5511900000142&text=Editada']);
  expect(await listModelRequests('Zuleica')).toEqual([expect.not.stringContaining('Bezerril')]);
});

test('a suggested product opens a sale that is ready to save', async ({ page, openApp }) => {
  await openApp(buildAccount('Ana'), { path: CUSTOMER_PATH });

  await page.getByRole('radio', { name: 'Produtos que usa' }).click();
  await page.getByRole('button', { name: /O que oferecer agora/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Vender' }).click();
  await page.getByRole('button', { name: 'Salvar venda' }).click();

  await expect(page.getByText(/^Venda de .* salva$/)).toBeVisible();
});

test("the weekly summary has the week's amounts, then who bought what", async ({ page, openApp }) => {
  await openApp(buildAccount('Ana'), { path: '/profile' });

  await page.getByRole('button', { name: 'Resumo da semana' }).click();

  await expect(page.getByRole('textbox', { name: 'Mensagem' })).toHaveValue(
    /R\$\s[\d.]+,\d\d a receber\.\n\n\S+ levou /,
  );
});

test('acceptance 10: with the assistant off, a customer has no "Mensagem IA" and no request is made', async ({
  page,
  openApp,
}) => {
  const { accountId } = await openApp(buildAccount('Abigail'), { path: '/profile' });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.getByRole('switch', { name: /Usar a assistente/ }).click();
  await page.getByRole('button', { name: 'Voltar' }).click();
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await page.getByRole('button', { name: /^Abigail/ }).click();

  await expect(page.getByRole('button', { name: 'Ligar' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mensagem IA' })).toBeHidden();
  await expect.poll(() => readServerDocument(`accounts/${accountId}`)).toMatchObject({ aiEnabled: false });
  expect(requestUrls.filter((url) => url.endsWith('/assist'))).toEqual([]);
  expect(await listModelRequests('Abigail')).toEqual([]);
});
