import { addDays, toCalendarDate } from '@freguesia/domain/calendarDate';
import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import {
  buildNewRepurchasePreference,
  type Customer,
  type RepurchasePreference,
} from '@freguesia/domain/documents/customer';
import type { Order } from '@freguesia/domain/documents/order';
import type { Sale, SaleMethod } from '@freguesia/domain/documents/sale';
import { buildProductLine } from '@freguesia/mobile/lib/saleForm/saleDraft';
import type { DemoAccountData, DemoOptions } from './accountData';
import { buildDemoAccountDocument } from './demoAccount';
import { listCatalogProducts } from './demoCatalog';
import { buildOrderContents } from './demoOrders';
import { generateCatalog } from './generatedCatalog';
import { generateCustomer } from './generatedCustomers';
import { createRandom, type Random } from './random';
import { buildInstant, buildScenarioSale } from './saleScenario';

export interface AccountSize {
  customerCount: number;
  saleCount: number;
  productCount: number;
}

export const ACCOUNT_SIZES = {
  usual: { customerCount: 300, saleCount: 2000, productCount: 2000 },
  large: { customerCount: 3000, saleCount: 20_000, productCount: 10_000 },
} satisfies Record<string, AccountSize>;

const HISTORY_DAY_COUNT = 900;
const SALE_METHODS: SaleMethod[] = ['pix', 'pix', 'pix', 'cash', 'card', 'credit', 'credit', 'credit'];
/** With their payments, these sales make a history of over 500 entries. */
const TOP_CUSTOMER_MAX_SALE_COUNT = 250;
const TOP_CUSTOMER_MAX_SALE_SHARE = 0.125;
const DEFAULTED_SALE_SHARE = 0.03;
const STORE_SALE_SHARE = 0.08;
const REMINDED_SALE_SHARE = 0.05;
const NEW_ORDER_COUNT = 3;

/** Returns a demo account of the given size, the same for the same arguments. `customers[0]` has the longest history. */
export function generateAccount({
  now,
  seed,
  customerCount,
  saleCount,
  productCount,
  photoBaseUrl,
}: DemoOptions & AccountSize & { seed: number }): DemoAccountData {
  const random = createRandom(seed);
  const today = toCalendarDate(now);
  const createdAt = buildInstant(addDays(today, -HISTORY_DAY_COUNT), 9);
  // Networks are shared by every account in a database, so their ids must differ between generated accounts.
  const networkIdSuffix = `${seed}-${productCount}`;
  const catalog = generateCatalog(random, { productCount, networkIdSuffix, photoBaseUrl });
  const products = listCatalogProducts(catalog);
  const customers = Array.from({ length: customerCount }, (_, index) => generateCustomer(random, index, createdAt));
  const buyers = customers.map((customer) => ({
    customer,
    usualProducts: Array.from({ length: 8 }, () => random.pickSkewedItem(products)),
  }));
  const topCustomerSaleCount = Math.min(TOP_CUSTOMER_MAX_SALE_COUNT, saleCount * TOP_CUSTOMER_MAX_SALE_SHARE);

  const sales: Sale[] = [];
  const convertedOrders: Order[] = [];
  for (let index = 0; index < saleCount; index += 1) {
    const { customer, usualProducts } = random.pickSkewedItem(
      index < topCustomerSaleCount ? buyers.slice(0, 1) : buyers,
    );
    const sale = generateSale(random, customer.id, usualProducts, now);
    const order = random.nextBoolean(STORE_SALE_SHARE) ? generateConvertedOrder(random, sale, customer) : null;
    if (order) convertedOrders.push(order);
    sales.push({ ...sale, orderId: order?.id ?? null });
  }
  const newOrders = convertedOrders.slice(-NEW_ORDER_COUNT).map((order): Order => ({
    ...order,
    id: random.nextUuid(),
    confirmationNumber: generateConfirmationNumber(random),
    status: 'new',
    createdAt: now,
  }));

  return {
    ...catalog,
    account: [{ ...buildDemoAccountDocument(today), createdAt }],
    customers,
    sales,
    orders: [...convertedOrders, ...newOrders],
    repurchasePreferences: buildReminderPreferences(sales.filter(() => random.nextBoolean(REMINDED_SALE_SHARE))),
  };
}

function generateSale(random: Random, customerId: string, products: CatalogProduct[], now: number): Sale {
  const today = toCalendarDate(now);
  const date = addDays(today, -random.nextInteger(0, HISTORY_DAY_COUNT));
  const soldProducts = new Set(
    Array.from({ length: random.pickSkewedItem([1, 2, 3, 4, 5]) }, () => random.pickSkewedItem(products)),
  );
  return buildScenarioSale(
    {
      id: random.nextUuid(),
      customerId,
      date,
      method: random.pickItem(SALE_METHODS),
      lines: [...soldProducts].map((product) => buildProductLine(product, random.nextBoolean(0.15) ? 2 : 1)),
      discountCents: random.nextBoolean(0.1) ? 300 : 0,
      downPaymentCents: random.nextBoolean(0.2) ? 1000 : 0,
      instalmentCount: random.pickSkewedItem([2, 3, 1, 4, 6]),
      paidThroughDate: random.nextBoolean(DEFAULTED_SALE_SHARE) ? date : today,
    },
    now,
  );
}

/** Returns null for a customer without a phone, who can't order from the store. */
function generateConvertedOrder(random: Random, sale: Sale, { name, phone }: Customer): Order | null {
  if (!phone) return null;
  return {
    id: sale.id,
    confirmationNumber: generateConfirmationNumber(random),
    shopperName: name,
    shopperPhone: phone,
    note: null,
    status: 'converted',
    createdAt: sale.createdAt,
    ...buildOrderContents(sale.lines),
  };
}

function generateConfirmationNumber(random: Random): string {
  return String(random.nextInteger(100_000, 999_999));
}

/** Returns the preferences left by a reminder about the first product of each sale, two days before it. */
function buildReminderPreferences(sales: Sale[]): RepurchasePreference[] {
  const preferences = new Map<string, RepurchasePreference>();
  for (const { customerId, date, lines } of sales) {
    const productRef = lines[0]?.productRef;
    if (!productRef) continue;
    const preference = buildNewRepurchasePreference({ customerId, productRef, reminderDates: [addDays(date, -2)] });
    preferences.set(preference.id, preference);
  }
  return [...preferences.values()];
}
