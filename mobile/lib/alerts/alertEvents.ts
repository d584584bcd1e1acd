import { getNextBirthdayDate } from '@freguesia/domain/birthday';
import { addDays, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { AccountProfile } from '@freguesia/domain/documents/account';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { isTrackedPurchase, type LatestPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { getListingDate, getRepurchaseStatus } from '@freguesia/domain/repurchase/repurchaseStatus';
import { listReceivables } from '@freguesia/domain/sales/ledgerTotals';
import { selectLatestPurchases } from '../repurchase/purchaseSelectors';
import { routes } from '../routes';
import type { Catalog } from '../selectors/catalogSelectors';
import { findCustomer, selectCustomers } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectSalesByCustomer } from '../selectors/saleSelectors';

export type AlertKind = 'birthday' | 'instalmentToday' | 'instalmentTomorrow' | 'repurchase';

export interface AlertEvent {
  kind: AlertKind;
  /** The day of the alert. */
  date: CalendarDate;
  /** Null for the instalment of a deleted customer. */
  customer: Customer | null;
  /** Opens the event's record. */
  route: string;
}

export type AlertToggles = Pick<
  AccountProfile,
  'birthdayAlertsEnabled' | 'instalmentAlertsEnabled' | 'repurchaseAlertsEnabled'
>;

export interface AlertSource {
  collections: Collections;
  catalog: Catalog;
  toggles: AlertToggles;
}

const listBirthdayEvents = memoizeSelector((customers: readonly Customer[], startDate: CalendarDate) =>
  customers.flatMap((customer): AlertEvent[] => {
    const date = getNextBirthdayDate(customer, startDate);
    return date ? [{ kind: 'birthday', date, customer, route: routes.customer(customer.id) }] : [];
  }),
);

const listInstalmentEvents = memoizeSelector(
  (customerSales: readonly Sale[], customer: Customer | null, startDate: CalendarDate) =>
    listReceivables(customerSales)
      .flatMap(({ sale, instalment: { dueDate } }): AlertEvent[] => [
        { kind: 'instalmentTomorrow', date: addDays(dueDate, -1), customer, route: routes.sale(sale.id) },
        { kind: 'instalmentToday', date: dueDate, customer, route: routes.sale(sale.id) },
      ])
      .filter((event) => event.date >= startDate),
);

const listRepurchaseEvents = memoizeSelector(
  (purchases: readonly LatestPurchase[], customer: Customer, startDate: CalendarDate) => {
    const route = routes.customer(customer.id);
    return purchases
      .filter(isTrackedPurchase)
      .filter((purchase) => !['dismissed', 'older'].includes(getRepurchaseStatus(purchase, startDate)))
      .map((purchase): AlertEvent => ({ kind: 'repurchase', date: getListingDate(purchase), customer, route }))
      .filter((event) => event.date >= startDate);
  },
);

/** Yields the events of the enabled kinds on or after `startDate`, lazily and in no particular order. */
export function* iterateAlertEvents(
  { collections, catalog, toggles }: AlertSource,
  startDate: CalendarDate,
): Generator<AlertEvent> {
  const customers = selectCustomers(collections);
  if (toggles.birthdayAlertsEnabled) yield* listBirthdayEvents(customers, startDate);
  if (toggles.instalmentAlertsEnabled) {
    for (const [customerId, customerSales] of selectSalesByCustomer(collections))
      yield* listInstalmentEvents(customerSales, findCustomer(collections, customerId), startDate);
  }
  if (toggles.repurchaseAlertsEnabled) {
    for (const customer of customers)
      yield* listRepurchaseEvents(selectLatestPurchases(collections, catalog, customer.id), customer, startDate);
  }
}

export function hasAlertEvents(source: AlertSource, startDate: CalendarDate): boolean {
  return !iterateAlertEvents(source, startDate).next().done;
}
