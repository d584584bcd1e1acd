import { resolveNetworkProduct, resolveOwnProduct, type CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { MediaStore } from '../services';
import { listLiveDocuments } from './liveDocuments';
import { memoizeSelector } from './memoizeSelector';

/** Every product that she can sell now, by `productRef`. */
export type Catalog = ReadonlyMap<string, CatalogProduct>;

interface LinkedNetwork {
  id: string;
  name: string;
  discountPct: number;
}

type MediaUrls = Pick<MediaStore, 'url'>;

const listLinkedNetworks = memoizeSelector(
  (networks: Collections['networks'], networkLinks: Collections['networkLinks']): LinkedNetwork[] =>
    Array.from(networks.values()).flatMap(({ id, name }) => {
      const link = networkLinks.get(id);
      return link?.enabled ? [{ id, name, discountPct: link.discountPct }] : [];
    }),
);

export function selectLinkedNetworks({ networks, networkLinks }: Collections): readonly LinkedNetwork[] {
  return listLinkedNetworks(networks, networkLinks);
}

const buildCatalog = memoizeSelector(
  (
    networkProducts: Collections['networkProducts'],
    ownProducts: Collections['ownProducts'],
    storeItems: Collections['storeItems'],
    linkedNetworks: readonly LinkedNetwork[],
    mediaUrls: MediaUrls,
  ): Catalog => {
    const networksById = new Map(linkedNetworks.map((network) => [network.id, network]));
    const catalog = new Map<string, CatalogProduct>();
    for (const product of networkProducts.values()) {
      const network = networksById.get(product.networkId);
      if (network && !product.retired)
        catalog.set(product.id, resolveNetworkProduct(product, storeItems.get(product.id), network));
    }
    const getMediaUrl = (mediaKey: string): string => mediaUrls.url(mediaKey);
    for (const product of listLiveDocuments(ownProducts)) {
      catalog.set(product.id, resolveOwnProduct(product, storeItems.get(product.id), getMediaUrl));
    }
    return catalog;
  },
);

export function selectCatalog(collections: Collections, mediaUrls: MediaUrls): Catalog {
  const { networkProducts, ownProducts, storeItems } = collections;
  return buildCatalog(networkProducts, ownProducts, storeItems, selectLinkedNetworks(collections), mediaUrls);
}

export const countStoreProducts = memoizeSelector(
  (catalog: Catalog) => Array.from(catalog.values()).filter((product) => product.inStore).length,
);
