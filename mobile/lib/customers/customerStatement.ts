import { groupBy, sumBy } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatNumericDate } from '@freguesia/domain/dateFormat';
import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents, listReceivables } from '@freguesia/domain/sales/ledgerTotals';
import { calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import { formatGreeting } from '@freguesia/domain/personName';
import { capitalizeText, compareText, formatList } from '@freguesia/domain/text';
import { getDueVerb } from '../ledger/instalmentLabels';
import { describeSaleLines } from '../ledger/saleLabels';

interface StatementItem {
  label: string;
  amountCents: number;
}

interface StatementOptions {
  customerName: string;
  sellerName: string;
  today: CalendarDate;
}

/** Older items are summed in one line, so that a long history fits in a message. */
const MAX_LISTED_ITEM_COUNT = 15;
const MAX_LISTED_PRODUCT_COUNT = 4;

function formatItem({ label, amountCents }: StatementItem): string {
  return `${label}: ${formatMoney(amountCents)}`;
}

function sumItems(label: string, items: readonly StatementItem[]): StatementItem {
  return { label, amountCents: sumBy(items, (item) => item.amountCents) };
}

/** `items` are oldest first. Asterisks are WhatsApp's bold. */
function formatSection(title: string, items: readonly StatementItem[]): string | null {
  if (items.length === 0) return null;
  const olderItems = items.slice(0, -MAX_LISTED_ITEM_COUNT);
  const listedItems = items.slice(-MAX_LISTED_ITEM_COUNT);
  if (olderItems.length > 0) listedItems.unshift(sumItems(`${title} anteriores`, olderItems));
  if (items.length > 1) listedItems.push(sumItems('Total', items));
  return [`*${title}*`, ...listedItems.map(formatItem)].join('\n');
}

function formatProduct({ quantity, name }: SaleLine): string {
  return quantity > 1 ? `${quantity} × ${name}` : name;
}

function buildPurchaseItem(sale: Sale): StatementItem {
  const productsText = formatList(sale.lines.map(formatProduct), MAX_LISTED_PRODUCT_COUNT);
  const label = sale.kind === 'sale' ? `${formatNumericDate(sale.date)} · ${productsText}` : describeSaleLines(sale);
  return { label, amountCents: sale.totalCents };
}

function listPaymentItems(sales: readonly Sale[]): StatementItem[] {
  const payments = sales
    .flatMap((sale) => sale.payments)
    .sort((left, right) => compareText(left.paidDate, right.paidDate));
  const paymentsByDate = groupBy(payments, (payment) => payment.paidDate);
  return Array.from(paymentsByDate, ([paidDate, dayPayments]) => ({
    label: formatNumericDate(paidDate),
    amountCents: calculatePaidCents({ payments: dayPayments }),
  }));
}

function formatBalance(sales: readonly Sale[], today: CalendarDate): string {
  const receivables = listReceivables(sales);
  if (receivables.length === 0) return '*Está tudo pago.*';

  const receivablesByDate = groupBy(receivables, ({ instalment }) => instalment.dueDate);
  const dueItems = Array.from(receivablesByDate, ([dueDate, dayReceivables]) => ({
    label: `${capitalizeText(getDueVerb(dueDate, today))} em ${formatNumericDate(dueDate)}`,
    amountCents: calculateToReceiveCents(dayReceivables),
  }));
  return [`*Falta pagar: ${formatMoney(calculateToReceiveCents(receivables))}*`, ...dueItems.map(formatItem)].join(
    '\n',
  );
}

/** Returns the text that the customer gets: never a cost, a profit, a note or "fiado". `sales` are newest first. */
export function buildStatement(sales: readonly Sale[], { customerName, sellerName, today }: StatementOptions): string {
  return [
    `${formatGreeting(customerName)} Aqui está o seu extrato até ${formatNumericDate(today)}.`,
    formatBalance(sales, today),
    formatSection('Compras', sales.map(buildPurchaseItem).reverse()),
    formatSection('Pagamentos', listPaymentItems(sales)),
    `Qualquer dúvida, é só me chamar.\n${sellerName}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
