import type { OrderStatus } from '@freguesia/domain/documents/order';
import type { ComponentProps, ReactElement } from 'react';
import { useShareStore } from '../../lib/account/useShareStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const EMPTY_STATES: Record<OrderStatus, ComponentProps<typeof EmptyState>> = {
  new: {
    icon: 'shopping-bag',
    title: 'Nenhum pedido novo',
    message: 'Mande o link da sua loja para as clientes. Os pedidos chegam aqui na hora.',
  },
  converted: {
    icon: 'check',
    tone: 'neutral',
    title: 'Nenhum pedido vendido',
    message: 'Os pedidos que você transformar em venda ficam aqui.',
  },
  rejected: {
    icon: 'slash',
    tone: 'neutral',
    title: 'Nenhum pedido recusado',
    message: 'Os pedidos que você recusar ficam aqui.',
  },
};

interface OrdersEmptyStateProps {
  status: OrderStatus;
  onShowNewOrders(): void;
}

export function OrdersEmptyState({ status, onShowNewOrders }: OrdersEmptyStateProps): ReactElement {
  const shareStore = useShareStore();
  return (
    <EmptyState {...EMPTY_STATES[status]}>
      {status === 'new' ? (
        <Button icon="share-2" label="Compartilhar loja" onPress={shareStore} />
      ) : (
        <Button variant="secondary" label="Ver os novos" onPress={onShowNewOrders} />
      )}
    </EmptyState>
  );
}
