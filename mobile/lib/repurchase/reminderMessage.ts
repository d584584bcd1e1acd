import { getProductName, type LatestPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { formatMoney } from '@freguesia/domain/money';
import { formatGreeting } from '@freguesia/domain/personName';
import type { RepurchaseTarget } from './repurchaseMutations';

/** No word agrees with a product's gender, which is unknown. A product that left the catalog has no price. */
export function buildReminderMessage({ customer, purchases }: RepurchaseTarget, storeUrl: string): string {
  const [firstPurchase] = purchases;
  const offer = firstPurchase && purchases.length === 1 ? buildSingleOffer(firstPurchase) : buildListOffer(purchases);
  return `${formatGreeting(customer.name)} Tudo bem? ${offer}\n\nSe preferir, é só pedir por aqui:\n${storeUrl}`;
}

function buildSingleOffer(purchase: LatestPurchase): string {
  const price = purchase.product ? ` Está ${formatMoney(purchase.product.priceCents)}.` : '';
  return `Ainda tem ${getProductName(purchase)}? Se estiver no finzinho, separo mais pra você.${price}`;
}

function buildListOffer(purchases: readonly LatestPurchase[]): string {
  const lines = purchases.map((purchase) => {
    const price = purchase.product ? `: ${formatMoney(purchase.product.priceCents)}` : '';
    return `• ${getProductName(purchase)}${price}`;
  });
  return ['Seus produtos devem estar no finzinho. Quer que eu separe pra você?', ...lines].join('\n');
}
