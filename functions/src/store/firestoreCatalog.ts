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
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { getNetworkProductsCollection, getNetworkReference } from '../catalog/networkDocuments';
import { getAccountReference } from '../shared/accountDocuments';
import { hasNetworkVersion, type StoreCatalog } from './storeRepository';

const DOCUMENTS_PER_REQUEST = 500;
/** `updatedAt` is a write's request time, so a write can commit after a read and still carry an earlier time. */
const CURSOR_OVERLAP_MS = 5 * 60_000;

export async function readCatalog(
  firestore: Firestore,
  accountId: string,
  previousCatalog: StoreCatalog | undefined,
): Promise<StoreCatalog> {
  const accountReference = getAccountReference(firestore, accountId);
  const [{ storeItems, storeItemsReadAt }, linkSnapshot] = await Promise.all([
    readStoreItems(accountReference.collection('storeItems'), previousCatalog),
    accountReference.collection('networkLinks').where('enabled', '==', true).get(),
  ]);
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
  return {
    storeItems,
    storeItemsReadAt,
    ownProducts,
    networkLinks,
    networks,
    networkProducts: productsByNetwork.flat(),
  };
}

export function readNetworks(firestore: Firestore, networkIds: readonly string[]): Promise<Network[]> {
  const references = networkIds.map((networkId) => getNetworkReference(firestore, networkId));
  return readDocuments(firestore, references, networkSchema);
}

/** Returns the `inStore` items. With a `previousCatalog`, reads only the items written since it was read. */
async function readStoreItems(
  collection: CollectionReference,
  previousCatalog: StoreCatalog | undefined,
): Promise<Pick<StoreCatalog, 'storeItems' | 'storeItemsReadAt'>> {
  if (!previousCatalog?.storeItemsReadAt) {
    const { docs, readTime } = await collection.where('inStore', '==', true).get();
    return { storeItems: parseDocuments(docs, storeItemSchema), storeItemsReadAt: readTime.toMillis() };
  }
  const cursor = Timestamp.fromMillis(previousCatalog.storeItemsReadAt - CURSOR_OVERLAP_MS);
  const { docs, readTime } = await collection.where('updatedAt', '>=', cursor).get();
  const changedIds = new Set(docs.map((snapshot) => snapshot.id));
  const unchangedItems = previousCatalog.storeItems.filter((item) => !changedIds.has(item.id));
  const changedItems = parseDocuments(docs, storeItemSchema).filter((item) => item.inStore);
  return { storeItems: [...unchangedItems, ...changedItems], storeItemsReadAt: readTime.toMillis() };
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
  const productCollection = getNetworkProductsCollection(firestore, network.id);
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
