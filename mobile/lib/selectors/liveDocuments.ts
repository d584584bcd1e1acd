import { isTombstone, type Tombstone } from '@freguesia/domain/documents/tombstone';

type Live<Document> = Exclude<Document, Tombstone>;

function isLiveDocument<Document extends object>(document: Document): document is Live<Document> {
  return !isTombstone(document);
}

/** Returns the documents of `collection` that are not tombstones. */
export function listLiveDocuments<Document extends object>(
  collection: ReadonlyMap<string, Document>,
): Live<Document>[] {
  return [...collection.values()].filter(isLiveDocument);
}

export function findLiveDocument<Document extends object>(
  collection: ReadonlyMap<string, Document>,
  documentId: string,
): Live<Document> | null {
  const document = collection.get(documentId);
  return document && isLiveDocument(document) ? document : null;
}
