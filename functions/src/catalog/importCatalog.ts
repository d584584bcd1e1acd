import { splitIntoChunks } from '@freguesia/domain/arrays';
import type { NetworkProduct, NetworkProductFields } from '@freguesia/domain/documents/catalog';
import { slugifyText } from '@freguesia/domain/text';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import type { ImportCatalogRequest, ImportCatalogResponse } from './importCatalogApi';
import { getNetworkProductsCollection, getNetworkReference } from './networkDocuments';
import { planImport } from './planImport';

const PRODUCTS_PER_BATCH = 400;

/** Upserts a network's products by code, and creates the network if it is new. */
export async function importCatalog(
  { firestore }: Pick<Dependencies, 'firestore'>,
  curatorId: string,
  request: ImportCatalogRequest,
): Promise<ImportCatalogResponse> {
  const networkId = slugifyText(request.networkName);
  const { productsToWrite, counts } = planImport(networkId, await readProducts(firestore, networkId), request);
  try {
    for (const products of splitIntoChunks(productsToWrite, PRODUCTS_PER_BATCH)) {
      await writeProducts(firestore, networkId, products, curatorId);
    }
  } finally {
    await publishPendingImport(firestore, networkId, request.networkName);
  }
  return { networkId, ...counts };
}

/**
 * The document exists while products have been written since the last `catalogVersion`. If the process is killed, it
 * makes the next import increment the version, even though that import finds nothing to change.
 */
function getPendingImportReference(firestore: Firestore, networkId: string): DocumentReference {
  return firestore.collection('pendingImports').doc(networkId);
}

async function readProducts(firestore: Firestore, networkId: string): Promise<NetworkProduct[]> {
  const { docs } = await getNetworkProductsCollection(firestore, networkId).get();
  return docs.map((snapshot) => ({ ...(snapshot.data() as NetworkProductFields), id: snapshot.id }));
}

async function writeProducts(
  firestore: Firestore,
  networkId: string,
  products: readonly NetworkProduct[],
  curatorId: string,
): Promise<void> {
  const collection = getNetworkProductsCollection(firestore, networkId);
  const batch = firestore.batch();
  for (const { id, ...fields } of products) {
    batch.set(collection.doc(id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
  }
  batch.set(getPendingImportReference(firestore, networkId), { curatorId });
  await batch.commit();
}

/** Increments `catalogVersion`, which makes phones and stores fetch the products again. */
async function publishPendingImport(firestore: Firestore, networkId: string, networkName: string): Promise<void> {
  const pendingImport = await getPendingImportReference(firestore, networkId).get();
  if (!pendingImport.exists) return;

  const [network, activeProducts] = await Promise.all([
    getNetworkReference(firestore, networkId).get(),
    getNetworkProductsCollection(firestore, networkId).where('retired', '==', false).count().get(),
  ]);
  const networkFields = {
    name: network.get('name') ?? networkName,
    catalogVersion: FieldValue.increment(1),
    productCount: activeProducts.data().count,
    updatedAt: FieldValue.serverTimestamp(),
  };
  await firestore.batch().set(network.ref, networkFields, { merge: true }).delete(pendingImport.ref).commit();
}
