import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateAccount } from '@freguesia/dev/demo/generatedAccount';
import { createRandom, type Random } from '@freguesia/dev/demo/random';
import { toCalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import { createCollectionsFixture, createTombstoneFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { countCustomersByFilter } from '../customers/customerFilters';
import { selectDebtors } from '../ledger/debtors';
import { listMonthlyDues } from '../ledger/monthlyDues';
import { listSalesByDay, type SalesFilter } from '../ledger/salesList';
import { patchMap } from '../patchedMap';
import { selectTodayData } from '../today/todayData';
import { selectCatalog } from './catalogSelectors';
import { listActiveMonths } from './monthSelectors';

const NOW = Date.parse('2027-01-28T15:00:00Z');
const TODAY = toCalendarDate(NOW);
const CHANGE_COUNT = 400;
const ACCOUNT_SALE_COUNT = 40;
const FILTER: SalesFilter = { status: 'all', monthDate: TODAY, query: '' };

const generatedAccount = generateAccount({
  now: NOW,
  seed: 1,
  customerCount: 30,
  saleCount: 1500,
  productCount: 40,
  photoBaseUrl: '',
});
// Recent sales fill Today's lists, and an equal `createdAt` leaves many ties to the sort orders.
const recentSales = generatedAccount.sales
  .filter(({ date }) => date >= '2026-10-25')
  .map((sale) => ({ ...sale, createdAt: NOW }));
const initialCollections = createCollectionsFixture({
  ...generatedAccount,
  sales: recentSales.slice(0, ACCOUNT_SALE_COUNT),
});
const catalog = selectCatalog(initialCollections, { url: (mediaKey) => mediaKey });

/** Creates, replaces, deletes or discards a sale. */
function changeRandomSale(random: Random, collections: Collections): Collections {
  const { id } = random.pickItem(recentSales.slice(0, 2 * ACCOUNT_SALE_COUNT));
  const sale = { ...random.pickItem(recentSales), id };
  const document = random.nextBoolean(0.25) ? undefined : random.pickItem([sale, sale, createTombstoneFixture({ id })]);
  return { ...collections, sales: patchMap(collections.sales, new Map([[id, document]])) };
}

/** Renames, deletes or merges a customer. */
function changeRandomCustomer(random: Random, collections: Collections): Collections {
  const { id } = random.pickItem(generatedAccount.customers);
  const other = random.pickItem(generatedAccount.customers);
  const document = random.pickItem([
    { ...other, id },
    createTombstoneFixture({ id }),
    createTombstoneFixture({ id, mergedIntoCustomerId: other.id }),
  ]);
  return { ...collections, customers: patchMap(collections.customers, new Map([[id, document]])) };
}

/** Nothing is memoized for the copies. */
function copySalesAndCustomers(collections: Collections): Collections {
  return {
    ...collections,
    ...structuredClone({ sales: new Map(collections.sales), customers: new Map(collections.customers) }),
  };
}

const SELECTORS: Record<string, (collections: Collections) => unknown> = {
  selectTodayData: (collections) => selectTodayData(collections, catalog, TODAY),
  selectDebtors: (collections) => selectDebtors(collections, TODAY),
  listMonthlyDues: (collections) => listMonthlyDues(collections, TODAY),
  listActiveMonths: ({ sales }) => listActiveMonths(sales, TODAY),
  countCustomersByFilter: (collections) => countCustomersByFilter(collections, catalog, TODAY),
  'listSalesByDay for a month': (collections) => listSalesByDay(collections, FILTER),
  'listSalesByDay for open sales': (collections) => listSalesByDay(collections, { ...FILTER, status: 'open' }),
  'listSalesByDay for a search': (collections) => listSalesByDay(collections, { ...FILTER, query: 'a' }),
};

for (const [name, selectData] of Object.entries(SELECTORS)) {
  test(`${name} equals a computation from scratch after each of ${CHANGE_COUNT} random changes`, () => {
    const random = createRandom(1);
    let collections = initialCollections;

    for (let changeIndex = 0; changeIndex < CHANGE_COUNT; changeIndex++) {
      collections = random.nextBoolean(0.9)
        ? changeRandomSale(random, collections)
        : changeRandomCustomer(random, collections);

      assert.deepEqual(selectData(collections), selectData(copySalesAndCustomers(collections)));
    }
  });
}
