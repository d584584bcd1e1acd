import { groupBy } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer, RepurchasePreference } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  isTrackedPurchase,
  listLatestPurchases,
  type CustomerPreferences,
  type LatestPurchase,
  type TrackedPurchase,
} from '@freguesia/domain/repurchase/latestPurchases';
import { getRepurchaseStatus, type RepurchaseStatus } from '@freguesia/domain/repurchase/repurchaseStatus';
import type { Catalog } from '../selectors/catalogSelectors';
import { resolveCustomerId } from '../selectors/customerSelectors';
import { createDerivedMapSelector } from '../selectors/incrementalSelector';
import { findLiveDocument } from '../selectors/liveDocuments';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectCustomerSales, selectSalesByCustomer } from '../selectors/saleSelectors';

/** One customer's reminders on one day. */
export interface RepurchaseState {
  customer: Customer;
  sales: readonly Sale[];
  /** Includes those of the customers merged into her. */
  preferences: CustomerPreferences;
  purchasesByStatus: ReadonlyMap<RepurchaseStatus, readonly TrackedPurchase[]>;
}

const NO_PREFERENCES: CustomerPreferences = new Map();

/** Returns the same map for the same documents, so that a change recomputes only its own customer's reminders. */
const indexByProductRef = memoizeSelector(
  (first: RepurchasePreference, customerId: string, ...rest: RepurchasePreference[]): CustomerPreferences => {
    const preferences = new Map<string, RepurchasePreference>();
    for (const preference of [first, ...rest]) {
      // Her own document overrides that of a customer merged into her.
      if (preference.customerId === customerId || !preferences.has(preference.productRef))
        preferences.set(preference.productRef, preference);
    }
    return preferences;
  },
);

const groupPreferencesByCustomer = memoizeSelector(
  (preferences: Collections['repurchasePreferences'], customers: Collections['customers']) => {
    const preferencesByCustomer = new Map<string, CustomerPreferences>();
    const groups = groupBy(preferences.values(), ({ customerId }) => resolveCustomerId({ customers }, customerId));
    groups.forEach(([first, ...rest], customerId) => {
      if (first) preferencesByCustomer.set(customerId, indexByProductRef(first, customerId, ...rest));
    });
    return preferencesByCustomer;
  },
);

const listMemoizedPurchases = memoizeSelector(listLatestPurchases);

/** Newest first, with merges followed. An unchanged customer keeps her array, so selectors memoize on it. */
export function selectLatestPurchases(
  collections: Collections,
  catalog: Catalog,
  customerId: string,
): readonly LatestPurchase[] {
  const preferencesByCustomer = groupPreferencesByCustomer(collections.repurchasePreferences, collections.customers);
  const preferences = preferencesByCustomer.get(resolveCustomerId(collections, customerId)) ?? NO_PREFERENCES;
  return listMemoizedPurchases(selectCustomerSales(collections, customerId), preferences, catalog);
}

const buildRepurchaseState = memoizeSelector(
  (
    sales: readonly Sale[],
    customer: Customer,
    preferences: CustomerPreferences,
    catalog: Catalog,
    today: CalendarDate,
  ): RepurchaseState => {
    const purchases = listLatestPurchases(sales, preferences, catalog).filter(isTrackedPurchase);
    const purchasesByStatus = groupBy(purchases, (purchase) => getRepurchaseStatus(purchase, today));
    return { customer, sales, preferences, purchasesByStatus };
  },
);

const deriveRepurchaseStates = createDerivedMapSelector(
  (
    sales: readonly Sale[],
    customerId,
    customers: Collections['customers'],
    preferencesByCustomer: ReadonlyMap<string, CustomerPreferences>,
    catalog: Catalog,
    today: CalendarDate,
  ) => {
    const customer = findLiveDocument(customers, customerId);
    const preferences = preferencesByCustomer.get(customerId) ?? NO_PREFERENCES;
    return customer ? buildRepurchaseState(sales, customer, preferences, catalog, today) : undefined;
  },
);

/** Returns the state of each live customer who has sales, by her id. */
export function selectRepurchaseStates(
  collections: Collections,
  catalog: Catalog,
  today: CalendarDate,
): ReadonlyMap<string, RepurchaseState> {
  const { customers, repurchasePreferences } = collections;
  const preferencesByCustomer = groupPreferencesByCustomer(repurchasePreferences, customers);
  return deriveRepurchaseStates(selectSalesByCustomer(collections), customers, preferencesByCustomer, catalog, today);
}
