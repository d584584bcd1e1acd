import type { CollectionName } from '@freguesia/domain/documents/collections';
import type { Clock, Unsubscribe } from '@freguesia/mobile/lib/services';
import type { DocumentContent, RemoteDocument } from '@freguesia/mobile/lib/sync/syncTransport';

export type TableName = CollectionName | 'appliedMutations';
type Table = Map<string, RemoteDocument>;
type ChangeListener = (table: Table, documents: RemoteDocument[]) => void;

export interface DatabaseWrite extends DocumentContent {
  tableName: TableName;
  id: string;
  /** Defaults to the time of the commit. */
  updatedAtMicros?: number;
}

/** The documents of the memory server. A write replaces the document object, so identity serves as its version. */
export interface MemoryDatabase {
  getTable(accountId: string, tableName: TableName): Table;
  commitWrites(accountId: string, writes: readonly DatabaseWrite[]): void;
  subscribe(listener: ChangeListener): Unsubscribe;
}

const SHARED_TABLE_NAMES: readonly TableName[] = ['networks', 'networkProducts'];

export function createMemoryDatabase(clock: Clock): MemoryDatabase {
  const tables = new Map<string, Table>();
  const listeners = new Set<ChangeListener>();
  let lastCommitMicros = 0;

  function getTable(accountId: string, tableName: TableName): Table {
    const path = SHARED_TABLE_NAMES.includes(tableName) ? tableName : `${accountId}/${tableName}`;
    const table = tables.get(path) ?? new Map();
    tables.set(path, table);
    return table;
  }

  return {
    getTable,
    commitWrites(accountId, writes) {
      // Commits get increasing times even when a test's clock is fixed.
      lastCommitMicros = Math.max(lastCommitMicros + 1000, clock.now() * 1000);
      const changes = new Map<Table, RemoteDocument[]>();
      for (const { tableName, id, fields, recentMutationIds, updatedAtMicros = lastCommitMicros } of writes) {
        const table = getTable(accountId, tableName);
        const document = { id, fields, recentMutationIds, updatedAtMicros };
        table.set(id, document);
        if (!changes.has(table)) changes.set(table, []);
        changes.get(table)?.push(document);
      }
      changes.forEach((documents, table) => listeners.forEach((listener) => listener(table, documents)));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
