import { countDaysBetween } from '@freguesia/domain/calendarDate';
import type { CallableErrorCode } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { COLLECTION_SCHEMAS } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import { getFirstName } from '@freguesia/domain/personName';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { AssistantContext } from './assistantContext';
import type { Purchase } from './promptData';
import { redactProductName } from './redactProductName';
import { readLatestSales } from './saleQueries';

const MAX_PURCHASE_COUNT = 30;

interface CustomerHistory {
  firstName: string;
  /** The latest sale lines, newest first, already redacted. */
  purchases: Purchase[];
  purchasedProductRefs: string[];
  /** The customer's and the reseller's full names, for `redactProductName`. */
  personNames: string[];
}

/** Rejects with `customerMissing` when the customer is deleted or has not been synced. */
export async function readCustomerHistory(
  { account, accountReference, today }: AssistantContext,
  customerId: string,
): Promise<CustomerHistory> {
  const customer = await resolveCustomer(accountReference, customerId);
  if (!customer) throw new CodedError<CallableErrorCode>('customerMissing', `No customer has the id ${customerId}`);

  const customerIds = await listMergedCustomerIds(accountReference, customer.id);
  const sales = await readLatestSales(accountReference, customerIds, MAX_PURCHASE_COUNT);
  const lines = sales
    .flatMap((sale) => sale.lines.map((line) => ({ ...line, date: sale.date })))
    .slice(0, MAX_PURCHASE_COUNT);
  const personNames = [customer.name, account.displayName];
  return {
    firstName: getFirstName(customer.name),
    purchases: lines.map((line) => ({
      productName: redactProductName(line, personNames),
      quantity: line.quantity,
      daysAgo: Math.max(0, countDaysBetween(line.date, today)),
    })),
    purchasedProductRefs: [...new Set(lines.flatMap((line) => line.productRef ?? []))],
    personNames,
  };
}

/** Follows merges from `customerId` to the remaining customer. Returns null when there is none. */
export async function resolveCustomer(
  accountReference: DocumentReference,
  customerId: string,
): Promise<Customer | null> {
  // Two phones can merge a pair in opposite directions, which forms a cycle.
  const visitedIds = new Set<string>();
  let currentId: string | undefined = customerId;
  while (currentId && !visitedIds.has(currentId)) {
    visitedIds.add(currentId);
    const snapshot: DocumentSnapshot = await accountReference.collection('customers').doc(currentId).get();
    const fields = COLLECTION_SCHEMAS.customers.safeParse(snapshot.data()).data;
    if (fields && !isTombstone(fields)) return { ...fields, id: currentId };
    currentId = fields?.mergedIntoCustomerId;
  }
  return null;
}

/** Returns `customerId` and the ids of the customers merged into it, directly or through another. */
async function listMergedCustomerIds(accountReference: DocumentReference, customerId: string): Promise<string[]> {
  const { docs } = await accountReference.collection('customers').where('mergedIntoCustomerId', '==', customerId).get();
  const mergedIds = await Promise.all(docs.map(({ id }) => listMergedCustomerIds(accountReference, id)));
  return [customerId, ...mergedIds.flat()];
}
