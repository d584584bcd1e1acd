import { groupBy } from '@freguesia/domain/arrays';
import type { Collections, StoredDocument } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import { getShortName } from '@freguesia/domain/personName';
import { normalizeSearchText } from '@freguesia/domain/text';
import { createDerivedMapSelector } from './incrementalSelector';
import { findLiveDocument, listLiveDocuments } from './liveDocuments';
import { memoizeSelector } from './memoizeSelector';

export type CustomerCollection = Pick<Collections, 'customers'>;

const DELETED_CUSTOMER_NAME = 'Cliente removida';

/** Returns the id of the customer that `customerId` was merged into, or `customerId` itself. */
export function resolveCustomerId({ customers }: CustomerCollection, customerId: string): string {
  // Two phones can merge two customers into each other, which forms a cycle.
  const visitedIds: string[] = [];
  let currentId = customerId;
  while (!visitedIds.includes(currentId)) {
    const document = customers.get(currentId);
    if (!document || !isTombstone(document) || !document.mergedIntoCustomerId) break;
    visitedIds.push(currentId);
    currentId = document.mergedIntoCustomerId;
  }
  return currentId;
}

/** Returns the tombstones that `resolveCustomerId` follows. The map keeps its identity until the next merge. */
export const selectMergedCustomers = createDerivedMapSelector((document: StoredDocument<'customers'>) =>
  isTombstone(document) && document.mergedIntoCustomerId ? document : undefined,
);

/** Follows merges. Returns null for a deleted or unknown customer. */
export function findCustomer(collections: CustomerCollection, customerId: string): Customer | null {
  return findLiveDocument(collections.customers, resolveCustomerId(collections, customerId));
}

export function getCustomerName(customer: Customer | null): string {
  return customer?.name ?? DELETED_CUSTOMER_NAME;
}

const listCustomers = memoizeSelector((customers: Collections['customers']) => listLiveDocuments(customers));

export function selectCustomers({ customers }: CustomerCollection): readonly Customer[] {
  return listCustomers(customers);
}

const groupCustomersByPhone = memoizeSelector((customers: readonly Customer[]) =>
  groupBy(customers, (customer) => customer.phone),
);

/** Oldest first. People of one household can share a phone. */
export function listPhoneOwners(collections: CustomerCollection, phone: string): Customer[] {
  const owners = groupCustomersByPhone(selectCustomers(collections)).get(phone) ?? [];
  return [...owners].sort((left, right) => left.createdAt - right.createdAt);
}

/** Returns the owner of `phone` who has the first name in `name`, or else the oldest. */
export function findCustomerByPhone(collections: CustomerCollection, phone: string, name: string): Customer | null {
  const getNameKey = (fullName: string): string => normalizeSearchText(getShortName(fullName));
  const owners = listPhoneOwners(collections, phone);
  return owners.find((owner) => getNameKey(owner.name) === getNameKey(name)) ?? owners[0] ?? null;
}
