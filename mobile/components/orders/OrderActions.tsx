import type { Order } from '@freguesia/domain/documents/order';
import { formatMoney } from '@freguesia/domain/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCollection } from '../../lib/account/syncHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { navigateBack } from '../../lib/navigateBack';
import { buildRejectionMessage } from '../../lib/orders/orderLabels';
import { buildDeleteOrderMutation, buildRejectOrderMutation } from '../../lib/orders/orderMutations';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { findLiveDocument } from '../../lib/selectors/liveDocuments';
import { useServices } from '../../lib/servicesContext';
import { MessageSheet } from '../messages/MessageSheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { device } = useServices();
  const { openSheet } = useSheets();
  const saveMutation = useSaveMutation();
  const sale = findLiveDocument(useCollection('sales'), order.id);

  async function rejectOrder(): Promise<void> {
    const isConfirmed = await device.requestConfirmation({
      title: 'Recusar este pedido?',
      message: `O pedido de ${order.shopperName}, de ${formatMoney(order.totalCents)}, não poderá mais virar venda.`,
      confirmLabel: 'Recusar',
      isDestructive: true,
    });
    if (isConfirmed && (await saveMutation(buildRejectOrderMutation(order)))) {
      openSheet(
        <MessageSheet
          title="Avisar quem pediu"
          recipient={{ phone: order.shopperPhone }}
          initialText={buildRejectionMessage(order)}
        />,
      );
    }
  }

  async function deleteOrder(): Promise<void> {
    const isConfirmed = await device.requestConfirmation({
      title: 'Excluir este pedido?',
      message: 'O pedido some da lista, com o nome e o telefone de quem pediu. Não dá para desfazer.',
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await saveMutation(buildDeleteOrderMutation(order), { successMessage: 'Pedido excluído' });
  }

  if (sale)
    return <Button variant="secondary" label="Ver a venda" onPress={() => router.navigate(routes.sale(sale.id))} />;
  if (order.status !== 'new')
    return <Button variant="danger" icon="trash-2" label="Excluir pedido" onPress={deleteOrder} />;
  return (
    <ButtonRow>
      <Button variant="secondary" label="Recusar" onPress={rejectOrder} />
      <Button label="Transformar em venda" onPress={() => router.navigate(routes.newSale({ orderId: order.id }))} />
    </ButtonRow>
  );
}
