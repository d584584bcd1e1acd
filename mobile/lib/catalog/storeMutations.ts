import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { StoreItemFields } from '@freguesia/domain/documents/catalog';
import { buildAccountWrite } from '../account/accountWrites';
import type { MutationDraft } from '../sync/syncState';

export function buildStoreItemMutation(
  product: CatalogProduct,
  fields: Partial<StoreItemFields>,
  storeVersion: string,
): MutationDraft {
  return {
    description: `${product.name} na loja`,
    writes: [
      { type: 'merge', collection: 'storeItems', documentId: product.productRef, fields },
      buildAccountWrite({ storeVersion }),
    ],
  };
}
