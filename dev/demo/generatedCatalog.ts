import { buildNetworkProductRef, type NetworkProduct, type OwnProduct } from '@freguesia/domain/documents/catalog';
import { buildDemoPhotoUrl, type DemoCatalog } from './demoCatalog';
import { DEMO_NETWORKS, DEMO_PRODUCT_FAMILIES } from './demoProducts';
import type { Random } from './random';

const OWN_PRODUCT_SHARE = 0.02;
const IN_STORE_SHARE = 0.25;
const PRODUCT_RANGES = ['Essencial', 'Frescor', 'Intenso', 'Natural', 'Sensação', 'Suave', 'Tropical', 'Verão'];

interface CatalogOptions {
  /** Network and own products together. */
  productCount: number;
  networkIdSuffix: string;
  photoBaseUrl: string;
}

export function generateCatalog(
  random: Random,
  { productCount, networkIdSuffix, photoBaseUrl }: CatalogOptions,
): DemoCatalog {
  const networks = DEMO_NETWORKS.map((network) => ({ ...network, id: `${network.id}-${networkIdSuffix}` }));
  const ownProducts = Array.from({ length: Math.floor(productCount * OWN_PRODUCT_SHARE) }, (_, index) =>
    generateOwnProduct(random, index),
  );
  const networkProducts = Array.from({ length: productCount - ownProducts.length }, (_, index) =>
    generateNetworkProduct(random, random.pickSkewedItem(networks).id, String(10_000 + index), photoBaseUrl),
  );
  return {
    networks: networks.map(({ id, name }) => ({
      id,
      name,
      catalogVersion: 1,
      productCount: networkProducts.filter(({ networkId }) => networkId === id).length,
    })),
    networkProducts,
    networkLinks: networks.map(({ id, discountPct }) => ({ id, enabled: true, discountPct })),
    ownProducts,
    storeItems: [...networkProducts, ...ownProducts]
      .filter(() => random.nextBoolean(IN_STORE_SHARE))
      .map(({ id }) => ({ id, inStore: true, priceOverrideCents: null, repurchaseDaysOverride: null })),
  };
}

function generateNetworkProduct(random: Random, networkId: string, code: string, photoBaseUrl: string): NetworkProduct {
  const { photoName, category, repurchaseDays, variants } = random.pickItem(DEMO_PRODUCT_FAMILIES);
  const [, name, listPriceCents] = random.pickItem(variants);
  return {
    id: buildNetworkProductRef(networkId, code),
    networkId,
    code,
    name: `${name} ${random.pickItem(PRODUCT_RANGES)} ${random.nextInteger(1, 99)}`,
    listPriceCents: listPriceCents + random.nextInteger(-5, 20) * 100,
    photoUrl: buildDemoPhotoUrl(photoBaseUrl, photoName),
    category,
    repurchaseDays,
    retired: false,
  };
}

function generateOwnProduct(random: Random, index: number): OwnProduct {
  const priceCents = random.nextInteger(15, 120) * 100;
  return {
    id: random.nextUuid(),
    name: `Vela ${random.pickItem(PRODUCT_RANGES)} ${index + 1}`,
    brand: 'Feito à mão',
    category: 'Casa',
    priceCents,
    costCents: random.nextBoolean(0.8) ? priceCents / 2 : null,
    photoKey: null,
    repurchaseDays: null,
  };
}
