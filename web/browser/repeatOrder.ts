import { formatList } from '@freguesia/domain/text';
import { getQuantity, selectCartProduct, type CartLine } from '../cart';
import type { StoreProduct } from '../storeApi';
import { buildApiPath } from '../storePaths';
import { saveCart } from './cartStore';
import { delegateClick } from './dom';
import { basePath, storeSlug } from './pageSettings';
import { fetchText } from './requests';
import { readShopperState } from './shopperStorage';
import { showToast } from './toast';

const MAX_LISTED_NAME_COUNT = 2;

export function bindRepeatOrder(): void {
  delegateClick('[data-repeat-order]', async (button) => {
    button.setAttribute('aria-busy', 'true');
    await repeatLastOrder().catch(() =>
      showToast('Não deu para repetir o pedido. Confira a internet e tente de novo.'),
    );
    button.removeAttribute('aria-busy');
  });
}

/** Adds the last order's products that are still in the store, at their current prices. */
async function repeatLastOrder(): Promise<void> {
  const { lastOrderLines } = readShopperState();
  const repeatedLines = (await fetchCurrentProducts(lastOrderLines)).map((product) => ({
    ...selectCartProduct(product),
    quantity: getQuantity(lastOrderLines, product.productRef),
  }));
  // The shopper may have started another cart during the request.
  if (readShopperState().lines.length > 0) return;

  saveCart(repeatedLines);
  const missingNames = lastOrderLines
    .filter((line) => getQuantity(repeatedLines, line.productRef) === 0)
    .map((line) => line.name);
  showToast(
    missingNames.length === 0
      ? 'Seu último pedido está no carrinho, com os preços de hoje.'
      : `A loja não tem mais ${formatList(missingNames, MAX_LISTED_NAME_COUNT)}.`,
  );
}

async function fetchCurrentProducts(lines: readonly CartLine[]): Promise<StoreProduct[]> {
  const parameters = new URLSearchParams(lines.map((line) => ['ref', line.productRef]));
  const reply = JSON.parse(await fetchText(`${buildApiPath(basePath, storeSlug)}/products?${parameters}`));
  if (!reply.products) throw new Error(`The products request failed with errorCode ${reply.errorCode}`);
  return reply.products;
}
