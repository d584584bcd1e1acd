import { buildMediaUrl } from '@freguesia/domain/storeUrls';
import { Bytes, doc, runTransaction, serverTimestamp, type Firestore, type Transaction } from 'firebase/firestore';
import { runWithTimeout } from '../lib/runWithTimeout';
import type { MediaStore } from '../lib/services';

const WRITE_TIMEOUT_MS = 45_000;

/**
 * Keeps each file as the bytes of `accounts/{accountId}/media/{key}`. The store function serves it as immutable,
 * so the rules refuse a second `put` of a key.
 */
export function createFirestoreMediaStore(firestore: Firestore, accountId: string, storeBaseUrl: string): MediaStore {
  const collectionPath = `accounts/${accountId}/media`;

  /** A transaction fails when offline, whereas `setDoc` and `deleteDoc` stay pending and are sent later. */
  async function commitWrite(addWrite: (transaction: Transaction) => void): Promise<void> {
    const commit = runTransaction(firestore, async (transaction) => addWrite(transaction), { maxAttempts: 1 });
    await runWithTimeout(commit, WRITE_TIMEOUT_MS);
  }

  function buildUrl(key: string): string {
    return buildMediaUrl(storeBaseUrl, accountId, key);
  }

  return {
    async put(key, file) {
      const fields = { bytes: Bytes.fromUint8Array(await file.readBytes()), updatedAt: serverTimestamp() };
      await commitWrite((transaction) => transaction.set(doc(firestore, collectionPath, key), fields));
      return buildUrl(key);
    },
    url: buildUrl,
    remove: (key) => commitWrite((transaction) => transaction.delete(doc(firestore, collectionPath, key))),
  };
}
