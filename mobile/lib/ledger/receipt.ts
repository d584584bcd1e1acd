import { formatNumericDate } from '@freguesia/domain/dateFormat';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { SaleFields, SaleLine } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import {
  calculateBalanceCents,
  calculatePaidCents,
  findLatestPayment,
  listInstalmentBalances,
  type InstalmentBalance,
} from '@freguesia/domain/sales/saleBalance';
import { formatGreeting } from '@freguesia/domain/personName';
import { formatInstalmentTitle, PAYMENT_METHOD_PHRASES } from './instalmentLabels';

/** Returns the text that the customer gets. It never has a cost, a profit or the word "fiado". */
export function buildReceipt(sale: SaleFields, customer: Customer | null, sellerName: string): string {
  const subjectText =
    sale.kind === 'sale' ? `da sua compra de ${formatNumericDate(sale.date)}` : 'do seu saldo anterior';
  const greetingLine = `${formatGreeting(customer?.name ?? '')} Aqui está o comprovante ${subjectText}.`;
  const purchaseLines = [
    ...sale.lines.map(formatProductLine),
    ...(sale.discountCents > 0 ? [`Desconto: ${formatMoney(sale.discountCents)}`] : []),
    `Total: ${formatMoney(sale.totalCents)}`,
  ];
  const instalmentLines = listInstalmentBalances(sale).map(
    (instalment) => `${formatInstalmentTitle(sale, instalment)}: ${formatInstalmentStatus(instalment)}`,
  );
  const balanceCents = calculateBalanceCents(sale);
  const balanceLines =
    balanceCents > 0
      ? [`Já pago: ${formatMoney(calculatePaidCents(sale))}`, `Falta pagar: ${formatMoney(balanceCents)}`]
      : ['Tudo pago.'];

  return [[greetingLine], purchaseLines, instalmentLines, balanceLines, ['Obrigada pela preferência!', sellerName]]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function formatProductLine(line: SaleLine): string {
  const amountCents = calculateSubtotalCents([line]);
  return `${line.quantity} × ${line.name}: ${amountCents === 0 ? 'brinde' : formatMoney(amountCents)}`;
}

function formatInstalmentStatus(instalment: InstalmentBalance): string {
  const { dueDate, balanceCents } = instalment;
  const dueText = `vencimento em ${formatNumericDate(dueDate)}`;
  const lastPayment = findLatestPayment(instalment);
  if (!lastPayment) return dueText;
  if (balanceCents > 0) return `${dueText}, falta ${formatMoney(balanceCents)}`;
  return `pago em ${formatNumericDate(lastPayment.paidDate)}, ${PAYMENT_METHOD_PHRASES[lastPayment.method]}`;
}
