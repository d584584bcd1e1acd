import type { Network, NetworkProduct } from '@freguesia/domain/documents/catalog';
import { getAdminServices } from './adminServices';
import { seedDocuments } from './seedDocuments';

/** Writes each network that does not exist yet, with its products. Accounts share networks, so the first seed stays. */
export async function seedNetworks(networks: readonly Network[], products: readonly NetworkProduct[]): Promise<void> {
  const networksCollection = getAdminServices().firestore.collection('networks');
  await Promise.all(
    networks.map(async (network) => {
      const networkReference = networksCollection.doc(network.id);
      if ((await networkReference.get()).exists) return;

      // The network is written last, so that a concurrent seed never skips a partial catalog.
      const networkProducts = products.filter((product) => product.networkId === network.id);
      await seedDocuments(networkReference.collection('products'), networkProducts);
      await seedDocuments(networksCollection, [network]);
    }),
  );
}
