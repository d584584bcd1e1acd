import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMonthlyDues, useMonthTotals } from '../../lib/ledger/ledgerHooks';
import { formatMonthTitle } from '../../lib/ledger/periodLabels';
import { spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MoneyText } from '../ui/MoneyText';
import { ProgressBar } from '../ui/ProgressBar';

const COLLAPSED_MONTH_COUNT = 3;

/** Everything unpaid, split into what is overdue and what falls due in each coming month. */
export function ReceivablesForecast(): ReactElement {
  const { toReceiveCents, overdueCents } = useMonthTotals(useToday());
  const [isExpanded, setIsExpanded] = useState(false);
  const monthlyDues = useMonthlyDues();
  const visibleDues = isExpanded ? monthlyDues : monthlyDues.slice(0, COLLAPSED_MONTH_COUNT);

  return (
    <Card>
      <View style={styles.line}>
        <AppText variant="section">A receber</AppText>
        <MoneyText variant="section" amountCents={toReceiveCents} style={styles.amount} />
      </View>
      {overdueCents > 0 && (
        <ForecastBar label="Em atraso" amountCents={overdueCents} totalCents={toReceiveCents} isOverdue />
      )}
      {visibleDues.map(({ monthDate, amountCents }) => (
        <ForecastBar
          key={monthDate}
          label={formatMonthTitle(monthDate)}
          amountCents={amountCents}
          totalCents={toReceiveCents}
        />
      ))}
      {monthlyDues.length > COLLAPSED_MONTH_COUNT && (
        <Button
          variant="link"
          size="small"
          label={isExpanded ? 'Ver menos' : 'Ver todos os meses'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

interface ForecastBarProps {
  label: string;
  amountCents: number;
  totalCents: number;
  isOverdue?: boolean;
}

function ForecastBar({ label, amountCents, totalCents, isOverdue }: ForecastBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <AppText variant="caption" color={isOverdue ? 'danger' : 'muted'}>
          {label}
        </AppText>
        <MoneyText
          variant="smallButton"
          color={isOverdue ? 'danger' : 'text'}
          amountCents={amountCents}
          style={styles.amount}
        />
      </View>
      <ProgressBar
        label={`${label}, parte do total`}
        fraction={amountCents / totalCents}
        color={isOverdue ? 'danger' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  amount: { flexShrink: 0 },
  bar: { gap: spacing.xs },
  toggle: { marginVertical: -spacing.sm },
});
