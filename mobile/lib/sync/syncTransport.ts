import type { CollectionName } from '@freguesia/domain/documents/collections';
import type { Write } from '@freguesia/domain/writes/write';
import type { Unsubscribe } from '../services';

/** Identifies a document that the owner can write. */
export type DocumentKey = Pick<Write, 'collection' | 'documentId'>;

export interface DocumentContent {
  /** Not yet checked against the collection's schema. */
  fields: object;
  /** Each phone's latest mutation that wrote the document, oldest first. */
  recentMutationIds: readonly string[];
}

export interface RemoteDocument extends DocumentContent {
  id: string;
  /** The server's `updatedAt` in microseconds since the Unix epoch, which is Firestore's full precision. */
  updatedAtMicros: number;
}

export type ListenedCollection = Exclude<CollectionName, 'networkProducts'>;

export type PageSource =
  { collection: Exclude<ListenedCollection, 'account'> } | { collection: 'networkProducts'; networkId: string };

export interface PageRequest {
  source: PageSource;
  /** Inclusive lower bound of `updatedAtMicros`. */
  sinceMicros: number;
  /** The last document of the previous page. */
  startAfter: Pick<RemoteDocument, 'id' | 'updatedAtMicros'> | null;
  pageSize: number;
}

export interface ListenRequest {
  collection: ListenedCollection;
  /** Inclusive lower bound of `updatedAtMicros`. The account document is delivered whatever its age. */
  sinceMicros: number;
  /** Called with the server's matching documents, even if there are none, then with each change. */
  onDocuments(documents: RemoteDocument[]): void;
  /** Ends the listener. A lost connection need not be reported: the listener then resumes by itself. */
  onError(error: unknown): void;
}

/** All reads must precede all writes. */
export interface SyncTransaction {
  isMutationApplied(mutationId: string): Promise<boolean>;
  readDocument(key: DocumentKey): Promise<RemoteDocument | undefined>;
  writeDocument(key: DocumentKey, content: DocumentContent): void;
  markMutationApplied(mutationId: string): void;
}

/** One account's view of the server. */
export interface SyncTransport {
  /**
   * Runs `update` once, and commits its writes unless a document that it read has changed. Rejects with the error of
   * `update`, with the `CodedError` `permissionDenied`, or with any other error when the outcome is unknown.
   */
  runTransaction<Result>(update: (transaction: SyncTransaction) => Promise<Result>): Promise<Result>;
  /** Returns documents ordered by `updatedAtMicros`, then by id. */
  fetchPage(request: PageRequest): Promise<RemoteDocument[]>;
  listen(request: ListenRequest): Unsubscribe;
  /** Ends the transport's own backoff, if its connection is lost. */
  reconnect(): void;
}
