import type { OwnProductFields, StoreItemFields } from '@freguesia/domain/documents/catalog';
import type { Write } from '@freguesia/domain/writes/write';

export function buildOwnProductWrite(productRef: string, fields: Partial<OwnProductFields>): Write {
  return { type: 'merge', collection: 'ownProducts', documentId: productRef, fields };
}

export function buildStoreItemWrite(productRef: string, fields: Partial<StoreItemFields>): Write {
  return { type: 'merge', collection: 'storeItems', documentId: productRef, fields };
}
