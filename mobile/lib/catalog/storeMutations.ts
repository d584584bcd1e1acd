import { splitIntoChunks } from '@freguesia/domain/arrays';
import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import { buildAccountWrite } from '../account/accountWrites';
import type { MutationDraft } from '../sync/syncState';
import { formatProductCount } from './productLabels';
import { buildOwnProductWrite, buildStoreItemWrite } from './productWrites';

/** One write of each mutation sets `storeVersion`. */
const MAX_PRODUCTS_PER_MUTATION = MAX_WRITES_PER_MUTATION - 1;

export function buildVisibilityMutations(
  products: readonly CatalogProduct[],
  inStore: boolean,
  createId: () => string,
): MutationDraft[] {
  return splitIntoChunks(products, MAX_PRODUCTS_PER_MUTATION).map((chunk) => {
    const subject = chunk.length === 1 ? chunk[0]?.name : formatProductCount(chunk.length);
    return {
      description: `${inStore ? 'Colocar na loja' : 'Tirar da loja'}: ${subject}`,
      writes: [
        ...chunk.map(({ productRef }) => buildStoreItemWrite(productRef, { inStore })),
        buildAccountWrite({ storeVersion: createId() }),
      ],
    };
  });
}

/** A `priceCents` equal to the list price clears the override, so that the product follows later list prices. */
export function buildPriceMutation(product: CatalogProduct, priceCents: number, storeVersion: string): MutationDraft {
  const priceOverrideCents = priceCents === product.listPriceCents ? null : priceCents;
  return {
    description: `Preço de ${product.name}`,
    writes: [buildStoreItemWrite(product.productRef, { priceOverrideCents }), buildAccountWrite({ storeVersion })],
  };
}

/** A null `repurchaseDays` restores a network product's own figure, and ends an own product's reminders. */
export function buildRepurchaseDaysMutation(product: CatalogProduct, repurchaseDays: number | null): MutationDraft {
  const write =
    product.networkId === null
      ? buildOwnProductWrite(product.productRef, { repurchaseDays })
      : buildStoreItemWrite(product.productRef, { repurchaseDaysOverride: repurchaseDays });
  return { description: `Duração de ${product.name}`, writes: [write] };
}
