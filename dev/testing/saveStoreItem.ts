import { randomUUID } from 'node:crypto';
import type { StoreItemFields } from '@freguesia/domain/documents/catalog';
import { getAccountReference } from '@freguesia/functions/src/shared/accountDocuments';
import { FieldValue } from 'firebase-admin/firestore';
import { getAdminServices } from './adminServices';

/** Merges `fields` into a store item together with a new `storeVersion`, as the app does. */
export async function saveStoreItem(
  accountId: string,
  productRef: string,
  fields: Partial<StoreItemFields>,
): Promise<void> {
  const { firestore } = getAdminServices();
  const accountReference = getAccountReference(firestore, accountId);
  const updatedAt = FieldValue.serverTimestamp();
  await firestore
    .batch()
    .set(accountReference.collection('storeItems').doc(productRef), { ...fields, updatedAt }, { merge: true })
    .update(accountReference, { storeVersion: randomUUID(), updatedAt })
    .commit();
}
