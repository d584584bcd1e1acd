import { sumBy } from '../arrays';
import type { SaleFields } from '../documents/sale';
import { calculateSubtotalCents } from './saleAmounts';
import { calculateBalanceCents, listInstalmentBalances } from './saleBalance';

/** Returns whether the lines, instalments and payments of `sale` agree with its total, to the cent. */
export function isSaleBalanced(sale: SaleFields): boolean {
  const instalments = listInstalmentBalances(sale);
  const linesMatchTotal =
    sale.kind === 'openingBalance'
      ? sale.lines.length === 0
      : calculateSubtotalCents(sale.lines) - sale.discountCents === sale.totalCents;
  return (
    linesMatchTotal &&
    new Set(instalments.map(({ instalmentNumber }) => instalmentNumber)).size === instalments.length &&
    sumBy(instalments, ({ amountCents }) => amountCents) === sale.totalCents &&
    sumBy(instalments, ({ balanceCents }) => balanceCents) === calculateBalanceCents(sale) &&
    instalments.every(({ balanceCents }) => balanceCents >= 0)
  );
}
