import { CANDLE } from '@freguesia/dev/testing/storeFixtures';
import { expect, test } from './support/fixtures';
import { COLOGNE, ORDER, seedStore } from './support/storeFixture';
import { addToCart, getCartLines, prepareOrder } from './support/storePage';

test('each store has its own cart', async ({ page }) => {
  await page.goto((await seedStore()).storeUrl);
  await addToCart(page, CANDLE.name);

  await page.goto(`${(await seedStore()).storeUrl}/carrinho`);

  await expect(page.getByRole('heading', { name: 'Seu carrinho está vazio' })).toBeVisible();
});

test('a stepper removes its line at zero', async ({ page }) => {
  await prepareOrder(page, (await seedStore()).storeUrl, ORDER);

  await page.getByRole('button', { name: `Diminuir ${COLOGNE.name}` }).click();

  await expect(getCartLines(page)).toHaveText([/Vela de Baunilha/]);
});

test('a double tap that removes a line leaves the next line', async ({ page }) => {
  const items = [{ productName: CANDLE.name }, { productName: COLOGNE.name }];
  await prepareOrder(page, (await seedStore()).storeUrl, { items });

  await page.getByRole('button', { name: `Diminuir ${CANDLE.name}` }).dblclick();

  await expect(getCartLines(page)).toHaveText([/Colônia/]);
});

test('checkout lets the browser fill in the name and the phone', async ({ page }) => {
  await prepareOrder(page, (await seedStore()).storeUrl, ORDER);

  await expect(page.getByLabel('Seu nome')).toHaveAttribute('autocomplete', 'name');
  await expect(page.getByLabel('Seu WhatsApp')).toHaveAttribute('autocomplete', 'tel');
});

test('markup in a product name stays text in the cart', async ({ page }) => {
  const productName = '"><b>Vela</b></script>';
  const { storeUrl } = await seedStore({ ownProducts: [{ ...CANDLE, name: productName }] });

  await prepareOrder(page, storeUrl, { items: [{ productName }] });

  await expect(getCartLines(page)).toContainText([productName]);
});
