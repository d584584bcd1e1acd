import type { Customer } from '@freguesia/domain/documents/customer';
import { parsePhone } from '@freguesia/domain/phone';
import { useMemo } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { useToday } from '../useToday';
import { selectEntriesByFilter, type EntriesByFilter } from './customerList';
import { buildCustomerProfile, type CustomerProfile } from './customerProfile';
import { findOtherPhoneOwner } from './duplicateCustomers';

export function useEntriesByFilter(): EntriesByFilter {
  // Selected while rendering, so that the tab computes nothing while it is frozen in the background.
  const collections = useSyncState((state) => state.collections);
  return selectEntriesByFilter(collections, useCatalog(), useToday());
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
export function useOtherPhoneOwner(phoneText: string, excludedCustomerId: string): Customer | null {
  const phone = parsePhone(phoneText);
  return useSyncState(({ collections }) =>
    'value' in phone ? findOtherPhoneOwner(collections, phone.value, excludedCustomerId) : null,
  );
}
