import type { SaleFields } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculateProfitCents } from '@freguesia/domain/sales/saleAmounts';
import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';

/** The profit or loss of a sale or an order. It says when lines without a cost are left out. */
export function ProfitText({ lines, discountCents }: Pick<SaleFields, 'lines' | 'discountCents'>): ReactElement | null {
  if (lines.length === 0) return null;
  const uncostedCount = lines.filter((line) => line.unitCostCents === null).length;
  if (uncostedCount === lines.length)
    return (
      <AppText variant="label" color="muted">
        Lucro: falta o custo
      </AppText>
    );

  const profitCents = calculateProfitCents({ lines, discountCents });
  const isLoss = profitCents < 0;
  const exclusionText = uncostedCount > 0 ? `\nFalta o custo de ${formatCount(uncostedCount, 'item', 'itens')}` : '';
  return (
    <AppText variant="label" color={isLoss ? 'danger' : 'accent'}>
      {`${isLoss ? 'Prejuízo' : 'Seu lucro'}: ${formatMoney(Math.abs(profitCents))}${exclusionText}`}
    </AppText>
  );
}
