import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents, type Receivable } from '@freguesia/domain/sales/ledgerTotals';
import type { ReactElement } from 'react';
import { describeDueReceivables, listDueReceivables } from '../../lib/ledger/debts';
import { useToday } from '../../lib/useToday';
import { ChipGroup } from '../ui/Chip';

interface AmountChipsProps {
  receivables: readonly Receivable[];
  amountCents: number | null;
  onChange(amountCents: number): void;
}

/** A choice between what is due and the full balance. Renders nothing when they are equal. */
export function AmountChips({ receivables, amountCents, onChange }: AmountChipsProps): ReactElement | null {
  const today = useToday();
  const dueReceivables = listDueReceivables(receivables, today);
  const dueCents = calculateToReceiveCents(dueReceivables);
  const balanceCents = calculateToReceiveCents(receivables);
  if (dueCents === balanceCents) return null;

  return (
    <ChipGroup
      label="Valor"
      value={amountCents}
      onChange={onChange}
      options={[
        { value: dueCents, label: `${describeDueReceivables(dueReceivables, today)} ${formatMoney(dueCents)}` },
        { value: balanceCents, label: `Tudo ${formatMoney(balanceCents)}` },
      ]}
    />
  );
}
