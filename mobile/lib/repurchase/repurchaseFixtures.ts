import { addDays } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createNetworkFixture,
  createNetworkLinkFixture,
  createNetworkProductFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { selectCatalog, type Catalog } from '../selectors/catalogSelectors';

// Test fixtures.

export const TODAY = '2027-01-12';

/** Unless `documents` replaces them, it has the default customer and the default product, which lasts 30 days. */
export function createStateFixture(documents: Parameters<typeof createCollectionsFixture>[0] = {}): {
  collections: Collections;
  catalog: Catalog;
} {
  const collections = createCollectionsFixture({
    customers: [createCustomerFixture()],
    networks: [createNetworkFixture()],
    networkLinks: [createNetworkLinkFixture()],
    networkProducts: [createNetworkProductFixture()],
    ...documents,
  });
  return { collections, catalog: selectCatalog(collections, { url: (mediaKey) => mediaKey }) };
}

export function createPastSaleFixture(daysAgo: number, overrides: Parameters<typeof createSaleFixture>[0] = {}): Sale {
  return createSaleFixture({ id: `sale-${daysAgo}`, date: addDays(TODAY, -daysAgo), ...overrides });
}
