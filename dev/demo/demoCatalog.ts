import { resolveNetworkProduct, resolveOwnProduct, type CatalogProduct } from '@freguesia/domain/catalogProduct';
import { buildNetworkProductRef, type OwnProduct } from '@freguesia/domain/documents/catalog';
import type { DemoAccountData } from './accountData';
import { DEMO_NETWORKS, DEMO_PRODUCT_FAMILIES } from './demoProducts';

export type DemoCatalog = Pick<
  DemoAccountData,
  'networks' | 'networkProducts' | 'networkLinks' | 'ownProducts' | 'storeItems'
>;

/** The products that the demo's sales and orders use. */
export const DEMO_PRODUCT_REFS = {
  bodyLotion: 'aurora_20418',
  firmingLotion: 'aurora_20419',
  soapBox: 'aurora_20840',
  shampoo: 'aurora_21130',
  conditioner: 'aurora_21240',
  hairMask: 'aurora_21350',
  nightCream: 'aurora_22510',
  antiAgingCream: 'aurora_22511',
  faceSerum: 'aurora_22620',
  faceElixir: 'aurora_22622',
  sunscreen: 'aurora_22730',
  floralCologne: 'belavita_50110',
  floralPerfume: 'belavita_50112',
  woodyCologne: 'belavita_50220',
  woodyPerfume: 'belavita_50221',
  deodorant: 'belavita_51330',
  handCream: 'belavita_51440',
  redLipstick: 'belavita_52550',
  nudeLipstick: 'belavita_52660',
  foodContainer: 'casa-viva_80150',
  containerSet: 'casa-viva_80153',
  candle: 'vela-de-baunilha',
  candleSet: 'trio-de-velas',
  giftBasket: 'cesta-de-presente',
} as const;

export type DemoProductKey = keyof typeof DEMO_PRODUCT_REFS;

const HANDMADE_CANDLE = { brand: 'Feito à mão', category: 'Casa', photoKey: 'candle', repurchaseDays: null };

const OWN_PRODUCTS: OwnProduct[] = [
  { ...HANDMADE_CANDLE, id: DEMO_PRODUCT_REFS.candle, name: 'Vela de Baunilha', priceCents: 3800, costCents: 1450 },
  { ...HANDMADE_CANDLE, id: DEMO_PRODUCT_REFS.candleSet, name: 'Trio de Velas', priceCents: 9900, costCents: 4350 },
  {
    id: 'kit-banho-lavanda',
    name: 'Kit Banho Lavanda',
    brand: 'Aurora',
    category: 'Corpo',
    priceCents: 5900,
    costCents: 3400,
    photoKey: 'soap-box',
    repurchaseDays: 60,
  },
  {
    id: DEMO_PRODUCT_REFS.giftBasket,
    name: 'Cesta de Presente',
    brand: null,
    category: null,
    priceCents: 2500,
    costCents: null,
    photoKey: null,
    repurchaseDays: null,
  },
];

const PRICE_OVERRIDES_CENTS: Record<string, number> = {
  [DEMO_PRODUCT_REFS.antiAgingCream]: 9990,
  [DEMO_PRODUCT_REFS.floralPerfume]: 18_990,
  [DEMO_PRODUCT_REFS.hairMask]: 4690,
  [DEMO_PRODUCT_REFS.foodContainer]: 3990,
};

export function buildDemoPhotoUrl(photoBaseUrl: string, photoName: string): string {
  return `${photoBaseUrl}/${photoName}.jpg`;
}

export function buildDemoCatalog(photoBaseUrl: string): DemoCatalog {
  const networkProducts = DEMO_PRODUCT_FAMILIES.flatMap(
    ({ networkId, photoName, category, repurchaseDays, variants }) =>
      variants.map(([code, name, listPriceCents]) => ({
        id: buildNetworkProductRef(networkId, code),
        networkId,
        code,
        name,
        listPriceCents,
        photoUrl: buildDemoPhotoUrl(photoBaseUrl, photoName),
        category,
        repurchaseDays,
        retired: false,
      })),
  );
  const storeProducts = [
    ...networkProducts.filter((_, index) => index % 4 !== 3),
    ...OWN_PRODUCTS.filter(({ photoKey }) => photoKey !== null),
  ];
  return {
    networks: DEMO_NETWORKS.map(({ id, name }) => ({
      id,
      name,
      catalogVersion: 1,
      productCount: networkProducts.filter(({ networkId }) => networkId === id).length,
    })),
    networkProducts,
    networkLinks: DEMO_NETWORKS.map(({ id, discountPct }) => ({ id, enabled: true, discountPct })),
    ownProducts: OWN_PRODUCTS.map((product) => ({ ...product })),
    storeItems: storeProducts.map(({ id }) => ({
      id,
      inStore: true,
      priceOverrideCents: PRICE_OVERRIDES_CENTS[id] ?? null,
      repurchaseDaysOverride: null,
    })),
  };
}

/** Returns every product of `catalog`, with the reseller's prices and costs. */
export function listCatalogProducts(catalog: DemoCatalog): CatalogProduct[] {
  const storeItems = new Map(catalog.storeItems.map((storeItem) => [storeItem.id, storeItem]));
  const networkProducts = catalog.networks.flatMap(({ id, name }) => {
    const discountPct = catalog.networkLinks.find((link) => link.id === id)?.discountPct ?? 0;
    return catalog.networkProducts
      .filter(({ networkId }) => networkId === id)
      .map((product) => resolveNetworkProduct(product, storeItems.get(product.id), { name, discountPct }));
  });
  const ownProducts = catalog.ownProducts.map((product) =>
    resolveOwnProduct(product, storeItems.get(product.id), (mediaKey) => mediaKey),
  );
  return [...networkProducts, ...ownProducts];
}
