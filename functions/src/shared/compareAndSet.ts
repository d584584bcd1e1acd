import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 60;
const INITIAL_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = 1000;

export interface DocumentUpdate<Fields, Result> {
  /** Replaces these top-level fields. Without it, nothing is written. */
  fields?: Fields;
  result: Result;
}

/**
 * Reads the document, and writes the fields that `buildUpdate` returns unless another writer changed it meanwhile,
 * in which case it starts again. `buildUpdate` may throw to refuse, and must have no side effects.
 * Unlike a transaction it takes no locks, so concurrent callers do not abort on lock timeouts.
 */
export async function compareAndSet<Fields extends object, Result>(
  reference: DocumentReference,
  buildUpdate: (currentFields: Fields | undefined) => DocumentUpdate<Fields, Result>,
): Promise<Result> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const snapshot = await reference.get();
    const { fields, result } = buildUpdate(snapshot.data() as Fields | undefined);
    if (!fields || (await writeIfUnchanged(snapshot, fields))) return result;
    await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** attemptIndex));
  }
  throw new Error(`compareAndSet on ${reference.parent.id} conflicted in all ${MAX_ATTEMPT_COUNT} attempts`);
}

async function writeIfUnchanged({ ref, updateTime }: DocumentSnapshot, fields: object): Promise<boolean> {
  try {
    await (updateTime ? ref.update(fields, { lastUpdateTime: updateTime }) : ref.create(fields));
    return true;
  } catch (error) {
    if (isWriteConflict(error)) return false;
    throw error;
  }
}

/** Returns whether Firestore refused a write because another writer created, changed or deleted its document. */
function isWriteConflict(error: unknown): boolean {
  const { ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND, ABORTED } = GrpcStatus;
  return [ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND, ABORTED].includes((error as { code: GrpcStatus }).code);
}
