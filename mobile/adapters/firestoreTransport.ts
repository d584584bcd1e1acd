import { CodedError } from '@freguesia/domain/codedError';
import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore';
import type { Unsubscribe } from '../lib/services';
import type {
  DocumentKey,
  ListenRequest,
  PageSource,
  RemoteDocument,
  SyncTransaction,
  SyncTransport,
} from '../lib/sync/syncTransport';

const MICROS_PER_SECOND = 1_000_000;
const NANOS_PER_MICRO = 1000;
/** Without it, a snapshot that only turns `fromCache` false is not delivered. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertToTimestamp(micros: number): Timestamp {
  return new Timestamp(Math.floor(micros / MICROS_PER_SECOND), (micros % MICROS_PER_SECOND) * NANOS_PER_MICRO);
}

function convertToMicros({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / NANOS_PER_MICRO);
}

function buildRemoteDocument(id: string, { updatedAt, recentMutationIds, ...fields }: DocumentData): RemoteDocument {
  return {
    id,
    fields,
    updatedAtMicros: updatedAt instanceof Timestamp ? convertToMicros(updatedAt) : 0,
    recentMutationIds: Array.isArray(recentMutationIds) ? recentMutationIds : [],
  };
}

function wrapTransaction(transaction: Transaction, accountReference: DocumentReference): SyncTransaction {
  const getReference = (key: DocumentKey): DocumentReference =>
    key.collection === 'account' ? accountReference : doc(accountReference, key.collection, key.documentId);
  const getMutationReference = (mutationId: string): DocumentReference =>
    doc(accountReference, 'appliedMutations', mutationId);

  return {
    isMutationApplied: async (mutationId) => (await transaction.get(getMutationReference(mutationId))).exists(),
    async readDocument(key) {
      const snapshot = await transaction.get(getReference(key));
      return snapshot.exists() ? buildRemoteDocument(key.documentId, snapshot.data()) : undefined;
    },
    writeDocument(key, { fields, recentMutationIds }) {
      // Merging keeps any server-written account field that this version of the app does not know.
      const options = { merge: key.collection === 'account' };
      transaction.set(getReference(key), { ...fields, recentMutationIds, updatedAt: serverTimestamp() }, options);
    },
    markMutationApplied(mutationId) {
      transaction.set(getMutationReference(mutationId), { updatedAt: serverTimestamp() });
    },
  };
}

function listenToQuery(changesQuery: Query, { onDocuments, onError }: ListenRequest): Unsubscribe {
  // A `fromCache` snapshot is incomplete, but the SDK does not repeat its changes, so they wait for a server snapshot.
  const changedDocuments: RemoteDocument[] = [];
  return onSnapshot(changesQuery, LISTEN_OPTIONS, {
    next(snapshot) {
      for (const change of snapshot.docChanges()) {
        if (change.type !== 'removed') changedDocuments.push(buildRemoteDocument(change.doc.id, change.doc.data()));
      }
      if (!snapshot.metadata.fromCache) onDocuments(changedDocuments.splice(0));
    },
    error: onError,
  });
}

/** Closes the streams of `firestore`, and reopens them without a backoff. */
export function restartStreams(firestore: Firestore): void {
  // The SDK runs the two calls in order.
  void Promise.allSettled([disableNetwork(firestore), enableNetwork(firestore)]);
}

export function createFirestoreTransport(firestore: Firestore, accountId: string): SyncTransport {
  const accountReference = doc(firestore, 'accounts', accountId);
  let isDisconnected = false;

  function listenToAccount({ onDocuments, onError }: ListenRequest): Unsubscribe {
    return onSnapshot(accountReference, LISTEN_OPTIONS, {
      next(snapshot) {
        isDisconnected = snapshot.metadata.fromCache;
        if (isDisconnected) return;
        onDocuments(snapshot.exists() ? [buildRemoteDocument(ACCOUNT_DOCUMENT_ID, snapshot.data())] : []);
      },
      error: onError,
    });
  }

  function getCollectionPath(source: PageSource): string {
    if (source.collection === 'networks') return 'networks';
    if (source.collection === 'networkProducts') return `networks/${source.networkId}/products`;
    return `${accountReference.path}/${source.collection}`;
  }

  function buildChangesQuery(source: PageSource, sinceMicros: number): Query {
    return query(
      collection(firestore, getCollectionPath(source)),
      where('updatedAt', '>=', convertToTimestamp(sinceMicros)),
      orderBy('updatedAt'),
      orderBy(documentId()),
    );
  }

  return {
    async runTransaction(update) {
      try {
        return await runTransaction(
          firestore,
          (transaction) => update(wrapTransaction(transaction, accountReference)),
          {
            maxAttempts: 1,
          },
        );
      } catch (error) {
        const isDenied = error instanceof FirebaseError && error.code === 'permission-denied';
        throw isDenied ? new CodedError('permissionDenied', error.message) : error;
      }
    },
    async fetchPage({ source, sinceMicros, startAfter: lastDocument, pageSize }) {
      const position = lastDocument
        ? [startAfter(convertToTimestamp(lastDocument.updatedAtMicros), lastDocument.id)]
        : [];
      const snapshot = await getDocsFromServer(
        query(buildChangesQuery(source, sinceMicros), ...position, limit(pageSize)),
      );
      return snapshot.docs.map((document) => buildRemoteDocument(document.id, document.data()));
    },
    listen(request) {
      if (request.collection === 'account') return listenToAccount(request);
      return listenToQuery(buildChangesQuery({ collection: request.collection }, request.sinceMicros), request);
    },
    reconnect() {
      // In React Native the SDK gets no connectivity events, and its own backoff lasts up to a minute.
      if (isDisconnected) restartStreams(firestore);
    },
  };
}
