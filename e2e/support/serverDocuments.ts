import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import type { DocumentData } from 'firebase-admin/firestore';

/** Returns the fields that Firestore holds at `documentPath`, such as `accounts/ID`. */
export async function readServerDocument(documentPath: string): Promise<DocumentData | undefined> {
  const snapshot = await getAdminServices().firestore.doc(documentPath).get();
  return snapshot.data();
}

/** Returns the documents of one of the account's collections, with their ids and including tombstones. */
export async function listServerDocuments(accountId: string, collectionName: string): Promise<DocumentData[]> {
  const snapshot = await getAdminServices().firestore.collection(`accounts/${accountId}/${collectionName}`).get();
  return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
}
