import { getProductNetworkId } from '@freguesia/domain/documents/catalog';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { getNetworkProductsCollection } from '../catalog/networkDocuments';

/** There are four sources, so the model chooses among 100 products at most. */
const MAX_PRODUCTS_PER_SOURCE = 25;
const MAX_NETWORK_COUNT = 10;
const MAX_CATEGORY_COUNT = 5;

interface CandidateProduct {
  productRef: string;
  name: string;
  category: string | null;
}

/**
 * Returns products that the reseller sells today, other than `purchasedProductRefs`: from the purchased categories, her
 * store, her own products and her networks. Every query has a limit, so reads do not grow with the account.
 */
export async function readCandidateProducts(
  accountReference: DocumentReference,
  purchasedProductRefs: readonly string[],
): Promise<CandidateProduct[]> {
  const enabledLinks = accountReference.collection('networkLinks').where('enabled', '==', true);
  const networkIds = (await enabledLinks.limit(MAX_NETWORK_COUNT).get()).docs.map(({ id }) => id);
  const networkQueries = networkIds.map((networkId) =>
    getNetworkProductsCollection(accountReference.firestore, networkId).where('retired', '==', false),
  );

  const purchasedProducts = await readProducts(accountReference, networkIds, purchasedProductRefs);
  const categories = [...new Set(purchasedProducts.flatMap(({ category }) => category ?? []))];
  const categoryQueries =
    categories.length === 0
      ? []
      : networkQueries.map((query) => query.where('category', 'in', categories.slice(0, MAX_CATEGORY_COUNT)));

  const [sameCategoryProducts, storeItems, ownProducts, networkProducts] = await Promise.all([
    readSource(categoryQueries, purchasedProductRefs),
    readSource([accountReference.collection('storeItems').where('inStore', '==', true)], purchasedProductRefs),
    // A tombstone has no name, so this order leaves it out.
    readSource([accountReference.collection('ownProducts').orderBy('name')], purchasedProductRefs),
    readSource(networkQueries, purchasedProductRefs),
  ]);
  const storeProductRefs = storeItems.map(({ id }) => id);
  return [
    ...sameCategoryProducts.map(toCandidateProduct),
    ...(await readProducts(accountReference, networkIds, storeProductRefs)),
    ...ownProducts.map(toCandidateProduct),
    ...networkProducts.map(toCandidateProduct),
  ];
}

/** Returns up to `MAX_PRODUCTS_PER_SOURCE` documents that are not in `excludedIds`, an equal share from each query. */
async function readSource(queries: readonly Query[], excludedIds: readonly string[]): Promise<DocumentSnapshot[]> {
  const countPerQuery = Math.floor(MAX_PRODUCTS_PER_SOURCE / queries.length);
  const results = await Promise.all(queries.map((query) => query.limit(countPerQuery + excludedIds.length).get()));
  return results.flatMap(({ docs }) => docs.filter(({ id }) => !excludedIds.includes(id)).slice(0, countPerQuery));
}

/** Leaves out a product that is deleted, retired or in none of `networkIds`. */
async function readProducts(
  accountReference: DocumentReference,
  networkIds: readonly string[],
  productRefs: readonly string[],
): Promise<CandidateProduct[]> {
  const { firestore } = accountReference;
  const references = productRefs.flatMap((productRef) => {
    const networkId = getProductNetworkId(productRef);
    if (networkId === null) return accountReference.collection('ownProducts').doc(productRef);
    return networkIds.includes(networkId) ? getNetworkProductsCollection(firestore, networkId).doc(productRef) : [];
  });
  if (references.length === 0) return [];

  const snapshots = await firestore.getAll(...references);
  return snapshots
    .filter((snapshot) => snapshot.exists && !snapshot.get('deleted') && !snapshot.get('retired'))
    .map(toCandidateProduct);
}

function toCandidateProduct(snapshot: DocumentSnapshot): CandidateProduct {
  return { productRef: snapshot.id, name: snapshot.get('name'), category: snapshot.get('category') };
}
