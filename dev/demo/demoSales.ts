import { groupBy } from '@freguesia/domain/arrays';
import { addDays, addMonths, toCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { buildOpeningBalance } from '@freguesia/domain/sales/buildSale';
import { applySaleCommand, type NewPayment } from '@freguesia/domain/sales/saleCommands';
import { buildProductLine } from '@freguesia/mobile/lib/saleForm/saleDraft';
import { DEMO_PRODUCT_REFS, type DemoProductKey } from './demoCatalog';
import { RECURRING_PURCHASES, SINGLE_PURCHASES, type DemoPurchase } from './demoPurchases';
import { createRandom } from './random';
import { buildInstant, buildScenarioSale, payDueInstalments, type SaleScenario } from './saleScenario';

const HISTORY_DAY_COUNT = 183;

/** Returns an id such as `sale-carla-nunes-64`, which does not depend on today's date. */
function buildDemoSaleId({ customerId, daysAgo }: DemoPurchase): string {
  return `sale-${customerId}-${daysAgo}`;
}

export function buildDemoLines(productKeys: DemoProductKey[], products: CatalogProduct[]): SaleLine[] {
  return [...groupBy(productKeys, (key) => DEMO_PRODUCT_REFS[key])].map(([productRef, repeatedKeys]) => {
    const product = products.find((candidate) => candidate.productRef === productRef);
    if (!product) throw new Error(`products has no productRef ${productRef}`);
    return buildProductLine(product, repeatedKeys.length);
  });
}

export function buildDemoSales(products: CatalogProduct[], now: number): Sale[] {
  const purchases = [
    ...SINGLE_PURCHASES,
    ...RECURRING_PURCHASES.flatMap((purchase) => listRecurrences(purchase, products)),
  ];
  return [
    ...purchases.map((purchase) => buildPurchaseSale(purchase, products, now)),
    buildDemoOpeningBalance(toCalendarDate(now)),
  ];
}

function listRecurrences(latestPurchase: DemoPurchase, products: CatalogProduct[]): DemoPurchase[] {
  const random = createRandom(latestPurchase.daysAgo);
  const lines = buildDemoLines(latestPurchase.products, products);
  const intervalDays = Math.min(...lines.map(({ repurchaseDays }) => repurchaseDays ?? Infinity));
  const purchases: DemoPurchase[] = [];
  let daysAgo = latestPurchase.daysAgo;
  while (daysAgo <= HISTORY_DAY_COUNT) {
    purchases.push({ ...latestPurchase, daysAgo });
    daysAgo += intervalDays + random.nextInteger(-7, 3);
  }
  return purchases;
}

function buildPurchaseSale(purchase: DemoPurchase, products: CatalogProduct[], now: number): Sale {
  const today = toCalendarDate(now);
  const id = buildDemoSaleId(purchase);
  const date = addDays(today, -purchase.daysAgo);
  const lines = buildDemoLines(purchase.products, products);
  const sale = buildScenarioSale({ ...purchase, ...buildPaymentDates(purchase, today), id, date, lines }, now);
  if (!purchase.partialPaymentCents) return sale;

  const payment: NewPayment = {
    paymentId: `${id}-partial`,
    amountCents: purchase.partialPaymentCents,
    paidDate: addDays(today, -2),
    method: 'cash',
  };
  return { ...applySaleCommand(sale, { name: 'recordPayment', payment }), id };
}

function buildPaymentDates(
  { nextUnpaid }: DemoPurchase,
  today: CalendarDate,
): Pick<SaleScenario, 'firstDueDate' | 'paidThroughDate'> {
  if (!nextUnpaid) return { paidThroughDate: today };
  const paidInstalmentCount = nextUnpaid.instalmentNumber - 1;
  const firstDueDate = addMonths(addDays(today, nextUnpaid.dueInDays), -paidInstalmentCount);
  return { firstDueDate, paidThroughDate: addDays(addMonths(firstDueDate, paidInstalmentCount), -1) };
}

function buildDemoOpeningBalance(today: CalendarDate): Sale {
  const date = addDays(today, -HISTORY_DAY_COUNT);
  const openingBalance = buildOpeningBalance({
    customerId: 'edna-barbosa',
    date,
    totalCents: 40_000,
    createdAt: buildInstant(date, 10),
    plan: { instalmentCount: 8, firstDueDate: addDays(date, 15) },
  });
  return payDueInstalments({ ...openingBalance, id: 'opening-balance-edna-barbosa' }, today);
}
