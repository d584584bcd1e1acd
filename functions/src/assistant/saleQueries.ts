import type { Period } from '@freguesia/domain/calendarDate';
import { COLLECTION_SCHEMAS } from '@freguesia/domain/documents/collections';
import { saleSchema, type Sale } from '@freguesia/domain/documents/sale';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import { compareText } from '@freguesia/domain/text';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';

export async function readPeriodSales(accountReference: DocumentReference, period: Period): Promise<Sale[]> {
  const { docs } = await buildSalesQuery(accountReference)
    .where('date', '>=', period.startDate)
    .where('date', '<=', period.endDate)
    .get();
  return docs.flatMap((snapshot) => parseSale(snapshot) ?? []);
}

/**
 * Returns up to `maxCount` sales of each of `customerIds`, newest first.
 * Needs the composite index on `sales`: `customerId` ascending, `date` descending.
 */
export async function readLatestSales(
  accountReference: DocumentReference,
  customerIds: readonly string[],
  maxCount: number,
): Promise<Sale[]> {
  const latestSales = buildSalesQuery(accountReference).orderBy('date', 'desc').limit(maxCount);
  const results = await Promise.all(customerIds.map((id) => latestSales.where('customerId', '==', id).get()));
  return results
    .flatMap(({ docs }) => docs.flatMap((snapshot) => parseSale(snapshot) ?? []))
    .sort((left, right) => compareText(right.date, left.date) || right.createdAt - left.createdAt);
}

/** Leaves out the sync fields. */
function buildSalesQuery(accountReference: DocumentReference): Query {
  return accountReference.collection('sales').select(...Object.keys(saleSchema.shape));
}

/** Returns null for a tombstone, and for an invalid sale, which the app leaves out too. */
function parseSale(snapshot: DocumentSnapshot): Sale | null {
  const fields = COLLECTION_SCHEMAS.sales.safeParse(snapshot.data()).data;
  return fields && !isTombstone(fields) ? { ...fields, id: snapshot.id } : null;
}
