import type { AccountData } from '@freguesia/dev/demo/accountData';
import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { addDays, toCalendarDate } from '@freguesia/domain/calendarDate';
import {
  createCustomerFixture,
  createOwnProductFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import type { Locator, Page } from '@playwright/test';
import { openSignedIn } from './support/appSession';
import { expect, test } from './support/fixtures';
import { listServerDocuments } from './support/serverDocuments';
import { getDemoOptions, getStoreUrl } from './support/testEnvironment';

const CUSTOMER = createCustomerFixture();
const PRODUCT = createOwnProductFixture({ name: 'Sabonete de Lavanda', priceCents: 1800, repurchaseDays: 30 });

/** The customer paid in cash, 28 days ago, for two of the product at a lower price than today's. */
function buildDueAccount(): AccountData {
  const sale = createSaleFixture({
    date: addDays(toCalendarDate(Date.now()), -28),
    method: 'cash',
    lines: [createSaleLineFixture({ productRef: PRODUCT.id, name: PRODUCT.name, quantity: 2, unitPriceCents: 1500 })],
    initialPayment: { paymentId: 'payment-1', amountCents: 3000, method: 'cash' },
  });
  return { ...buildEmptyAccount(getDemoOptions()), customers: [CUSTOMER], ownProducts: [PRODUCT], sales: [sale] };
}

function getCard(page: Page): Locator {
  return page.getByRole('group', { name: `Reposição de ${CUSTOMER.name}` });
}

test('a reminder becomes a message, then a sale, and its card clears', async ({ page, openApp }) => {
  const { accountId, storeSlug } = await openApp(buildDueAccount());
  await page.getByRole('button', { name: 'Ver lista: Hora de repor' }).click();
  await expect(page.getByText('1 cliente · cerca de R$ 36,00 em vendas')).toBeVisible();

  await test.step('the edited message opens in WhatsApp', async () => {
    await getCard(page).getByRole('button', { name: 'Lembrar' }).click();
    const messageField = page.getByRole('textbox', { name: 'Mensagem' });
    await expect(messageField).toHaveValue(/^Oi, Ana!.*Sabonete de Lavanda.*R\$\s18,00/);
    await messageField.fill(`${await messageField.inputValue()} Beijo & até já!`);
    await page.getByRole('button', { name: 'Abrir no WhatsApp' }).click();

    await expect(page.getByText('Tudo em dia')).toBeVisible();
    const [openedUrl = ''] = await page.evaluate(() => window.preview.openedUrls);
    const { searchParams } = new URL(openedUrl);
    expect(searchParams.get('phone')).toBe(CUSTOMER.phone);
    expect(searchParams.get('text')).toContain(`${getStoreUrl(storeSlug)} Beijo & até já!`);
  });

  await test.step('the repeat sale takes two taps from the card', async () => {
    await page.getByRole('radio', { name: 'Adiadas' }).click();
    await getCard(page).getByRole('button', { name: 'Vender de novo' }).click();
    await page.getByRole('button', { name: /^Salvar venda/ }).click();

    await expect
      .poll(() => listServerDocuments(accountId, 'sales'))
      .toContainEqual(expect.objectContaining({ customerId: CUSTOMER.id, method: 'cash', totalCents: 3600 }));
  });

  await test.step('after a restart, the card is gone and the sale is attributed', async () => {
    await page.goto('/repurchase');
    await expect(page.getByText('Seus lembretes renderam R$ 36,00 este mês')).toBeVisible();
    await expect(page.getByText('Tudo em dia')).toBeVisible();
    await page.getByRole('radio', { name: 'Adiadas' }).click();
    await expect(page.getByText('Nada adiado')).toBeVisible();
  });
});

test('a snooze on one phone is undone on another', async ({ page, openApp, createPage }) => {
  const { accountId } = await openApp(buildDueAccount(), { path: '/repurchase' });
  const otherPage = await createPage();
  await openSignedIn(otherPage, accountId, { path: '/repurchase' });
  await expect(getCard(otherPage)).toBeVisible();

  await getCard(page).getByRole('button', { name: 'Adiar' }).click();
  await page.getByRole('button', { name: '15 dias' }).click();
  await expect(page.getByText('Tudo em dia')).toBeVisible();
  await otherPage.getByRole('radio', { name: 'Adiadas' }).click();
  await getCard(otherPage).getByRole('button', { name: 'Voltar para a lista' }).click();

  await expect(getCard(page)).toBeVisible();
});
