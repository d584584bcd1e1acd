import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SaleFormScreen } from '../../../components/saleForm/SaleFormScreen';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { useCollection } from '../../../lib/account/syncHooks';
import { useNewSaleForm } from '../../../lib/saleForm/useNewSaleForm';
import { findLiveDocument } from '../../../lib/selectors/liveDocuments';

export default function NewSaleScreen(): ReactElement {
  const { customerId, productRefs, orderId } = useLocalSearchParams<{
    customerId?: string;
    productRefs?: string;
    orderId?: string;
  }>();
  const orders = useCollection('orders');
  // Read once, since saving converts the order while this screen is still mounted.
  const [order] = useState(orderId ? findLiveDocument(orders, orderId) : null);
  const form = useNewSaleForm({ customerId, productRefs: productRefs?.split(',') }, order);

  if (orderId && order?.status !== 'new')
    return <NotFoundScreen title="Pedido já respondido" message="Esse pedido já virou venda ou foi recusado." />;
  return <SaleFormScreen title={order ? `Venda do pedido ${order.confirmationNumber}` : 'Nova venda'} form={form} />;
}
