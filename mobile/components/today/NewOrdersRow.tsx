import type { Order } from '@freguesia/domain/documents/order';
import { formatCount } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '../../lib/routes';
import { describeNewOrders } from '../../lib/today/todayLabels';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

/** Opens the order, or the list when there are several. */
export function NewOrdersRow({ orders }: { orders: readonly Order[] }): ReactElement | null {
  const [firstOrder] = orders;
  if (!firstOrder) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="shopping-bag" tone="accent" />}
        title={`${formatCount(orders.length, 'pedido novo', 'pedidos novos')} na loja`}
        subtitle={describeNewOrders(orders)}
        onPress={() => router.navigate(orders.length === 1 ? routes.order(firstOrder.id) : routes.orders)}
      />
    </RowGroup>
  );
}
