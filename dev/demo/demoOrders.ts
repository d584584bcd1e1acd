import { addDays, toCalendarDate } from '@freguesia/domain/calendarDate';
import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { Order } from '@freguesia/domain/documents/order';
import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import type { DemoProductKey } from './demoCatalog';
import { buildDemoPhone } from './demoCustomers';
import { buildDemoLines } from './demoSales';
import { buildInstant, buildScenarioSale } from './saleScenario';

const LATEST_ORDER_AGE_MS = 5 * 60_000;
const CONVERTED_ORDER_ID = 'order-fernanda-queiroz';
const CONVERTED_ORDER_DAYS_AGO = 4;
const CONVERTED_ORDER_PRODUCTS: DemoProductKey[] = ['nightCream', 'handCream'];

export function buildOrderContents(saleLines: SaleLine[]): Pick<Order, 'lines' | 'totalCents'> {
  const lines = saleLines.flatMap(({ productRef, name, quantity, unitPriceCents }) =>
    productRef ? [{ productRef, name, quantity, unitPriceCents }] : [],
  );
  return { lines, totalCents: calculateSubtotalCents(lines) };
}

export function buildDemoOrders(products: CatalogProduct[], now: number): Order[] {
  const today = toCalendarDate(now);
  return [
    {
      id: 'order-renata-farias',
      confirmationNumber: '482913',
      shopperName: 'Renata Farias',
      shopperPhone: buildDemoPhone(177),
      note: 'Pode entregar na portaria? Chego depois das 18h. Queria pagar em duas vezes.',
      status: 'new',
      createdAt: now - LATEST_ORDER_AGE_MS,
      ...buildOrderContents(buildDemoLines(['bodyLotion', 'bodyLotion', 'sunscreen'], products)),
    },
    {
      id: 'order-bia-castro',
      confirmationNumber: '730256',
      shopperName: 'Bia Castro',
      shopperPhone: buildDemoPhone(104),
      note: null,
      status: 'new',
      createdAt: buildInstant(addDays(today, -1), 21, 14),
      ...buildOrderContents(buildDemoLines(['shampoo', 'conditioner', 'candle'], products)),
    },
    {
      id: CONVERTED_ORDER_ID,
      confirmationNumber: '615407',
      shopperName: 'Fernanda Queiroz',
      shopperPhone: buildDemoPhone(117),
      note: 'É para presente.',
      status: 'converted',
      createdAt: buildInstant(addDays(today, -CONVERTED_ORDER_DAYS_AGO), 12, 32),
      ...buildOrderContents(buildDemoLines(CONVERTED_ORDER_PRODUCTS, products)),
    },
    {
      id: 'order-priscila-neves',
      confirmationNumber: '209584',
      shopperName: 'Priscila Neves',
      shopperPhone: buildDemoPhone(188),
      note: 'Você entrega em Campinas?',
      status: 'rejected',
      createdAt: buildInstant(addDays(today, -9), 16, 5),
      ...buildOrderContents(buildDemoLines(['redLipstick'], products)),
    },
  ];
}

export function buildConvertedOrderSale(products: CatalogProduct[], now: number): Sale {
  const date = addDays(toCalendarDate(now), -CONVERTED_ORDER_DAYS_AGO);
  const lines = buildDemoLines(CONVERTED_ORDER_PRODUCTS, products);
  const sale = buildScenarioSale(
    { id: CONVERTED_ORDER_ID, customerId: 'fernanda-queiroz', date, method: 'pix', lines, paidThroughDate: date },
    now,
  );
  return { ...sale, orderId: CONVERTED_ORDER_ID };
}
