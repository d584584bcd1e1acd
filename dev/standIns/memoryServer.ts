import type { CollectionName, StoredDocument } from '@freguesia/domain/documents/collections';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import type { Clock } from '@freguesia/mobile/lib/services';
import { COLLECTION_NAMES } from '@freguesia/mobile/lib/sync/documentCache';
import type { RemoteDocument, SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import { createStore } from 'zustand/vanilla';
import type { AccountData } from '../demo/accountData';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryTransport, type ServerMode } from './memoryTransport';

/** A stand-in for Firestore. Of the security rules it has only this one: an account writes while it is active. */
export interface MemoryServer {
  /** Writes all of `accountData` in one commit. Networks and their products are shared by all accounts. */
  loadAccount(accountId: string, accountData: Partial<AccountData>): void;
  createTransport(accountId: string): SyncTransport;
  readDocument<Name extends CollectionName>(
    accountId: string,
    collection: Name,
    id: string,
  ): StoredDocument<Name> | undefined;
  listDocuments<Name extends CollectionName>(accountId: string, collection: Name): StoredDocument<Name>[];
  /** Merges `fields` into the document as a server function would, and notifies listeners. A tombstone replaces it. */
  writeDocument(accountId: string, collection: CollectionName, id: string, fields: object): void;
  setMode(mode: ServerMode): void;
}

function buildStoredDocument<Name extends CollectionName>({ id, fields }: RemoteDocument): StoredDocument<Name> {
  return { ...fields, id } as StoredDocument<Name>;
}

export function createMemoryServer({ clock }: { clock: Clock }): MemoryServer {
  const database = createMemoryDatabase(clock);
  const modeStore = createStore<ServerMode>(() => 'online');

  return {
    loadAccount(accountId, accountData) {
      const writes = COLLECTION_NAMES.flatMap((tableName) =>
        (accountData[tableName] ?? []).map(({ id, ...fields }) => ({ tableName, id, fields, recentMutationIds: [] })),
      );
      database.commitWrites(accountId, writes);
    },
    createTransport: (accountId) => createMemoryTransport(database, modeStore, accountId),
    readDocument(accountId, collection, id) {
      const document = database.getTable(accountId, collection).get(id);
      return document && buildStoredDocument<typeof collection>(document);
    },
    listDocuments: (accountId, collection) =>
      Array.from(database.getTable(accountId, collection).values(), buildStoredDocument<typeof collection>),
    writeDocument(accountId, tableName, id, changedFields) {
      const current = database.getTable(accountId, tableName).get(id);
      const fields = { ...(isTombstone(changedFields) ? {} : current?.fields), ...changedFields };
      database.commitWrites(accountId, [
        { tableName, id, fields, recentMutationIds: current?.recentMutationIds ?? [] },
      ]);
    },
    setMode: (mode) => modeStore.setState(mode, true),
  };
}
