import { splitIntoChunks } from '@freguesia/domain/arrays';
import { MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import type { MutationDraft } from '../sync/syncState';

/** The mutations of one action, and those that reverse it. */
export interface UndoableChange {
  drafts: MutationDraft[];
  undo: MutationDraft[];
}

/** Splits the writes of `draft`, in order, into mutations of at most `MAX_WRITES_PER_MUTATION`. */
export function splitMutation(draft: MutationDraft): MutationDraft[] {
  return splitIntoChunks(draft.writes, MAX_WRITES_PER_MUTATION).map((writes) => ({ ...draft, writes }));
}
