import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatShortDate } from '@freguesia/domain/dateFormat';
import { formatMoney } from '@freguesia/domain/money';
import { formatInteger } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isWithinLeadTime } from '../../lib/customers/customerProfile';
import { formatDatePhrase } from '../../lib/ledger/instalmentLabels';
import { useSheets } from '../../lib/overlays/sheetContext';
import type { ProductUsage } from '../../lib/repurchase/repurchaseSelectors';
import { routes } from '../../lib/routes';
import { spacing, type Tone } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { SaleLinePhoto } from '../ledger/SaleLinePhoto';
import { RepurchaseIntervalSheet } from '../repurchase/RepurchaseIntervalSheet';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

function describePurchases({ purchaseCount, lastDate, lastPriceCents }: ProductUsage, today: CalendarDate): string {
  const lastPurchaseText = `${formatDatePhrase(lastDate, today)}, por ${formatMoney(lastPriceCents)}`;
  return purchaseCount === 1
    ? `1 vez, ${lastPurchaseText}`
    : `${formatInteger(purchaseCount)} vezes, a última ${lastPurchaseText}`;
}

function getRepurchaseBadge(
  { dueDate, isDismissed }: ProductUsage,
  today: CalendarDate,
): { label: string; tone?: Tone } {
  if (isDismissed) return { label: 'Não usa mais' };
  if (dueDate === null) return { label: 'Sem lembrete' };
  return {
    label:
      dueDate < today ? `Repor desde ${formatShortDate(dueDate, today)}` : `Repor ${formatDatePhrase(dueDate, today)}`,
    tone: isWithinLeadTime(dueDate, today) ? 'warning' : 'neutral',
  };
}

export function ProductUsageRow({ customerId, usage }: { customerId: string; usage: ProductUsage }): ReactElement {
  const { openSheet } = useSheets();
  const today = useToday();
  const { productRef, name } = usage;

  return (
    <>
      <ListRow
        title={name}
        subtitle={describePurchases(usage, today)}
        leading={<SaleLinePhoto line={usage.lastLine} />}
        onPress={() => openSheet(<RepurchaseIntervalSheet customerId={customerId} productRef={productRef} />)}
      />
      <View style={styles.footer}>
        <Badge {...getRepurchaseBadge(usage, today)} style={styles.badge} />
        <Button
          size="small"
          variant="secondary"
          label="Vender de novo"
          accessibilityLabel={`Vender de novo: ${name}`}
          onPress={() => router.navigate(routes.newSale({ customerId, productRefs: [productRef] }))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
  },
  badge: { flexShrink: 1 },
});
