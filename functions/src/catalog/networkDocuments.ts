import { createHash } from 'node:crypto';
import { buildNetworkProductRef } from '@freguesia/domain/documents/catalog';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getNetworkReference(firestore: Firestore, networkId: string): DocumentReference {
  return firestore.collection('networks').doc(networkId);
}

export function getNetworkProductsCollection(firestore: Firestore, networkId: string): CollectionReference {
  return getNetworkReference(firestore, networkId).collection('products');
}

/**
 * Returns a document id that no other `code` has. A code with characters that an id cannot hold is hashed, behind an
 * underscore, which a code that is used as it is never contains.
 */
export function buildProductId(networkId: string, code: string): string {
  const productKey = /^[A-Za-z0-9-]+$/.test(code)
    ? code
    : `_${createHash('sha256').update(code).digest('hex').slice(0, 32)}`;
  return buildNetworkProductRef(networkId, productKey);
}
