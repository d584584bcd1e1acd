import { mock } from 'node:test';
import { sumBy } from '@freguesia/domain/arrays';
import { Firestore, Query } from 'firebase-admin/firestore';

/**
 * Returns the reads that Firestore would bill for this process's Admin SDK calls during `action`: one for each
 * document, at least one for a query, and one for an aggregation, which is taken to cover at most 1,000 documents.
 */
export async function countFirestoreReads(action: () => Promise<unknown>): Promise<number> {
  // `DocumentReference.get` calls `getAll`.
  const lookups = mock.method(Firestore.prototype, 'getAll').mock;
  const queries = mock.method(Query.prototype, 'get').mock;
  const aggregations = mock.method(Query.prototype, 'aggregate').mock;
  try {
    await action();
    const querySnapshots = await Promise.all(queries.calls.map((call) => call.result));
    return (
      sumBy(lookups.calls, (call) => call.arguments.length) +
      sumBy(querySnapshots, (snapshot) => snapshot?.size || 1) +
      aggregations.callCount()
    );
  } finally {
    for (const spy of [lookups, queries, aggregations]) spy.restore();
  }
}
