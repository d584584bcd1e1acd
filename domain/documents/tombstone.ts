import { z } from 'zod';
import { documentIdSchema, type WithId } from './fields';

/** Replaces a deleted customer, sale, order or own product, so that other phones pull the deletion. */
export const tombstoneSchema = z.object({
  deleted: z.literal(true),
  mergedIntoCustomerId: documentIdSchema.optional(),
});

export type TombstoneFields = z.infer<typeof tombstoneSchema>;
export type Tombstone = WithId<TombstoneFields>;

export function isTombstone(document: object): document is TombstoneFields {
  return 'deleted' in document;
}
