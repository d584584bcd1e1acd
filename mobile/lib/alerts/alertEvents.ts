import { getNextBirthdayDate } from '@freguesia/domain/birthday';
import { addDays, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { AccountProfile } from '@freguesia/domain/documents/account';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import { getListingDate, type RepurchaseStatus } from '@freguesia/domain/repurchase/repurchaseStatus';
import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { selectRepurchaseStates, type RepurchaseState } from '../repurchase/purchaseSelectors';
import { routes } from '../routes';
import type { Catalog } from '../selectors/catalogSelectors';
import { findCustomer, selectCustomers } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectOpenBalances } from '../selectors/totalSelectors';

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
  today: CalendarDate;
}

const ALERTING_STATUSES: readonly RepurchaseStatus[] = ['due', 'upcoming', 'later', 'snoozed', 'cooldown'];

const listBirthdayEvents = memoizeSelector((customers: readonly Customer[], startDate: CalendarDate) =>
  customers.flatMap((customer): AlertEvent[] => {
    const date = getNextBirthdayDate(customer, startDate);
    return date ? [{ kind: 'birthday', date, customer, route: routes.customer(customer.id) }] : [];
  }),
);

const listInstalmentEvents = memoizeSelector(
  (receivables: readonly Receivable[], customer: Customer | null, startDate: CalendarDate) =>
    receivables
      .flatMap(({ sale, instalment: { dueDate } }): AlertEvent[] => [
        { kind: 'instalmentTomorrow', date: addDays(dueDate, -1), customer, route: routes.sale(sale.id) },
        { kind: 'instalmentToday', date: dueDate, customer, route: routes.sale(sale.id) },
      ])
      .filter((event) => event.date >= startDate),
);

const listRepurchaseEvents = memoizeSelector(
  ({ customer, purchasesByStatus }: RepurchaseState, startDate: CalendarDate) => {
    const route = routes.customer(customer.id);
    return ALERTING_STATUSES.flatMap((status) => purchasesByStatus.get(status) ?? [])
      .map((purchase): AlertEvent => ({ kind: 'repurchase', date: getListingDate(purchase), customer, route }))
      .filter((event) => event.date >= startDate);
  },
);

/** Yields the events of the enabled kinds on or after `startDate`, lazily and in no particular order. */
export function* iterateAlertEvents(
  { collections, catalog, toggles, today }: AlertSource,
  startDate: CalendarDate,
): Generator<AlertEvent> {
  if (toggles.birthdayAlertsEnabled) yield* listBirthdayEvents(selectCustomers(collections), startDate);
  if (toggles.instalmentAlertsEnabled) {
    for (const [customerId, { receivables }] of selectOpenBalances(collections, today))
      yield* listInstalmentEvents(receivables, findCustomer(collections, customerId), startDate);
  }
  if (toggles.repurchaseAlertsEnabled) {
    for (const state of selectRepurchaseStates(collections, catalog, today).values())
      yield* listRepurchaseEvents(state, startDate);
  }
}

export function hasAlertEvents(source: AlertSource): boolean {
  return !iterateAlertEvents(source, source.today).next().done;
}
