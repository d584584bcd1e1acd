import type { Order, OrderStatus } from '@freguesia/domain/documents/order';
import { formatMoney } from '@freguesia/domain/money';
import { formatPhone } from '@freguesia/domain/phone';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import { getShortName } from '@freguesia/domain/personName';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../lib/account/dataHooks';
import { useOrderCustomer, useOrderTimeLabel } from '../../lib/orders/orderHooks';
import { describeItemCount } from '../../lib/orders/orderLabels';
import { buildOrderSaleLines } from '../../lib/orders/orderSaleLines';
import { routes } from '../../lib/routes';
import { spacing, type Tone } from '../../lib/theme';
import { useSharing } from '../../lib/useSharing';
import { ProfitText } from '../ledger/ProfitText';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';
import { Notice } from '../ui/Notice';
import { ProductPhoto } from '../ui/ProductPhoto';
import { Section } from '../ui/Section';

const STATUS_BADGES: Record<OrderStatus, { label: string; tone: Tone }> = {
  new: { label: 'Novo', tone: 'accent' },
  converted: { label: 'Vendido', tone: 'neutral' },
  rejected: { label: 'Recusado', tone: 'danger' },
};

export function OrderSummary({ order }: { order: Order }): ReactElement {
  const catalog = useCatalog();
  const customer = useOrderCustomer(order);
  const timeLabel = useOrderTimeLabel(order);
  const { openWhatsapp } = useSharing();
  const badge = STATUS_BADGES[order.status];
  const isNew = order.status === 'new';

  return (
    <>
      <View style={styles.headline}>
        <Badge tone={badge.tone} label={isNew ? `${badge.label} · ${timeLabel}` : badge.label} />
        <MoneyText variant="headline" amountCents={order.totalCents} />
        {isNew && <ProfitText lines={buildOrderSaleLines(order, catalog)} discountCents={0} />}
      </View>
      <RowGroup>
        <ListRow
          title={order.shopperName}
          subtitle={`${formatPhone(order.shopperPhone)} · ${customer ? 'já é cliente' : 'cliente nova'}`}
          leading={<Avatar id={customer?.id ?? order.shopperPhone} name={order.shopperName} />}
          action={
            <IconButton
              icon="message-circle"
              tone="accent"
              label="Abrir conversa no WhatsApp"
              onPress={() => openWhatsapp(order.shopperPhone)}
            />
          }
          onPress={customer ? () => router.navigate(routes.customer(customer.id)) : undefined}
        />
        {order.note ? <AppText color="muted" selectable style={styles.note}>{`“${order.note}”`}</AppText> : null}
      </RowGroup>
      <Section title={describeItemCount(order)}>
        <RowGroup>
          {order.lines.map((line) => (
            <ListRow
              key={line.productRef}
              title={line.name}
              subtitle={`${line.quantity} × ${formatMoney(line.unitPriceCents)}`}
              leading={<ProductPhoto url={catalog.get(line.productRef)?.thumbnailUrl} size={52} />}
              trailing={<MoneyText amountCents={calculateSubtotalCents([line])} />}
            />
          ))}
        </RowGroup>
      </Section>
      {isNew && !customer && (
        <Notice
          icon="user-plus"
          message={`${getShortName(order.shopperName) || order.shopperName} entra nas suas clientes ao salvar a venda.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  note: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
