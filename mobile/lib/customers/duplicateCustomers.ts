import type { Customer } from '@freguesia/domain/documents/customer';
import { listPhoneOwners, type CustomerCollection } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { buildSearchKeys, selectCustomerIndex } from './customerSearch';

export function findOtherPhoneOwner(
  collections: CustomerCollection,
  phone: string,
  excludedCustomerId?: string,
): Customer | null {
  return listPhoneOwners(collections, phone).find((owner) => owner.id !== excludedCustomerId) ?? null;
}

const selectLikelyDuplicate = memoizeSelector((customers: CustomerCollection['customers'], customer: Customer) => {
  const phoneOwner = customer.phone && findOtherPhoneOwner({ customers }, customer.phone, customer.id);
  if (phoneOwner) return phoneOwner;

  const nameKey = buildSearchKeys(customer).sortKey;
  const namesake = selectCustomerIndex({ customers }).find(
    ({ sortKey, customer: other }) =>
      sortKey === nameKey && other.id !== customer.id && !(other.phone && customer.phone),
  );
  return namesake?.customer ?? null;
});

/** Returns another customer with her phone, or else one with her name, unless their phones tell them apart. */
export function findLikelyDuplicate({ customers }: CustomerCollection, customer: Customer): Customer | null {
  return selectLikelyDuplicate(customers, customer);
}
