import type { Customer } from '@freguesia/domain/documents/customer';
import { parsePhone } from '@freguesia/domain/phone';
import { useMemo } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { selectRepurchaseStates } from '../repurchase/purchaseSelectors';
import { useToday } from '../useToday';
import { countCustomersByFilter, selectCustomersDueForRepurchase, type CustomerCounts } from './customerFilters';
import { listCustomerGroups, type CustomerListOptions, type ListGroup } from './customerList';
import { buildCustomerProfile, type CustomerProfile } from './customerProfile';
import type { IndexedCustomer } from './customerSearch';
import { findOtherPhoneOwner } from './duplicateCustomers';

export function useCustomerCounts(): CustomerCounts {
  const collections = useSyncState((state) => state.collections);
  return countCustomersByFilter(collections, useCatalog(), useToday());
}

export function useCustomerGroups(options: CustomerListOptions): ListGroup<IndexedCustomer>[] {
  const collections = useSyncState((state) => state.collections);
  const catalog = useCatalog();
  const today = useToday();
  return useMemo(
    () => listCustomerGroups(collections, catalog, today, options),
    [collections, catalog, today, options],
  );
}

export function useIsDueForRepurchase(customerId: string): boolean {
  const collections = useSyncState((state) => state.collections);
  const states = selectRepurchaseStates(collections, useCatalog(), useToday());
  return selectCustomersDueForRepurchase(states).has(customerId);
}

export function useCustomerProfile(customerId: string): CustomerProfile | null {
  const collections = useSyncState((state) => state.collections);
  const catalog = useCatalog();
  const today = useToday();
  return useMemo(
    () => buildCustomerProfile(collections, catalog, customerId, today),
    [collections, catalog, customerId, today],
  );
}

/** Returns the customer, other than `excludedCustomerId`, who has the number typed in `phoneText`. */
export function useOtherPhoneOwner(phoneText: string, excludedCustomerId?: string): Customer | null {
  const phone = parsePhone(phoneText);
  return useSyncState(({ collections }) =>
    'value' in phone ? findOtherPhoneOwner(collections, phone.value, excludedCustomerId) : null,
  );
}
