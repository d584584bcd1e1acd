import { groupBy } from '@freguesia/domain/arrays';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { RepurchasePreference } from '@freguesia/domain/documents/customer';
import {
  listLatestPurchases,
  type CustomerPreferences,
  type LatestPurchase,
} from '@freguesia/domain/repurchase/latestPurchases';
import type { Catalog } from '../selectors/catalogSelectors';
import { resolveCustomerId } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectCustomerSales } from '../selectors/saleSelectors';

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

/** Includes the preferences of the customers merged into `customerId`. */
export function selectCustomerPreferences(
  { repurchasePreferences, customers }: Collections,
  customerId: string,
): CustomerPreferences {
  return groupPreferencesByCustomer(repurchasePreferences, customers).get(customerId) ?? NO_PREFERENCES;
}

const listMemoizedPurchases = memoizeSelector(listLatestPurchases);

/** Newest first, for a live `customerId`. An unchanged customer keeps her array, so selectors memoize on it. */
export function selectLatestPurchases(
  collections: Collections,
  catalog: Catalog,
  customerId: string,
): readonly LatestPurchase[] {
  const preferences = selectCustomerPreferences(collections, customerId);
  return listMemoizedPurchases(selectCustomerSales(collections, customerId), preferences, catalog);
}
