import { sumBy } from '../arrays';
import type { SaleFields, SaleLine } from '../documents/sale';

type PricedLine = Pick<SaleLine, 'quantity' | 'unitPriceCents'>;

export function calculateSubtotalCents(lines: readonly PricedLine[]): number {
  return sumBy(lines, (line) => line.quantity * line.unitPriceCents);
}

/** Leaves out the lines without a cost, together with their share of `discountCents`. */
export function calculateProfitCents({ lines, discountCents }: Pick<SaleFields, 'lines' | 'discountCents'>): number {
  const revenueCents = calculateSubtotalCents(lines.filter((line) => line.unitCostCents !== null));
  const costCents = sumBy(lines, (line) => line.quantity * (line.unitCostCents ?? 0));
  const discountShareCents =
    revenueCents === 0 ? 0 : Math.round((discountCents * revenueCents) / calculateSubtotalCents(lines));
  return revenueCents - discountShareCents - costCents;
}
