import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatDiscountPct } from '@freguesia/domain/discountPct';
import { calculateMargin } from '@freguesia/domain/margin';
import { formatMoney } from '@freguesia/domain/money';
import { formatCount } from '@freguesia/domain/text';

interface Figure {
  label: string;
  value: string;
  color?: 'accent' | 'danger';
}

interface MarginDescription {
  label: 'Lucro' | 'Prejuízo';
  amountText: string;
  percentText: string;
  color: 'accent' | 'danger';
}

const UNKNOWN_VALUE = '—';

export function formatProductCount(productCount: number): string {
  return formatCount(productCount, 'produto', 'produtos');
}

/** "Aurora · cód. 20418". */
export function describeProductOrigin({ brand, code }: CatalogProduct): string {
  return code === null ? getBrandLabel(brand) : `${getBrandLabel(brand)} · cód.\u00a0${code}`;
}

export function getBrandLabel(brand: string | null): string {
  return brand ?? 'Meu produto';
}

export function hasPriceOverride({ priceCents, listPriceCents }: CatalogProduct): boolean {
  return priceCents !== listPriceCents;
}

export function getListPriceLabel({ networkId }: CatalogProduct): string {
  return networkId === null ? 'Preço normal' : 'Preço da revista';
}

/** "Preço da revista: R$ 64,90". */
export function describeListPrice(product: CatalogProduct): string {
  return `${getListPriceLabel(product)}: ${formatMoney(product.listPriceCents)}`;
}

/** Returns null without a cost. */
export function describeMargin(priceCents: number, costCents: number | null): MarginDescription | null {
  const margin = calculateMargin(priceCents, costCents);
  if (!margin) return null;
  const isLoss = margin.marginCents < 0;
  return {
    label: isLoss ? 'Prejuízo' : 'Lucro',
    amountText: formatMoney(Math.abs(margin.marginCents)),
    percentText: `${formatDiscountPct(Math.round(Math.abs(margin.marginPct) * 10) / 10)}%`,
    color: isLoss ? 'danger' : 'accent',
  };
}

export function listProductFigures({ priceCents, costCents }: CatalogProduct, costsHidden: boolean): Figure[] {
  const price = { label: 'Preço', value: formatMoney(priceCents) };
  if (costsHidden) return [price];
  const cost = { label: 'Você paga', value: costCents === null ? UNKNOWN_VALUE : formatMoney(costCents) };
  const margin = describeMargin(priceCents, costCents);
  if (!margin) return [price, cost, { label: 'Lucro', value: UNKNOWN_VALUE }];
  return [
    price,
    cost,
    { label: `${margin.label} · ${margin.percentText}`, value: margin.amountText, color: margin.color },
  ];
}
