import { getMonthStartDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections, StoredDocument } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { patchMap, type MapDiff } from '../patchedMap';
import { createIncrementalSelector } from './incrementalSelector';
import { listLiveDocuments } from './liveDocuments';

type SalesById = ReadonlyMap<string, Sale>;

const NO_SALES_BY_ID: SalesById = new Map();
const NO_MONTHS: ReadonlyMap<CalendarDate, SalesById> = new Map();

const indexSalesByMonth = createIncrementalSelector(NO_MONTHS, (months, diff: MapDiff<StoredDocument<'sales'>>) => {
  const salePatchesByMonth = new Map<CalendarDate, Map<string, Sale | undefined>>();
  function getSalePatch(date: CalendarDate): Map<string, Sale | undefined> {
    const startDate = getMonthStartDate(date);
    let salePatch = salePatchesByMonth.get(startDate);
    if (!salePatch) salePatchesByMonth.set(startDate, (salePatch = new Map()));
    return salePatch;
  }
  function setInEachMonth({ id, date, payments }: Sale, value: Sale | undefined): void {
    getSalePatch(date).set(id, value);
    for (const { paidDate } of payments) if (paidDate !== date) getSalePatch(paidDate).set(id, value);
  }
  for (const sale of listLiveDocuments(diff.removed)) setInEachMonth(sale, undefined);
  for (const sale of listLiveDocuments(diff.added)) setInEachMonth(sale, sale);

  const monthPatch = new Map<CalendarDate, SalesById | undefined>();
  salePatchesByMonth.forEach((salePatch, startDate) => {
    const monthSales = patchMap(months.get(startDate) ?? NO_SALES_BY_ID, salePatch);
    monthPatch.set(startDate, monthSales.size > 0 ? monthSales : undefined);
  });
  return patchMap(months, monthPatch);
});

/** Returns the sales that are dated in the month of `monthDate`, or have a payment in it. */
export function selectMonthSales(sales: Collections['sales'], monthDate: CalendarDate): SalesById {
  return indexSalesByMonth(sales).get(getMonthStartDate(monthDate)) ?? NO_SALES_BY_ID;
}

/** Returns the first date of the current month and of each month with a sale or a payment, newest first. */
export function listActiveMonths(sales: Collections['sales'], today: CalendarDate): CalendarDate[] {
  const startDates = new Set([getMonthStartDate(today), ...indexSalesByMonth(sales).keys()]);
  return [...startDates].sort().reverse();
}
