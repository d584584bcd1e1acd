import type { Customer } from '@freguesia/domain/documents/customer';
import { selectCustomers, type CustomerCollection } from '../selectors/customerSelectors';
import { buildSearchKeys, selectCustomerIndex } from './customerSearch';

export function findOtherPhoneOwner(
  collections: CustomerCollection,
  phone: string,
  excludedCustomerId: string,
): Customer | null {
  return selectCustomers(collections).find((other) => other.phone === phone && other.id !== excludedCustomerId) ?? null;
}

/** Returns another customer with her phone, or else one with her name, unless their phones tell them apart. */
export function findLikelyDuplicate(collections: CustomerCollection, customer: Customer): Customer | null {
  const phoneOwner = customer.phone && findOtherPhoneOwner(collections, customer.phone, customer.id);
  if (phoneOwner) return phoneOwner;

  const nameKey = buildSearchKeys(customer).sortKey;
  const namesake = selectCustomerIndex(collections).find(
    ({ sortKey, customer: other }) =>
      sortKey === nameKey && other.id !== customer.id && !(other.phone && customer.phone),
  );
  return namesake?.customer ?? null;
}
