import { buildDemoAccount } from '@freguesia/dev/demo/demoAccount';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listServerDocuments, readServerDocument } from './support/serverDocuments';
import { getDemoOptions } from './support/testEnvironment';

/** Sells one of Luana's usual products from the current tab, and returns the number of taps. */
async function sellToRecentCustomer(page: Page, methodLabel?: string) {
  const controls: Locator[] = [
    page.getByRole('button', { name: 'Nova venda', exact: true }),
    page.getByRole('dialog').getByRole('button', { name: /^Luana Dias/ }),
    page.getByRole('dialog').getByRole('button', { name: /R\$/ }).first(),
    ...(methodLabel ? [page.getByRole('radio', { name: methodLabel })] : []),
    page.getByRole('button', { name: 'Salvar venda' }),
  ];
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  for (const control of controls) {
    // A control below the fold would cost a scroll.
    await expect(control).toBeInViewport();
    await control.click();
  }
  await expect(page.getByText(/^Venda de .* salva$/)).toBeVisible();
  return page.evaluate(() => window.tapCount);
}

async function openDemo(openApp, path: string) {
  const accountData = buildDemoAccount(getDemoOptions());
  const { accountId } = await openApp(accountData, { path });
  const seededIds = new Set(accountData.sales.map(({ id }) => id));
  const listNewSales = async () =>
    (await listServerDocuments(accountId, 'sales')).filter(({ id }) => !seededIds.has(id));
  return { accountId, listNewSales };
}

for (const { method, methodLabel, expectedTapCount } of [
  { method: 'pix', expectedTapCount: 4 },
  { method: 'cash', methodLabel: 'Dinheiro', expectedTapCount: 5 },
]) {
  test(`a sale paid by ${method} to a recent customer takes ${expectedTapCount} taps`, async ({ page, openApp }) => {
    const { listNewSales } = await openDemo(openApp, '/sales');

    expect(await sellToRecentCustomer(page, methodLabel)).toBe(expectedTapCount);

    await expect.poll(listNewSales).toMatchObject([{ customerId: 'luana-dias', payments: [{ method }] }]);
  });
}

test('acceptance 12: a sale saved offline survives a restart and syncs once', async ({ page, context, openApp }) => {
  const { listNewSales } = await openDemo(openApp, '/sales');
  await expect(page.getByText('Quem me deve')).toBeVisible();
  await context.setOffline(true);
  await sellToRecentCustomer(page);
  await expect(page.getByText('Sem internet · 1 alteração salva no celular')).toBeVisible();

  // The preview's own files need the network, so only the backend stays unreachable during the restart.
  const appOrigin = new URL(page.url()).origin;
  await context.route(
    (url) => url.origin !== appOrigin,
    (route) => route.abort('internetdisconnected'),
  );
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Aguardando envio' })).toBeVisible();
  expect(await listNewSales()).toEqual([]);

  await context.setOffline(true);
  await context.unrouteAll();
  await context.setOffline(false);

  await expect(page.getByRole('img', { name: 'Aguardando envio' })).toBeHidden();
  expect(await listNewSales()).toHaveLength(1);
});

test('editing a sale keeps its payment and splits the rest again', async ({ page, openApp }) => {
  const { accountId } = await openDemo(openApp, '/sales/sale-carla-nunes-64/edit');

  await page.getByRole('button', { name: 'Diminuir Batom Cremoso Nude' }).click();
  await page.getByRole('button', { name: 'Salvar venda' }).click();

  await expect
    .poll(() => readServerDocument(`accounts/${accountId}/sales/sale-carla-nunes-64`))
    .toMatchObject({
      totalCents: 15_000,
      payments: [{ amountCents: 6330 }],
      instalments: [{ amountCents: 6330 }, { amountCents: 4335 }, { amountCents: 4335 }],
    });
});

test('the second tap of a double tap does not press the control that appears under it', async ({ page, openApp }) => {
  await openDemo(openApp, '/sales/new?customerId=luana-dias&productRefs=aurora_20418');

  // "Salvar venda" lies over the Catálogo and Vendas tabs.
  await page.getByRole('button', { name: 'Salvar venda' }).dblclick({ delay: 60 });

  await expect(page.getByText(/^Venda de .* salva$/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Hoje' })).toHaveAttribute('aria-selected', 'true');
});
