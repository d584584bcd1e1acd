import type { Order } from '@freguesia/domain/documents/order';
import type { MutationDraft } from '../sync/syncState';

export function buildRejectOrderMutation(order: Order): MutationDraft {
  return {
    description: `Recusar o pedido nº ${order.confirmationNumber}`,
    writes: [{ type: 'resolveOrder', collection: 'orders', documentId: order.id, status: 'rejected' }],
  };
}

export function buildDeleteOrderMutation(order: Order): MutationDraft {
  return {
    description: `Excluir o pedido nº ${order.confirmationNumber}`,
    writes: [{ type: 'delete', collection: 'orders', documentId: order.id }],
  };
}
