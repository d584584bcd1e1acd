import type { OrderStatus } from '@freguesia/domain/documents/order';
import type { ReactElement } from 'react';
import { useShareStore } from '../../lib/account/useShareStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function OrdersEmptyState({ status }: { status: OrderStatus }): ReactElement {
  const shareStore = useShareStore();
  switch (status) {
    case 'new':
      return (
        <EmptyState
          icon="shopping-bag"
          title="Nenhum pedido novo"
          message="Mande o link da sua loja para as clientes. Os pedidos chegam aqui na hora."
        >
          <Button icon="share-2" label="Compartilhar loja" onPress={shareStore} />
        </EmptyState>
      );
    case 'converted':
      return (
        <EmptyState
          icon="check"
          tone="neutral"
          title="Nenhum pedido vendido"
          message="Os pedidos que você transformar em venda ficam aqui."
        />
      );
    case 'rejected':
      return (
        <EmptyState
          icon="x"
          tone="neutral"
          title="Nenhum pedido recusado"
          message="Os pedidos que você recusar ficam aqui."
        />
      );
  }
}
