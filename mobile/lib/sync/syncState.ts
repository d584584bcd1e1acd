import type { ErrorDetails } from '@freguesia/domain/codedError';
import type { CollectionName, Collections } from '@freguesia/domain/documents/collections';
import type { Write } from '@freguesia/domain/writes/write';
import type { StoreApi } from 'zustand/vanilla';

/** One user action. Its writes apply together or not at all. */
export interface MutationDraft {
  /** Portuguese text that names the action on the screen of failed writes, such as "Venda para Ana". */
  description: string;
  writes: Write[];
  /** Documents that it needs but does not write, as `buildDocumentPath` returns them. */
  dependencyPaths?: string[];
}

export interface MutationFailure {
  /** A `WriteErrorCode`, `permissionDenied` (the security rules refused) or `unreadableMutation` (corrupt storage). */
  errorCode: string;
  details: ErrorDetails;
}

export interface QueuedMutation extends Required<MutationDraft> {
  id: string;
  createdAt: number;
  failure: MutationFailure | null;
}

export type DocumentSyncStatus = 'pending' | 'failed';

export interface SyncState {
  /** The cache with the pending mutations applied. Unchanged maps and documents keep their identity. */
  collections: Collections;
  /** Until `ready`, `collections` is incomplete and must not be shown as totals or as empty. */
  loadStatus: 'loadingCache' | 'firstSync' | 'ready';
  /** Documents received during the first sync, for its progress. */
  pulledDocumentCount: number;
  /** Linked networks whose products have not arrived yet. */
  loadingNetworkIds: readonly string[];
  /** Mutations that the server has not confirmed, failed ones included, oldest first. */
  unsentMutations: readonly QueuedMutation[];
  /** The status of each document that `unsentMutations` write, by document path. */
  documentStatuses: ReadonlyMap<string, DocumentSyncStatus>;
  /** Documents whose server version fails its schema. `collections` has their last valid version, if any. */
  invalidDocumentPaths: readonly string[];
  isOnline: boolean;
  /** True while pulls fail and are being retried. */
  hasPullError: boolean;
  /** True while the cache cannot be saved, as when storage is full. */
  hasStorageError: boolean;
}

/** The running sync of one signed-in account. */
export interface AccountSync {
  store: StoreApi<SyncState>;
  /**
   * Resolves once `draft` is stored and shows in `collections`. Changes nothing and rejects with a `CodedError`
   * when a write does not fit the local state (a `WriteErrorCode`) or cannot be stored (`storageFailed`).
   */
  enqueueMutation(draft: MutationDraft): Promise<void>;
  /** For a bulk action: checks all of `drafts` first, and updates `collections` once. Full storage can stop it halfway. */
  enqueueMutations(drafts: readonly MutationDraft[]): Promise<void>;
  retryMutation(mutationId: string): Promise<void>;
  /** Returns the later mutations that `mutationId` holds back. */
  listDependentMutations(mutationId: string): QueuedMutation[];
  /** Removes a failed mutation. Its dependents are then sent, and fail with their own reason if they no longer fit. */
  discardMutation(mutationId: string): Promise<void>;
  /** Ends any backoff delay, and pushes and pulls at once. */
  syncNow(): void;
  /** Stops all network and storage activity. The cache and the queue stay stored. */
  stop(): Promise<void>;
  /** Stops, then removes the account's cache and queue from storage. */
  clearStorage(): Promise<void>;
}

export function buildDocumentPath(collection: CollectionName, documentId: string): string {
  return `${collection}/${documentId}`;
}
