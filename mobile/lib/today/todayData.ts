import { calculateAgeInYear, getBirthdayDate } from '@freguesia/domain/birthday';
import { splitCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Order } from '@freguesia/domain/documents/order';
import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { compareText } from '@freguesia/domain/text';
import { selectRepurchaseStates, type RepurchaseState } from '../repurchase/purchaseSelectors';
import { listRepurchaseCards, type RepurchaseCard } from '../repurchase/repurchaseCards';
import type { Catalog } from '../selectors/catalogSelectors';
import { selectCustomers } from '../selectors/customerSelectors';
import { createDerivedMapSelector, createSortedListSelector } from '../selectors/incrementalSelector';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectOrders } from '../selectors/orderSelectors';
import {
  calculateMonthTotals,
  selectOpenBalances,
  type CustomerBalance,
  type MonthTotals,
} from '../selectors/totalSelectors';

export interface BirthdayEntry {
  customer: Customer;
  age: number | null;
}

export interface TodayData {
  totals: MonthTotals;
  newOrders: readonly Order[];
  birthdays: readonly BirthdayEntry[];
  /** Due today or overdue. The latest due date comes first, so that old debts never hide today's. */
  dueReceivables: readonly Receivable[];
  repurchaseCards: readonly RepurchaseCard[];
  /** Whether any product has a reminder, due or not. */
  hasReminders: boolean;
}

const listBirthdays = memoizeSelector((customers: readonly Customer[], today: CalendarDate): BirthdayEntry[] => {
  const { year, month } = splitCalendarDate(today);
  return customers
    .filter((customer) => customer.birthMonth === month && getBirthdayDate(customer, year) === today)
    .sort((left, right) => compareText(left.name, right.name))
    .map((customer) => ({ customer, age: calculateAgeInYear(customer, year) }));
});

const selectReceivablesDueByToday = createSortedListSelector(
  ({ receivables }: CustomerBalance, _customerId, today: CalendarDate) =>
    receivables.filter(({ instalment }) => instalment.dueDate <= today),
  (left, right) =>
    compareText(right.instalment.dueDate, left.instalment.dueDate) ||
    left.sale.createdAt - right.sale.createdAt ||
    compareText(left.sale.id, right.sale.id) ||
    left.instalment.instalmentNumber - right.instalment.instalmentNumber,
);

const selectStatesWithReminders = createDerivedMapSelector((state: RepurchaseState) =>
  state.purchasesByStatus.size > 0 ? state : undefined,
);

export const selectTodayData = memoizeSelector(
  (collections: Collections, catalog: Catalog, today: CalendarDate): TodayData => ({
    totals: calculateMonthTotals(collections, today, today),
    newOrders: selectOrders(collections, 'new'),
    birthdays: listBirthdays(selectCustomers(collections), today),
    dueReceivables: selectReceivablesDueByToday(selectOpenBalances(collections, today), today),
    repurchaseCards: listRepurchaseCards(collections, catalog, today, 'due'),
    hasReminders: selectStatesWithReminders(selectRepurchaseStates(collections, catalog, today)).size > 0,
  }),
);

export function hasPendingItems({ newOrders, birthdays, dueReceivables, repurchaseCards }: TodayData): boolean {
  return [newOrders, birthdays, dueReceivables, repurchaseCards].some((items) => items.length > 0);
}
