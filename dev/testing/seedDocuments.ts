import { splitIntoChunks } from '@freguesia/domain/arrays';
import { FieldValue, type CollectionReference } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Writes each of `documents` under its `id`, with `updatedAt` set to server time. */
export async function seedDocuments<Document extends { id: string }>(
  collection: CollectionReference,
  documents: readonly Document[],
): Promise<void> {
  for (const chunk of splitIntoChunks(documents, BATCH_SIZE)) {
    const batch = collection.firestore.batch();
    for (const { id, ...fields } of chunk) {
      batch.set(collection.doc(id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
    }
    await batch.commit();
  }
}
