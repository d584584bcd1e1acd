import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { OwnProductFields } from '@freguesia/domain/documents/catalog';
import { buildAccountWrite } from '../account/accountWrites';
import type { MutationDraft } from '../sync/syncState';
import type { ProductDetails } from './productFormSchema';
import { buildOwnProductWrite, buildStoreItemWrite } from './productWrites';

type ProductIdentity = Pick<CatalogProduct, 'productRef' | 'name'>;

/** The product starts without a photo: an upload sets `photoKey` when it succeeds. */
export function buildCreateProductMutation(
  productRef: string,
  { inStore, ...fields }: ProductDetails,
  storeVersion: string,
): MutationDraft {
  return {
    description: `Novo produto: ${fields.name}`,
    writes: [
      { type: 'create', collection: 'ownProducts', documentId: productRef, fields: { ...fields, photoKey: null } },
      buildStoreItemWrite(productRef, { inStore }),
      buildAccountWrite({ storeVersion }),
    ],
  };
}

/** Writes only what differs from `product`, so that another phone's edit of another field survives. */
export function buildEditProductMutation(
  product: CatalogProduct,
  details: ProductDetails,
  storeVersion: string,
): MutationDraft {
  const { name, brand, category, priceCents, costCents, repurchaseDays, inStore } = details;
  const fields: Partial<OwnProductFields> = {};
  if (name !== product.name) fields.name = name;
  if (brand !== product.brand) fields.brand = brand;
  if (category !== product.category) fields.category = category;
  if (priceCents !== product.listPriceCents) fields.priceCents = priceCents;
  if (costCents !== product.costCents) fields.costCents = costCents;
  if (repurchaseDays !== product.repurchaseDays) fields.repurchaseDays = repurchaseDays;

  const writes = [buildOwnProductWrite(product.productRef, fields), buildAccountWrite({ storeVersion })];
  if (inStore !== product.inStore) writes.push(buildStoreItemWrite(product.productRef, { inStore }));
  // An override equal to the list price does not show, yet it would outlast the next change of price.
  if (fields.priceCents === product.priceCents)
    writes.push(buildStoreItemWrite(product.productRef, { priceOverrideCents: null }));
  return { description: `Cadastro de ${name}`, writes };
}

export function buildPhotoKeyMutation(
  { productRef, name }: ProductIdentity,
  photoKey: string | null,
  storeVersion: string,
): MutationDraft {
  return {
    description: `Foto de ${name}`,
    writes: [buildOwnProductWrite(productRef, { photoKey }), buildAccountWrite({ storeVersion })],
  };
}

export function buildDeleteProductMutation({ productRef, name }: ProductIdentity, storeVersion: string): MutationDraft {
  return {
    description: `Excluir ${name}`,
    writes: [
      { type: 'delete', collection: 'ownProducts', documentId: productRef },
      buildStoreItemWrite(productRef, { inStore: false }),
      buildAccountWrite({ storeVersion }),
    ],
  };
}
