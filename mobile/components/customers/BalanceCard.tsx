import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatMoney } from '@freguesia/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDatePhrase } from '../../lib/ledger/instalmentLabels';
import { useSheets } from '../../lib/overlays/sheetContext';
import type { CustomerBalance } from '../../lib/selectors/totalSelectors';
import { spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { ReceivePaymentSheet } from '../ledger/ReceivePaymentSheet';
import { useOpenCharge } from '../ledger/useOpenCharge';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';

interface BalanceCardProps {
  customerId: string;
  balance: CustomerBalance;
}

function describeBalance(balance: CustomerBalance, firstDueDate: CalendarDate, today: CalendarDate): string {
  if (balance.overdueCents === 0) return `Próxima ${formatDatePhrase(firstDueDate, today)}`;
  if (balance.overdueCents < balance.toReceiveCents) return `${formatMoney(balance.overdueCents)} em atraso`;
  return `Venceu ${formatDatePhrase(firstDueDate, today)}`;
}

/** Renders nothing when she owes nothing. */
export function BalanceCard({ customerId, balance }: BalanceCardProps): ReactElement | null {
  const { openSheet } = useSheets();
  const openCharge = useOpenCharge();
  const today = useToday();
  const firstDueDate = balance.receivables[0]?.instalment.dueDate;
  const isOverdue = balance.overdueCents > 0;
  if (!firstDueDate) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.part}>
        <AppText variant="bodyStrong">{`${formatMoney(balance.toReceiveCents)} em aberto`}</AppText>
        <AppText variant="caption" color={isOverdue ? 'danger' : 'muted'}>
          {describeBalance(balance, firstDueDate, today)}
        </AppText>
      </View>
      <View style={styles.part}>
        <ButtonRow>
          <Button
            size="small"
            variant={isOverdue ? 'primary' : 'soft'}
            label="Cobrar"
            onPress={() => openCharge({ customerId })}
          />
          <Button
            size="small"
            variant="secondary"
            label="Receber"
            onPress={() => openSheet(<ReceivePaymentSheet customerId={customerId} />)}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  part: { flexGrow: 1, maxWidth: '100%' },
});
