import type { Customer } from '@freguesia/domain/documents/customer';
import type { Order, OrderStatus } from '@freguesia/domain/documents/order';
import { useSyncState } from '../account/syncHooks';
import { findCustomerByPhone } from '../selectors/customerSelectors';
import { selectOrders } from '../selectors/orderSelectors';
import { useNow } from '../useNow';
import { describeOrderTime } from './orderLabels';

const TIME_LABEL_INTERVAL_MS = 30_000;

export function useOrders(status: OrderStatus): readonly Order[] {
  return useSyncState(({ collections }) => selectOrders(collections, status));
}

/** Returns the customer who has the shopper's phone, if any. */
export function useOrderCustomer(order: Order): Customer | null {
  return useSyncState(({ collections }) => findCustomerByPhone(collections, order.shopperPhone, order.shopperName));
}

export function useOrderTimeLabel(order: Order): string {
  return describeOrderTime(order.createdAt, useNow(TIME_LABEL_INTERVAL_MS));
}
