import type { Collections } from '@freguesia/domain/documents/collections';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { mapCollectionNames } from './documentCache';
import type { SyncState } from './syncState';

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    collections: mapCollectionNames(() => new Map()) as Collections,
    loadStatus: 'loadingCache',
    pulledDocumentCount: 0,
    loadingNetworkIds: [],
    unsentMutations: [],
    documentStatuses: new Map(),
    invalidDocumentPaths: [],
    isOnline: true,
    hasPullError: false,
    hasStorageError: false,
  }));
}

/** Sets the `fields` that differ shallowly. The others keep their identity, and with no change nobody is notified. */
export function setChangedFields(store: StoreApi<SyncState>, fields: Partial<SyncState>): void {
  const state = store.getState();
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => !shallow(state[name as keyof SyncState], value),
  );
  if (changedFields.length > 0) store.setState(Object.fromEntries(changedFields));
}
