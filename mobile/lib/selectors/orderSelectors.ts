import { groupBy } from '@freguesia/domain/arrays';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Order, OrderStatus } from '@freguesia/domain/documents/order';
import { listLiveDocuments } from './liveDocuments';
import { memoizeSelector } from './memoizeSelector';

const NO_ORDERS: readonly Order[] = [];

const groupOrdersByStatus = memoizeSelector((orders: Collections['orders']) => {
  const sortedOrders = listLiveDocuments(orders).sort((left, right) => right.createdAt - left.createdAt);
  return groupBy(sortedOrders, (order) => order.status);
});

/** Newest first. */
export function selectOrders({ orders }: Pick<Collections, 'orders'>, status: OrderStatus): readonly Order[] {
  return groupOrdersByStatus(orders).get(status) ?? NO_ORDERS;
}
