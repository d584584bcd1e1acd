import { CodedError } from '../codedError';
import { COLLECTION_SCHEMAS, type CollectionName, type DocumentFields } from '../documents/collections';
import type { OrderFields } from '../documents/order';
import type { SaleFields } from '../documents/sale';
import { isTombstone, type Tombstone } from '../documents/tombstone';
import { applySaleCommand } from '../sales/saleCommands';
import type { Write, WriteErrorCode } from './write';

const NATURAL_ID_COLLECTIONS: readonly CollectionName[] = ['storeItems', 'networkLinks', 'repurchasePreferences'];

/**
 * Returns the document's fields after `write`, without `id` or any other key that its schema lacks.
 * It serves both the screen state and the server transaction. Throws a `CodedError` with a `WriteErrorCode`.
 */
export function applyWrite(currentDocument: DocumentFields | undefined, write: Write): DocumentFields {
  const result = COLLECTION_SCHEMAS[write.collection].safeParse(buildNextDocument(currentDocument, write));
  if (!result.success) throw createRefusal('invalidDocument', write, `fails its schema: ${result.error.message}`);
  return result.data;
}

/** A merge repeats only the same merge: after any other deletion, the sales would not reach its target. */
function isRepeatedDeletion(tombstone: Pick<Tombstone, 'mergedIntoCustomerId'>, write: Write): boolean {
  if (write.type !== 'delete') return false;
  return !write.mergedIntoCustomerId || write.mergedIntoCustomerId === tombstone.mergedIntoCustomerId;
}

/** A field that already has the value that `write` sets is no conflict: two phones made the same change. */
function hasCustomerConflict(currentFields: Record<string, unknown>, write: Write): boolean {
  if (!('expectedCustomer' in write) || !write.expectedCustomer) return false;
  const newFields: Record<string, unknown> = write.type === 'merge' ? write.fields : {};
  return Object.entries(write.expectedCustomer).some(
    ([name, expectedValue]) => currentFields[name] !== expectedValue && currentFields[name] !== newFields[name],
  );
}

function buildNextDocument(currentDocument: DocumentFields | undefined, write: Write): object {
  if (currentDocument && isTombstone(currentDocument)) {
    if (isRepeatedDeletion(currentDocument, write)) return currentDocument;
    throw createRefusal('documentDeleted', write, 'is deleted');
  }
  if (currentDocument && hasCustomerConflict(currentDocument, write)) {
    throw createRefusal('customerChanged', write, 'differs from expectedCustomer');
  }
  if (write.type === 'delete') {
    return write.mergedIntoCustomerId
      ? { deleted: true, mergedIntoCustomerId: write.mergedIntoCustomerId }
      : { deleted: true };
  }
  if (!currentDocument) {
    if (write.type === 'create') return write.fields;
    if (write.type === 'merge' && NATURAL_ID_COLLECTIONS.includes(write.collection)) return write.fields;
    throw createRefusal('documentMissing', write, 'does not exist');
  }

  switch (write.type) {
    case 'create':
      throw createRefusal('documentExists', write, 'already exists');
    case 'merge':
      return { ...currentDocument, ...write.fields };
    case 'saleCommand':
      return applySaleCommand(currentDocument as SaleFields, write.command);
    case 'resolveOrder':
      if ((currentDocument as OrderFields).status !== 'new')
        throw createRefusal('orderAlreadyResolved', write, 'is not new');
      return { ...currentDocument, status: write.status };
  }
}

function createRefusal(errorCode: WriteErrorCode, write: Write, reason: string): CodedError<WriteErrorCode> {
  return new CodedError(errorCode, `Cannot apply ${write.type}: ${write.collection}/${write.documentId} ${reason}`);
}
