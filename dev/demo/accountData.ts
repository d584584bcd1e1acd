import type { CollectionName, StoredDocument } from '@freguesia/domain/documents/collections';

// Everything under dev/demo is demo data: the people, brands, phones and amounts are invented.

/** One account's documents, with the networks that it can see. The account's own id is `ACCOUNT_DOCUMENT_ID`. */
export type AccountData = { [Name in CollectionName]: StoredDocument<Name>[] };

/** `AccountData` with no deleted document, as the builders return it. */
export type DemoAccountData = {
  [Name in CollectionName]: Exclude<StoredDocument<Name>, { deleted: true } | { status: 'deleted' }>[];
};

export interface DemoOptions {
  /** Epoch milliseconds. Every date in the data is relative to it, in the runtime's time zone. */
  now: number;
  /** Where dev/public/demo-photos is served, without a trailing slash. */
  photoBaseUrl: string;
}
