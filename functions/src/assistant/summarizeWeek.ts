import { groupBy, sumBy } from '@freguesia/domain/arrays';
import { isInPeriod } from '@freguesia/domain/calendarDate';
import type { Sale } from '@freguesia/domain/documents/sale';
import { joinParagraphs } from '@freguesia/domain/paragraphs';
import { formatWeeklyFigures, getWeekPeriod } from '@freguesia/domain/sales/weeklyFigures';
import { getFirstName } from '@freguesia/domain/text';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { AssistantContext } from './assistantContext';
import { resolveCustomer } from './customerHistory';
import { WEEKLY_INSTRUCTIONS } from './instructions';
import { validateReplyText } from './modelReply';
import type { PurchasedItem } from './promptData';
import { redactProductName } from './redactProductName';
import { readAllSales, readPeriodSales } from './saleQueries';

const MAX_BUYER_COUNT = 20;
const MAX_PRODUCTS_PER_BUYER = 10;

interface Buyer {
  /** '' for a deleted customer. */
  name: string;
  sales: Sale[];
}

/** Returns the figures of the last seven days, unless `omitFigures`, then the model's account of who bought what. */
export async function summarizeWeek(
  context: AssistantContext,
  { omitFigures }: { omitFigures?: boolean },
): Promise<string> {
  const { accountReference, today } = context;
  const week = getWeekPeriod(today);
  if (omitFigures) return describePurchases(context, await readPeriodSales(accountReference, week));

  // Balances and payment dates cannot be queried, so the figures need every sale.
  const sales = await readAllSales(accountReference);
  const weekSales = sales.filter((sale) => isInPeriod(sale.date, week));
  return joinParagraphs([formatWeeklyFigures(sales, today), await describePurchases(context, weekSales)]);
}

/** Returns the model's paragraph, or '' without a model call when nothing was sold. */
async function describePurchases(context: AssistantContext, sales: readonly Sale[]): Promise<string> {
  const productSales = sales.filter((sale) => sale.kind === 'sale');
  if (productSales.length === 0) return '';

  const buyers = await listTopBuyers(context.accountReference, productSales);
  const customers = buyers.map((buyer) => ({
    firstName: getFirstName(buyer.name),
    purchases: listPurchasedItems(buyer.sales, [buyer.name, context.account.displayName]),
  }));
  const reply = await context.promptModel(WEEKLY_INSTRUCTIONS, { kind: 'weekly', customers });
  return validateReplyText(reply);
}

/** Groups `sales` by customer, following merges, and returns those who spent most first. */
async function listTopBuyers(accountReference: DocumentReference, sales: readonly Sale[]): Promise<Buyer[]> {
  const salesByCustomerId = groupBy(sales, (sale) => sale.customerId);
  const groups = await Promise.all(
    [...salesByCustomerId].map(async ([customerId, customerSales]) => {
      const customer = await resolveCustomer(accountReference, customerId);
      return { id: customer?.id ?? customerId, name: customer?.name ?? '', sales: customerSales };
    }),
  );

  const buyersById = new Map<string, Buyer>();
  for (const group of groups) {
    const earlierSales = buyersById.get(group.id)?.sales ?? [];
    buyersById.set(group.id, { name: group.name, sales: [...earlierSales, ...group.sales] });
  }
  return [...buyersById.values()]
    .sort((left, right) => calculateSpentCents(right) - calculateSpentCents(left))
    .slice(0, MAX_BUYER_COUNT);
}

function calculateSpentCents(buyer: Buyer): number {
  return sumBy(buyer.sales, (sale) => sale.totalCents);
}

function listPurchasedItems(sales: readonly Sale[], personNames: readonly string[]): PurchasedItem[] {
  const lines = sales.flatMap((sale) => sale.lines);
  const linesByName = groupBy(lines, (line) => redactProductName(line, personNames));
  return [...linesByName]
    .slice(0, MAX_PRODUCTS_PER_BUYER)
    .map(([productName, productLines]) => ({ productName, quantity: sumBy(productLines, (line) => line.quantity) }));
}
