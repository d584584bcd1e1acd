import { CodedError } from '@freguesia/domain/codedError';
import { getProductNetworkId } from '@freguesia/domain/documents/catalog';
import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import type { PageRequest, RemoteDocument, SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import type { StoreApi } from 'zustand/vanilla';
import type { DatabaseWrite, MemoryDatabase, TableName } from './memoryDatabase';

/** A `stalled` server holds requests until the mode changes. With `refusingWrites`, its rules deny every write. */
export type ServerMode = 'online' | 'unreachable' | 'stalled' | 'refusingWrites';

type PagePosition = NonNullable<PageRequest['startAfter']>;

function comparePositions(first: PagePosition, second: PagePosition): number {
  return first.updatedAtMicros - second.updatedAtMicros || Number(first.id > second.id) - Number(first.id < second.id);
}

/** Behaves as the Firestore transport does: optimistic transactions, and listeners that resume after an outage. */
export function createMemoryTransport(
  database: MemoryDatabase,
  modeStore: StoreApi<ServerMode>,
  accountId: string,
): SyncTransport {
  function waitForModeChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = modeStore.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function reachServer(): Promise<void> {
    while (modeStore.getState() === 'stalled') await waitForModeChange();
    if (modeStore.getState() === 'unreachable') throw new CodedError('unreachable', 'The server is unreachable');
  }

  function allowsWrites(): boolean {
    const account = database.getTable(accountId, 'account').get(ACCOUNT_DOCUMENT_ID)?.fields ?? {};
    return 'status' in account && account.status === 'active' && modeStore.getState() !== 'refusingWrites';
  }

  return {
    async runTransaction(update) {
      const preconditions: (() => boolean)[] = [];
      const writes: DatabaseWrite[] = [];
      async function readDocument(tableName: TableName, id: string): Promise<RemoteDocument | undefined> {
        await reachServer();
        const table = database.getTable(accountId, tableName);
        const document = table.get(id);
        preconditions.push(() => table.get(id) === document);
        return document;
      }

      const result = await update({
        isMutationApplied: async (id) => (await readDocument('appliedMutations', id)) !== undefined,
        readDocument: (key) => readDocument(key.collection, key.documentId),
        writeDocument: (key, { fields, recentMutationIds }) =>
          writes.push({ tableName: key.collection, id: key.documentId, fields, recentMutationIds }),
        markMutationApplied: (id) =>
          writes.push({ tableName: 'appliedMutations', id, fields: {}, recentMutationIds: [] }),
      });
      await reachServer();
      if (writes.length > 0 && !allowsWrites()) throw new CodedError('permissionDenied', 'The rules deny the writes');
      if (!preconditions.every((isMet) => isMet())) throw new Error('A document changed after the transaction read it');
      database.commitWrites(accountId, writes);
      return result;
    },

    async fetchPage({ source, sinceMicros, startAfter, pageSize }) {
      await reachServer();
      return [...database.getTable(accountId, source.collection).values()]
        .filter(
          (document) =>
            document.updatedAtMicros >= sinceMicros &&
            (!startAfter || comparePositions(document, startAfter) > 0) &&
            (source.collection !== 'networkProducts' || getProductNetworkId(document.id) === source.networkId),
        )
        .sort(comparePositions)
        .slice(0, pageSize);
    },

    // Its listeners resume as soon as the mode allows, so it has no backoff to end.
    reconnect() {},

    listen({ collection, sinceMicros, onDocuments }) {
      const table = database.getTable(accountId, collection);
      const isMatch = (document: RemoteDocument): boolean =>
        collection === 'account' || document.updatedAtMicros >= sinceMicros;
      let undeliveredDocuments: RemoteDocument[] | null = [...table.values()];

      function deliverSnapshot(): void {
        if (!undeliveredDocuments || ['unreachable', 'stalled'].includes(modeStore.getState())) return;
        const currentDocuments = undeliveredDocuments.filter((document) => table.get(document.id) === document);
        undeliveredDocuments = null;
        onDocuments(currentDocuments.filter(isMatch));
      }

      const unsubscribeFromMode = modeStore.subscribe(deliverSnapshot);
      const unsubscribeFromDatabase = database.subscribe((changedTable, documents) => {
        if (changedTable !== table) return;
        undeliveredDocuments = [...(undeliveredDocuments ?? []), ...documents];
        void Promise.resolve().then(deliverSnapshot);
      });
      void Promise.resolve().then(deliverSnapshot);
      return () => {
        undeliveredDocuments = null;
        unsubscribeFromMode();
        unsubscribeFromDatabase();
      };
    },
  };
}
