import { COLLECTION_SCHEMAS } from '@freguesia/domain/documents/collections';
import { AggregateField, FieldValue, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../dependencies';
import { findAccountIdBySlug, getAccountReference, readAccount } from '../shared/accountDocuments';
import { consumeRateLimit, releaseRateLimit } from '../shared/rateLimit';
import { readCatalog, readNetworks } from './firestoreCatalog';
import type { StoreRepository } from './storeRepository';

const MAX_CACHED_SLUG_COUNT = 10_000;

export function createFirestoreRepository(dependencies: Dependencies): StoreRepository {
  const { firestore } = dependencies;
  const getOrderReference = (accountId: string, orderId: string): DocumentReference =>
    getAccountReference(firestore, accountId).collection('orders').doc(orderId);
  // A slug never passes to another account, even after a deletion. An unknown slug is not cached.
  const accountIdsBySlug = new LRUCache<string, string>({
    max: MAX_CACHED_SLUG_COUNT,
    fetchMethod: (storeSlug) => findAccountIdBySlug(firestore, storeSlug),
  });

  return {
    findAccountId: (storeSlug) => accountIdsBySlug.fetch(storeSlug),
    readAccount: (accountId) => readAccount(firestore, accountId),
    readNetworks: (networkIds) => readNetworks(firestore, networkIds),
    readCatalog: (accountId, previousCatalog) => readCatalog(firestore, accountId, previousCatalog),
    consumeRateLimit: (rateLimit, entryId) => consumeRateLimit(dependencies, rateLimit, entryId),
    releaseRateLimit: (rateLimit, entryId) => releaseRateLimit(dependencies, rateLimit, entryId),

    // An aggregation is billed as one read per 1,000 documents.
    async readCatalogVersionSum() {
      const aggregation = firestore.collection('networks').aggregate({ sum: AggregateField.sum('catalogVersion') });
      return (await aggregation.get()).data().sum;
    },

    async readMedia(accountId, mediaKey) {
      const snapshot = await getAccountReference(firestore, accountId).collection('media').doc(mediaKey).get();
      return snapshot.get('bytes');
    },

    async readOrder(accountId, orderId) {
      const snapshot = await getOrderReference(accountId, orderId).get();
      return COLLECTION_SCHEMAS.orders.optional().parse(snapshot.data());
    },

    async insertOrder(accountId, orderId, order) {
      try {
        await getOrderReference(accountId, orderId).create({ ...order, updatedAt: FieldValue.serverTimestamp() });
        return true;
      } catch (error) {
        if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
        throw error;
      }
    },

    async deleteOrder(accountId, orderId) {
      await getOrderReference(accountId, orderId).delete();
    },
  };
}
