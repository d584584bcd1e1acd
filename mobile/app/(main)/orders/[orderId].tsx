import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderActions } from '../../../components/orders/OrderActions';
import { OrderSummary } from '../../../components/orders/OrderSummary';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { useCollection } from '../../../lib/account/syncHooks';
import { findLiveDocument } from '../../../lib/selectors/liveDocuments';

export default function OrderDetailScreen(): ReactElement {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const order = findLiveDocument(useCollection('orders'), orderId);
  if (!order) return <NotFoundScreen title="Pedido não encontrado" />;

  return (
    <ScreenLayout
      header={<NavigationBar title={`Pedido nº ${order.confirmationNumber}`} />}
      footer={<OrderActions order={order} />}
    >
      <ScrollContent>
        <OrderSummary order={order} />
      </ScrollContent>
    </ScreenLayout>
  );
}
