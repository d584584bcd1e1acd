import type { Order } from '@freguesia/domain/documents/order';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../lib/account/dataHooks';
import { useOrderCustomer, useOrderTimeLabel } from '../../lib/orders/orderHooks';
import { describeItemCount } from '../../lib/orders/orderLabels';
import { routes } from '../../lib/routes';
import { spacing } from '../../lib/theme';
import { SyncMark } from '../sync/SyncMark';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { CardSegment } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';
import { ProductPhoto } from '../ui/ProductPhoto';
import { Touchable } from '../ui/Touchable';

const PHOTO_SIZE = 56;
const MAX_PHOTO_COUNT = 4;

export function OrderCard({ order }: { order: Order }): ReactElement {
  const catalog = useCatalog();
  const customer = useOrderCustomer(order);
  const timeLabel = useOrderTimeLabel(order);
  const customerBadge = customer ? <Badge label="Já é cliente" /> : <Badge tone="accent" label="Cliente nova" />;

  return (
    <Touchable onPress={() => router.navigate(routes.order(order.id))}>
      <CardSegment isFirst isLast>
        <ListRow
          title={order.shopperName}
          titleMark={<SyncMark collection="orders" documentId={order.id} />}
          subtitle={`Nº ${order.confirmationNumber} · ${timeLabel}`}
          leading={<Avatar id={customer?.id ?? order.shopperPhone} name={order.shopperName} />}
          trailing={order.status === 'new' && customerBadge}
        />
        <View style={styles.summary}>
          <View style={styles.photos}>
            {order.lines.slice(0, MAX_PHOTO_COUNT).map(({ productRef }, index) => (
              <ProductPhoto key={index} url={catalog.get(productRef)?.thumbnailUrl} size={PHOTO_SIZE} />
            ))}
          </View>
          <View style={styles.total}>
            <MoneyText variant="section" amountCents={order.totalCents} />
            <AppText variant="caption" color="muted">
              {describeItemCount(order)}
            </AppText>
          </View>
        </View>
      </CardSegment>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14 },
  // Photos that do not fit wrap onto a second line, which is clipped.
  photos: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, height: PHOTO_SIZE, overflow: 'hidden' },
  total: { alignItems: 'flex-end' },
});
