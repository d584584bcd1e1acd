import { addDays, splitCalendarDate, toCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import { selectRepurchaseStates, type RepurchaseState } from '../repurchase/purchaseSelectors';
import type { Catalog } from '../selectors/catalogSelectors';
import { createDerivedMapSelector } from '../selectors/incrementalSelector';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { findLastPurchaseDate, selectCustomerSales } from '../selectors/saleSelectors';
import { selectCustomerBalance } from '../selectors/totalSelectors';
import { selectCustomerIndex, type IndexedCustomer } from './customerSearch';

export type CustomerFilter = 'all' | 'owing' | 'repurchase' | 'birthday' | 'inactive';

/** The `inactive` chip shows no count. */
export type CustomerCounts = Record<Exclude<CustomerFilter, 'inactive'>, number>;

export const INACTIVE_DAY_COUNT = 90;

const selectOwingCustomers = createDerivedMapSelector(
  ({ customer, sales }: RepurchaseState, _customerId, today: CalendarDate) =>
    selectCustomerBalance(sales, today).toReceiveCents > 0 ? customer : undefined,
);

export const selectCustomersDueForRepurchase = createDerivedMapSelector(
  ({ customer, purchasesByStatus }: RepurchaseState) => (purchasesByStatus.has('due') ? customer : undefined),
);

const filterByBirthMonth = memoizeSelector((entries: readonly IndexedCustomer[], today: CalendarDate) => {
  const { month } = splitCalendarDate(today);
  return entries.filter(({ customer }) => customer.birthMonth === month);
});

export function countCustomersByFilter(
  collections: Collections,
  catalog: Catalog,
  today: CalendarDate,
): CustomerCounts {
  const entries = selectCustomerIndex(collections);
  const states = selectRepurchaseStates(collections, catalog, today);
  return {
    all: entries.length,
    owing: selectOwingCustomers(states, today).size,
    repurchase: selectCustomersDueForRepurchase(states).size,
    birthday: filterByBirthMonth(entries, today).length,
  };
}

/** Sorted by name. For `all` and `birthday`, a change to the sales leaves the array with its identity. */
export function filterCustomers(
  collections: Collections,
  catalog: Catalog,
  today: CalendarDate,
  filter: CustomerFilter,
): readonly IndexedCustomer[] {
  const entries = selectCustomerIndex(collections);
  const states = selectRepurchaseStates(collections, catalog, today);
  switch (filter) {
    case 'all':
      return entries;
    case 'birthday':
      return filterByBirthMonth(entries, today);
    case 'owing':
    case 'repurchase': {
      const matches =
        filter === 'owing' ? selectOwingCustomers(states, today) : selectCustomersDueForRepurchase(states);
      return entries.filter(({ customer }) => matches.has(customer.id));
    }
    case 'inactive': {
      const inactiveSinceDate = addDays(today, -INACTIVE_DAY_COUNT);
      return entries.filter(({ customer }) => {
        const lastPurchaseDate = findLastPurchaseDate(selectCustomerSales(collections, customer.id));
        // Without a purchase the days count from her registration, so that an import does not fill this filter.
        return (lastPurchaseDate ?? toCalendarDate(customer.createdAt)) <= inactiveSinceDate;
      });
    }
  }
}
