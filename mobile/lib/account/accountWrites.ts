import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import type { Write } from '@freguesia/domain/writes/write';

type AccountWrite = Extract<Write, { collection: 'account' }>;

export function buildAccountWrite(fields: AccountWrite['fields']): Write {
  return { type: 'merge', collection: 'account', documentId: ACCOUNT_DOCUMENT_ID, fields };
}
