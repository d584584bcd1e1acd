// A shopper's actions in the web store. Each works at phone and desktop widths.

import type { Locator, Page, Route } from '@playwright/test';

interface Shopper {
  name: string;
  /** As she types it. */
  phone: string;
  note?: string;
}

interface StoreOrder {
  items: { productName: string; quantity?: number }[];
  shopper?: Shopper;
}

const DEFAULT_SHOPPER: Shopper = { name: 'Renata Farias', phone: '(11) 90000-0177' };

export function getProductTiles(page: Page): Locator {
  return page.getByRole('list', { name: 'Produtos' }).getByRole('listitem');
}

export function getProductTile(page: Page, productName: string): Locator {
  return getProductTiles(page).filter({ has: page.getByText(productName, { exact: true }) });
}

export function getCartLines(page: Page): Locator {
  return page.getByRole('list', { name: 'Itens do carrinho' }).getByRole('listitem');
}

/** `productName` must be on the current page of results. */
export async function addToCart(page: Page, productName: string, quantity = 1): Promise<void> {
  const addButton = getProductTile(page, productName).getByRole('button', { name: 'Adicionar' });
  for (let clickCount = 0; clickCount < quantity; clickCount += 1) await addButton.click();
}

export async function searchStore(page: Page, searchText: string): Promise<void> {
  await page.getByRole('searchbox').fill(searchText);
  await page.waitForURL((url) => (url.searchParams.get('busca') ?? '') === searchText);
}

export async function openCheckout(page: Page): Promise<void> {
  await page
    .getByRole('link', { name: /^(Ver carrinho|Continuar)/ })
    .first()
    .click();
  await page.waitForURL('**/carrinho');
}

export async function fillCheckout(page: Page, { name, phone, note = '' }: Shopper = DEFAULT_SHOPPER): Promise<void> {
  await page.getByLabel('Seu nome').fill(name);
  await page.getByLabel('Seu WhatsApp').fill(phone);
  await page.getByLabel('Recado (opcional)').fill(note);
}

export async function submitCheckout(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Enviar pedido' }).click();
}

export function dropRequest(route: Route): Promise<void> {
  return route.abort();
}

/** The server handles the request, and the page gets a network failure. */
export async function dropReply(route: Route): Promise<void> {
  await route.fetch();
  await route.abort();
}

/** Submits the checkout, fails that request with `failRequest`, types `note` and submits again. */
export async function retryWithNote(
  page: Page,
  failRequest: (route: Route) => Promise<void>,
  note: string,
): Promise<void> {
  await page.route('**/orders', failRequest, { times: 1 });
  await submitCheckout(page);
  await page.getByText('Sem conexão').waitFor();
  await page.getByLabel('Recado (opcional)').fill(note);
  await page.getByRole('button', { name: 'Tentar de novo' }).click();
}

/** Waits for the Order Sent page. */
export function readConfirmationNumber(page: Page): Promise<string> {
  return page.locator('#confirmation-number').innerText();
}

/** Opens `storeUrl`, and stops at a filled checkout, one tap before the order is sent. */
export async function prepareOrder(page: Page, storeUrl: string, { items, shopper }: StoreOrder): Promise<void> {
  await page.goto(storeUrl);
  for (const { productName, quantity } of items) {
    if ((await getProductTile(page, productName).count()) === 0) await searchStore(page, productName);
    await addToCart(page, productName, quantity);
  }
  await openCheckout(page);
  await fillCheckout(page, shopper);
}

/** Sends `order` through the store at `storeUrl`, and returns its confirmation number. */
export async function placeOrder(page: Page, storeUrl: string, order: StoreOrder): Promise<string> {
  await prepareOrder(page, storeUrl, order);
  await submitCheckout(page);
  return readConfirmationNumber(page);
}
