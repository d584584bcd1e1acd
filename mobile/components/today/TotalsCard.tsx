import { splitCalendarDate } from '@freguesia/domain/calendarDate';
import { getMonthName } from '@freguesia/domain/dateFormat';
import { formatMoney } from '@freguesia/domain/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { routes } from '../../lib/routes';
import type { MonthTotals } from '../../lib/selectors/totalSelectors';
import { colors, sizes, spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { MoneyText } from '../ui/MoneyText';
import { Touchable } from '../ui/Touchable';

/** The month's money. Each figure opens the list behind it. */
export function TotalsCard({ totals }: { totals: MonthTotals }): ReactElement {
  const today = useToday();
  const receivedLabel = `Recebido em ${getMonthName(splitCalendarDate(today).month)}`;
  const stats = [
    { label: 'A receber', value: formatMoney(totals.toReceiveCents), route: routes.debtors },
    { label: 'Em atraso', value: formatMoney(totals.overdueCents), route: routes.debtors },
    { label: 'Lucro do mês', value: formatMoney(totals.profitCents), route: routes.sales(today) },
  ];

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${receivedLabel}: ${formatMoney(totals.receivedCents)}`}
        onPress={() => router.navigate(routes.sales(today))}
        style={styles.received}
      >
        <AppText variant="caption" color="accentLight">
          {receivedLabel}
        </AppText>
        <MoneyText variant="headline" color="inverse" maxFontSizeMultiplier={1} amountCents={totals.receivedCents} />
      </Touchable>
      <View style={styles.stats}>
        {stats.map(({ label, value, route }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${value}`}
            onPress={() => router.navigate(route)}
            style={styles.stat}
          >
            <AppText variant="caption" color="accentLight">
              {label}
            </AppText>
            <AppText variant="bodyStrong" color="inverse" style={styles.value}>
              {value}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 18,
    paddingTop: spacing.lg,
    paddingBottom: 6,
    borderRadius: 20,
    backgroundColor: colors.accentDark,
  },
  received: { paddingBottom: 6, borderBottomWidth: 1, borderColor: colors.accentDarkDivider },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.sm },
  stat: { flexGrow: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
