import type { OrderStatus } from '@freguesia/domain/documents/order';
import { useState, type ReactElement } from 'react';
import { OrderCard } from '../../../components/orders/OrderCard';
import { OrdersEmptyState } from '../../../components/orders/OrdersEmptyState';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { ChipGroup, ChipScroller } from '../../../components/ui/Chip';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../../components/ui/ScreenTitle';
import { CardSeparator, VirtualList } from '../../../components/ui/VirtualList';
import { useOrders } from '../../../lib/orders/orderHooks';

export default function OrdersScreen(): ReactElement {
  const [status, setStatus] = useState<OrderStatus>('new');
  const orders = useOrders(status);
  const newCount = useOrders('new').length;

  return (
    <ScreenLayout header={<NavigationBar />}>
      <VirtualList
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderCard order={item} />}
        ItemSeparatorComponent={CardSeparator}
        emptyState={<OrdersEmptyState status={status} onShowNewOrders={() => setStatus('new')} />}
        header={
          <>
            <ScreenTitle
              title="Pedidos da loja"
              subtitle={newCount > 0 ? `${newCount} esperando você` : 'O que as clientes pedem pelo seu link'}
            />
            <SyncBanner />
            <ChipScroller>
              <ChipGroup<OrderStatus>
                label="Situação do pedido"
                value={status}
                onChange={setStatus}
                options={[
                  { value: 'new', label: newCount > 0 ? `Novos ${newCount}` : 'Novos' },
                  { value: 'converted', label: 'Vendidos' },
                  { value: 'rejected', label: 'Recusados' },
                ]}
              />
            </ChipScroller>
          </>
        }
      />
    </ScreenLayout>
  );
}
