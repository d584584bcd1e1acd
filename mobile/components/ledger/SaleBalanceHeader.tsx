import type { Sale } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculateBalanceCents, calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCustomer } from '../../lib/account/dataHooks';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { spacing } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { MoneyText } from '../ui/MoneyText';
import { ProgressBar } from '../ui/ProgressBar';
import { SyncMark } from '../sync/SyncMark';

export function SaleBalanceHeader({ sale }: { sale: Sale }): ReactElement {
  const customerName = getCustomerName(useCustomer(sale.customerId));
  const paidCents = calculatePaidCents(sale);
  const balanceCents = calculateBalanceCents(sale);
  const isOpen = balanceCents > 0;
  const isGift = sale.totalCents === 0;

  return (
    <View style={styles.header}>
      <View style={styles.customerLine}>
        <AppText variant="caption" color="muted" align="center">
          {isGift ? `Para ${customerName}` : `${customerName} ${isOpen ? 'ainda deve' : 'pagou'}`}
        </AppText>
        <SyncMark collection="sales" documentId={sale.id} />
      </View>
      <MoneyText variant="headline" amountCents={isOpen ? balanceCents : paidCents} />
      {isOpen ? (
        <View style={styles.progress}>
          <ProgressBar label="Parte já paga" fraction={paidCents / sale.totalCents} />
          <AppText variant="caption" color="muted" align="center">
            {paidCents > 0
              ? `Pagou ${formatMoney(paidCents)} de ${formatMoney(sale.totalCents)}`
              : 'Nenhum pagamento até agora'}
          </AppText>
        </View>
      ) : (
        <Badge tone="accent" label={isGift ? 'Brinde' : 'Tudo pago'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: spacing.xs },
  customerLine: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%', marginBottom: spacing.xs },
  progress: { gap: spacing.sm, width: 240, marginTop: spacing.sm },
});
