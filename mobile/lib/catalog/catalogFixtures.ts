import { resolveNetworkProduct, type CatalogProduct } from '@freguesia/domain/catalogProduct';
import { createNetworkProductFixture } from '@freguesia/domain/fixtures/documentFixtures';
import type { Catalog } from '../selectors/catalogSelectors';

/** By default, a network product of R$ 100,00 at a 30% discount. */
export function createProductFixture(overrides: Partial<CatalogProduct> = {}): CatalogProduct {
  const network = { name: 'Aurora', discountPct: 30 };
  return { ...resolveNetworkProduct(createNetworkProductFixture(), undefined, network), ...overrides };
}

export function createCatalogFixture(products: readonly Partial<CatalogProduct>[]): Catalog {
  return new Map(
    products.map((overrides, index) => {
      const product = createProductFixture({ productRef: `product-${index}`, ...overrides });
      return [product.productRef, product];
    }),
  );
}
