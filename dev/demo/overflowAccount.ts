import {
  MAX_BRAND_LENGTH,
  MAX_NAME_LENGTH,
  MAX_ORDER_NOTE_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
} from '@freguesia/domain/limits';
import type { DemoAccountData, DemoOptions } from './accountData';
import { buildDemoAccountFromCatalog } from './demoAccount';
import { buildDemoCatalog, DEMO_PRODUCT_REFS, type DemoCatalog } from './demoCatalog';

const LARGE_PRICE_CENTS = 12_345_678;
const LARGE_PRICE_PRODUCT_REFS: string[] = [DEMO_PRODUCT_REFS.bodyLotion, DEMO_PRODUCT_REFS.floralCologne];
const PRICE_MULTIPLIER = 37;
const LONG_EMAIL = 'marcia.aparecida.lopes.de.albuquerque.cosmeticos@revendedoras.example.com';
const LONG_NOTE =
  'Entregar na portaria do bloco C, com o seu Antônio, só depois das 18h, e avisar antes pelo WhatsApp. '
    .repeat(8)
    .trim();

/** Returns the demo account, with the same ids, but with long texts, large amounts and missing photos. */
export function buildOverflowAccount({ now, photoBaseUrl }: DemoOptions): DemoAccountData {
  const demo = buildDemoAccountFromCatalog(buildOverflowCatalog(photoBaseUrl), now);
  return {
    ...demo,
    account: demo.account.map((account) => ({
      ...account,
      displayName: extendPersonName(account.displayName),
      email: LONG_EMAIL,
      pixKey: LONG_EMAIL,
      storeSlug: 'marcia-cosmeticos-e-perfumaria',
      city: 'Vila Bela da Santíssima Trindade',
    })),
    customers: demo.customers.map((customer) => ({
      ...customer,
      name: extendPersonName(customer.name),
      notes: customer.notes && LONG_NOTE,
    })),
    orders: demo.orders.map((order) => ({
      ...order,
      shopperName: extendPersonName(order.shopperName),
      note: order.note && sliceText(LONG_NOTE, MAX_ORDER_NOTE_LENGTH),
    })),
  };
}

function buildOverflowCatalog(photoBaseUrl: string): DemoCatalog {
  const catalog = buildDemoCatalog(photoBaseUrl);
  return {
    ...catalog,
    networks: catalog.networks.map((network) => ({ ...network, name: extendBrand(network.name) })),
    networkProducts: catalog.networkProducts.map((product, index) => ({
      ...product,
      name: extendProductName(product.name),
      category: product.category && `${product.category} e cuidados especiais para toda a família`,
      listPriceCents: LARGE_PRICE_PRODUCT_REFS.includes(product.id)
        ? LARGE_PRICE_CENTS
        : product.listPriceCents * PRICE_MULTIPLIER,
      photoUrl: index % 3 === 0 ? null : product.photoUrl,
    })),
    ownProducts: catalog.ownProducts.map((product) => ({
      ...product,
      name: extendProductName(product.name),
      brand: product.brand && extendBrand(product.brand),
      priceCents: product.priceCents * PRICE_MULTIPLIER,
      costCents: product.costCents && product.costCents * PRICE_MULTIPLIER,
      photoKey: null,
    })),
    storeItems: catalog.storeItems.map((storeItem) => ({
      ...storeItem,
      priceOverrideCents: storeItem.priceOverrideCents && storeItem.priceOverrideCents * PRICE_MULTIPLIER,
    })),
  };
}

function extendPersonName(name: string): string {
  return sliceText(`${name} de Albuquerque Vasconcelos Cavalcanti Bittencourt do Nascimento`, MAX_NAME_LENGTH);
}

function extendProductName(name: string): string {
  return sliceText(
    `${name} Edição Especial de Aniversário com Ativos da Amazônia, Fórmula Ultraconcentrada e Embalagem para Presente`,
    MAX_PRODUCT_NAME_LENGTH,
  );
}

function extendBrand(brand: string): string {
  return sliceText(`${brand} Cosméticos, Perfumaria e Utilidades do Brasil`, MAX_BRAND_LENGTH);
}

function sliceText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).trim();
}
