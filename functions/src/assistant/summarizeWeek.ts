import { groupBy, sumBy } from '@freguesia/domain/arrays';
import type { Sale } from '@freguesia/domain/documents/sale';
import { getWeekPeriod } from '@freguesia/domain/sales/weeklyFigures';
import { getFirstName } from '@freguesia/domain/personName';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { AssistantContext } from './assistantContext';
import { resolveCustomer } from './customerHistory';
import { WEEKLY_INSTRUCTIONS } from './instructions';
import { validateReplyText } from './modelReply';
import type { PurchasedItem } from './promptData';
import { redactProductName } from './redactProductName';
import { readPeriodSales } from './saleQueries';

const MAX_BUYER_COUNT = 20;
const MAX_PRODUCTS_PER_BUYER = 10;

interface Buyer {
  /** '' for a deleted customer. */
  name: string;
  sales: Sale[];
}

/** Returns the model's account of who bought what in the last seven days, or '' when nothing was sold. */
export async function summarizeWeek(context: AssistantContext): Promise<string> {
  const sales = await readPeriodSales(context.accountReference, getWeekPeriod(context.today));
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
