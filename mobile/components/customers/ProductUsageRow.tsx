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
import { spacing, type ColorName } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { SaleLinePhoto } from '../ledger/SaleLinePhoto';
import { RepurchaseIntervalSheet } from '../repurchase/RepurchaseIntervalSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

function describePurchases({ purchaseCount, lastDate, lastPriceCents }: ProductUsage, today: CalendarDate): string {
  const lastPurchaseText = `${formatDatePhrase(lastDate, today)}, por ${formatMoney(lastPriceCents)}`;
  return purchaseCount === 1
    ? `Comprou ${lastPurchaseText}`
    : `Comprou ${formatInteger(purchaseCount)} vezes\nA última ${lastPurchaseText}`;
}

function describeNextRepurchase(
  { dueDate, isDismissed }: ProductUsage,
  today: CalendarDate,
): { text: string; color: ColorName } {
  if (isDismissed) return { text: 'Não usa mais', color: 'subtle' };
  if (dueDate === null) return { text: 'Sem lembrete', color: 'subtle' };
  const dateText = dueDate < today ? `desde ${formatShortDate(dueDate, today)}` : formatDatePhrase(dueDate, today);
  return { text: `Repor ${dateText}`, color: isWithinLeadTime(dueDate, today) ? 'warning' : 'muted' };
}

export function ProductUsageRow({ customerId, usage }: { customerId: string; usage: ProductUsage }): ReactElement {
  const { openSheet } = useSheets();
  const today = useToday();
  const { productRef, name } = usage;
  const nextRepurchase = describeNextRepurchase(usage, today);

  return (
    <>
      <ListRow
        title={name}
        subtitle={describePurchases(usage, today)}
        leading={<SaleLinePhoto line={usage.lastLine} />}
        onPress={() => openSheet(<RepurchaseIntervalSheet customerId={customerId} productRef={productRef} />)}
      />
      <View style={styles.footer}>
        <AppText variant="label" color={nextRepurchase.color} style={styles.nextRepurchase}>
          {nextRepurchase.text}
        </AppText>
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
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
  },
  nextRepurchase: { flex: 1 },
});
