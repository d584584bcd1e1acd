import { splitIntoChunks } from '@freguesia/domain/arrays';
import {
  getProductNetworkId,
  networkLinkSchema,
  networkProductSchema,
  networkSchema,
  ownProductSchema,
  storeItemSchema,
  type Network,
  type NetworkProduct,
} from '@freguesia/domain/documents/catalog';
import type { WithId } from '@freguesia/domain/documents/fields';
import { COLLECTION_SCHEMAS } from '@freguesia/domain/documents/collections';
import {
  AggregateField,
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { findAccountIdBySlug, getAccountReference, readAccount } from '../shared/accountDocuments';
import { consumeRateLimit, releaseRateLimit } from '../shared/rateLimit';
import { hasNetworkVersion, type StoreCatalog, type StoreRepository } from './storeRepository';

const DOCUMENTS_PER_REQUEST = 500;

export function createFirestoreRepository(dependencies: Dependencies): StoreRepository {
  const { firestore } = dependencies;
  const getOrderReference = (accountId: string, orderId: string): DocumentReference =>
    getAccountReference(firestore, accountId).collection('orders').doc(orderId);

  return {
    findAccountId: (storeSlug) => findAccountIdBySlug(firestore, storeSlug),
    readAccount: (accountId) => readAccount(firestore, accountId),
    readNetworks: (networkIds) => readNetworks(firestore, networkIds),
    readCatalog: (accountId, previousCatalog) => readCatalog(firestore, accountId, previousCatalog),
    consumeRateLimit: (rateLimit, entryId) => consumeRateLimit(dependencies, rateLimit, entryId),
    releaseRateLimit: (rateLimit, entryId) => releaseRateLimit(dependencies, rateLimit, entryId),

    // An aggregation is billed as one read per 1,000 documents.
    async readCatalogVersionSum() {
      const aggregation = firestore.collection('networks').aggregate({ sum: AggregateField.sum('catalogVersion') });
      return (await aggregation.get()).data().sum;
    },

    async readMedia(accountId, mediaKey) {
      const snapshot = await getAccountReference(firestore, accountId).collection('media').doc(mediaKey).get();
      return snapshot.get('bytes');
    },

    async readOrder(accountId, orderId) {
      const snapshot = await getOrderReference(accountId, orderId).get();
      return COLLECTION_SCHEMAS.orders.optional().parse(snapshot.data());
    },

    async insertOrder(accountId, orderId, order) {
      try {
        await getOrderReference(accountId, orderId).create({ ...order, updatedAt: FieldValue.serverTimestamp() });
        return true;
      } catch (error) {
        if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
        throw error;
      }
    },

    async deleteOrder(accountId, orderId) {
      await getOrderReference(accountId, orderId).delete();
    },
  };
}

async function readCatalog(
  firestore: Firestore,
  accountId: string,
  previousCatalog: StoreCatalog | undefined,
): Promise<StoreCatalog> {
  const accountReference = getAccountReference(firestore, accountId);
  const [itemSnapshot, linkSnapshot] = await Promise.all([
    accountReference.collection('storeItems').where('inStore', '==', true).get(),
    accountReference.collection('networkLinks').where('enabled', '==', true).get(),
  ]);
  const storeItems = parseDocuments(itemSnapshot.docs, storeItemSchema);
  const networkLinks = parseDocuments(linkSnapshot.docs, networkLinkSchema);
  const networkIds = networkLinks.map((link) => link.id);
  const productRefs = storeItems.map((item) => item.id);
  const ownReferences = productRefs
    .filter((productRef) => getProductNetworkId(productRef) === null)
    .map((productRef) => accountReference.collection('ownProducts').doc(productRef));

  // A network is read before its products, so that its `catalogVersion` is never newer than they are.
  const [networks, ownProducts] = await Promise.all([
    readNetworks(firestore, networkIds),
    readDocuments(firestore, ownReferences, ownProductSchema),
  ]);
  const productsByNetwork = await Promise.all(
    networks.map((network) => readNetworkProducts(firestore, network, productRefs, previousCatalog)),
  );
  return { storeItems, ownProducts, networkLinks, networks, networkProducts: productsByNetwork.flat() };
}

function readNetworks(firestore: Firestore, networkIds: readonly string[]): Promise<Network[]> {
  const references = networkIds.map((networkId) => firestore.collection('networks').doc(networkId));
  return readDocuments(firestore, references, networkSchema);
}

/** Reads those of `productRefs` that belong to `network`, unless `previousCatalog` has them at the same version. */
async function readNetworkProducts(
  firestore: Firestore,
  network: Network,
  productRefs: readonly string[],
  previousCatalog: StoreCatalog | undefined,
): Promise<NetworkProduct[]> {
  const cachedProducts =
    previousCatalog && hasNetworkVersion(previousCatalog, network)
      ? previousCatalog.networkProducts.filter((product) => product.networkId === network.id)
      : [];
  const cachedRefs = new Set(cachedProducts.map((product) => product.id));
  const productCollection = firestore.collection('networks').doc(network.id).collection('products');
  const references = productRefs
    .filter((productRef) => getProductNetworkId(productRef) === network.id && !cachedRefs.has(productRef))
    .map((productRef) => productCollection.doc(productRef));
  return [...cachedProducts, ...(await readDocuments(firestore, references, networkProductSchema))];
}

async function readDocuments<Fields>(
  firestore: Firestore,
  references: readonly DocumentReference[],
  schema: z.ZodType<Fields>,
): Promise<WithId<Fields>[]> {
  const chunks = splitIntoChunks(references, DOCUMENTS_PER_REQUEST);
  const snapshots = await Promise.all(chunks.map((chunk) => firestore.getAll(...chunk)));
  return parseDocuments(snapshots.flat(), schema);
}

/** Leaves out missing documents, tombstones and anything else that does not match `schema`. */
function parseDocuments<Fields>(snapshots: readonly DocumentSnapshot[], schema: z.ZodType<Fields>): WithId<Fields>[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(snapshot.data());
    return result.success ? [{ ...result.data, id: snapshot.id }] : [];
  });
}
