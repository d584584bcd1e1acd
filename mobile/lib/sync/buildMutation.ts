import { MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import type { MutationDraft, QueuedMutation } from './syncState';

export function buildMutation(draft: MutationDraft, id: string, createdAt: number): QueuedMutation {
  const { description, writes, dependencyPaths = [] } = draft;
  if (writes.length > MAX_WRITES_PER_MUTATION) {
    throw new RangeError(`writes.length must be at most ${MAX_WRITES_PER_MUTATION}, received ${writes.length}`);
  }
  // The JSON copy drops `undefined` fields, so the mutation is the same before and after a restart.
  return JSON.parse(JSON.stringify({ id, createdAt, description, writes, dependencyPaths, failure: null }));
}
