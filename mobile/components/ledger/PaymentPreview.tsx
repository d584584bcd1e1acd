import { sumBy } from '@freguesia/domain/arrays';
import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents, type Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInstalmentOrdinal } from '../../lib/ledger/instalmentLabels';
import { allocatePayment, type Allocation } from '../../lib/ledger/paymentAllocation';
import { formatSaleTitle } from '../../lib/ledger/saleLabels';
import { colors, radii, spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { MoneyText } from '../ui/MoneyText';

const MAX_ROW_COUNT = 4;

interface PaymentPreviewProps {
  receivables: readonly Receivable[];
  /** At most the balance of `receivables`. */
  amountCents: number;
}

/** Shows which instalments an amount pays, and what is left afterwards. */
export function PaymentPreview({ receivables, amountCents }: PaymentPreviewProps): ReactElement {
  const allocations = allocatePayment(receivables, amountCents);
  const hiddenAllocations = allocations.slice(MAX_ROW_COUNT);
  const remainingCents = calculateToReceiveCents(receivables) - amountCents;
  return (
    <View style={styles.preview}>
      {allocations.slice(0, MAX_ROW_COUNT).map((allocation) => (
        <AllocationRow key={`${allocation.sale.id}/${allocation.instalment.instalmentNumber}`} {...allocation} />
      ))}
      {hiddenAllocations.length > 0 && (
        <View style={styles.row}>
          <AppText style={styles.label}>Mais {formatCount(hiddenAllocations.length, 'parcela', 'parcelas')}</AppText>
          <MoneyText amountCents={sumBy(hiddenAllocations, ({ allocatedCents }) => allocatedCents)} />
        </View>
      )}
      <View style={[styles.row, styles.totalRow]}>
        <AppText variant="bodyStrong" color={remainingCents > 0 ? 'text' : 'accent'} style={styles.label}>
          {remainingCents > 0 ? 'Fica faltando' : 'Fica tudo pago'}
        </AppText>
        {remainingCents > 0 && <MoneyText amountCents={remainingCents} />}
      </View>
    </View>
  );
}

function AllocationRow({ sale, instalment, allocatedCents }: Allocation): ReactElement {
  const today = useToday();
  const remainingCents = instalment.balanceCents - allocatedCents;
  const ordinalText = sale.instalments.length > 1 ? `${formatInstalmentOrdinal(sale, instalment)} · ` : '';
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <AppText>{ordinalText + formatSaleTitle(sale, today)}</AppText>
        <AppText variant="caption" color={remainingCents > 0 ? 'muted' : 'accent'}>
          {remainingCents > 0 ? `Ainda falta ${formatMoney(remainingCents)}` : 'Fica paga'}
        </AppText>
      </View>
      <MoneyText amountCents={allocatedCents} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  totalRow: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.buttonBorder },
  label: { flex: 1 },
});
