import type { StoredDocument } from '@freguesia/domain/documents/collections';
import { calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import type { AccountSync, SyncState } from '@freguesia/mobile/lib/sync/syncState';
import type { RemoteDocument, SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';

export function getPaidCents(sale: StoredDocument | undefined): number | undefined {
  return sale && 'payments' in sale ? calculatePaidCents(sale) : undefined;
}

/** Returns a set that gains the selected value of the current state and of every later one. */
export function recordValues<Value>(sync: AccountSync, selectValue: (state: SyncState) => Value): Set<Value> {
  const values = new Set([selectValue(sync.store.getState())]);
  sync.store.subscribe((state) => values.add(selectValue(state)));
  return values;
}

/** Returns each unsent mutation's `errorCode`, or `pending`. */
export function listQueueStatuses(sync: AccountSync): string[] {
  return sync.store.getState().unsentMutations.map(({ failure }) => failure?.errorCode ?? 'pending');
}

/** Returns `transport`, with the id of each document that it pulls appended to `pulledIds`. */
export function recordPulls(transport: SyncTransport, pulledIds: string[]): SyncTransport {
  function recordDocuments(documents: RemoteDocument[]): RemoteDocument[] {
    documents.forEach(({ id }) => pulledIds.push(id));
    return documents;
  }
  return {
    ...transport,
    fetchPage: (request) => transport.fetchPage(request).then(recordDocuments),
    listen: (request) =>
      transport.listen({ ...request, onDocuments: (documents) => request.onDocuments(recordDocuments(documents)) }),
  };
}
