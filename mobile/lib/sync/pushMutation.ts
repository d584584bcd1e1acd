import { groupBy } from '@freguesia/domain/arrays';
import { CodedError } from '@freguesia/domain/codedError';
import { ACCOUNT_DOCUMENT_ID, type DocumentFields } from '@freguesia/domain/documents/collections';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import type { Write } from '@freguesia/domain/writes/write';
import { buildKeyPath } from './mutationDependencies';
import type { SyncContext } from './syncContext';
import type { MutationFailure, QueuedMutation } from './syncState';
import type { DocumentKey, RemoteDocument, SyncTransaction } from './syncTransport';

/** firestore.rules has the same limit. */
const MAX_RECENT_MUTATION_IDS = 20;
const BASE_TIMEOUT_MS = 20_000;
/** A transaction reads each document in a request of its own. */
const TIMEOUT_PER_WRITE_MS = 1000;

type Mutation = Pick<QueuedMutation, 'id' | 'writes'>;

/** A document of the mutation, with the writes to it. */
interface TargetDocument {
  key: DocumentKey;
  writes: Write[];
  document: RemoteDocument | undefined;
}

type PushOutcome = { results: TargetDocument[] } | { failure: MutationFailure };

function readTargets(transaction: SyncTransaction, mutation: Mutation): Promise<TargetDocument[]> {
  const writeGroups = [...groupBy(mutation.writes, buildKeyPath).values()];
  return Promise.all(
    writeGroups.map(async (writes) => {
      const key = writes[0] as DocumentKey;
      return { key, writes, document: await transaction.readDocument(key) };
    }),
  );
}

function buildNextDocument(
  { cache, applyWrite }: SyncContext,
  { key, writes, document }: TargetDocument,
  mutationId: string,
): RemoteDocument {
  const currentFields = document?.fields as DocumentFields;
  // The new id replaces this phone's previous one, so a busy phone does not evict the id that another one needs.
  const previousId = cache.collections[key.collection].getEntry(key.documentId)?.lastMutationId;
  const otherIds = document?.recentMutationIds.filter((id) => id !== previousId) ?? [];
  return {
    id: key.documentId,
    fields: writes.reduce((fields, write) => applyWrite(fields, write), currentFields),
    recentMutationIds: [...otherIds, mutationId].slice(-MAX_RECENT_MUTATION_IDS),
    // A commit does not report its time. This lower bound sorts after the version read, and before any later one.
    updatedAtMicros: (document?.updatedAtMicros ?? 0) + 1,
  };
}

/** Applies `mutation` unless the server already has, and returns its documents with their result. */
async function applyOnce(
  context: SyncContext,
  transaction: SyncTransaction,
  mutation: Mutation,
): Promise<TargetDocument[]> {
  const [isApplied, targets] = await Promise.all([
    transaction.isMutationApplied(mutation.id),
    readTargets(transaction, mutation),
  ]);
  if (isApplied) return targets;

  transaction.markMutationApplied(mutation.id);
  return targets.map((target) => {
    const document = buildNextDocument(context, target, mutation.id);
    // A repeated deletion succeeds, and leaves the tombstone as it is.
    if (target.document && isTombstone(target.document.fields)) return target;
    transaction.writeDocument(target.key, document);
    return { ...target, document };
  });
}

/** Rejects when a refusal says nothing about the mutation itself. With no valid sign-in, the reads reject too. */
async function verifyRefusal(transaction: SyncTransaction, mutationId: string): Promise<void> {
  const [isApplied, account] = await Promise.all([
    transaction.isMutationApplied(mutationId),
    transaction.readDocument({ collection: 'account', documentId: ACCOUNT_DOCUMENT_ID }),
  ]);
  if (isApplied) throw new Error(`Mutation ${mutationId} was committed despite its refusal`);
  const isActive = account && 'status' in account.fields && account.fields.status === 'active';
  if (!isActive) throw new Error(`Mutation ${mutationId} must wait for the account to be active`);
}

/** Sends `mutation`, which takes effect once however often it is sent. Rejects when it must be sent again later. */
export async function pushMutation(context: SyncContext, mutation: Mutation): Promise<PushOutcome> {
  const { runTransaction } = context.transport;
  const timeoutMs = BASE_TIMEOUT_MS + mutation.writes.length * TIMEOUT_PER_WRITE_MS;

  async function attemptPush(): Promise<PushOutcome> {
    try {
      return { results: await runTransaction((transaction) => applyOnce(context, transaction, mutation), timeoutMs) };
    } catch (error) {
      if (!(error instanceof CodedError) || error.errorCode === 'unreachable') throw error;
      await runTransaction((transaction) => verifyRefusal(transaction, mutation.id), BASE_TIMEOUT_MS);
      return { failure: { errorCode: error.errorCode, details: error.details } };
    }
  }

  const outcome = await attemptPush();
  // The rules also deny a commit that raced with another writer. A second attempt succeeds or finds the real reason.
  return 'failure' in outcome && outcome.failure.errorCode === 'permissionDenied' ? attemptPush() : outcome;
}
