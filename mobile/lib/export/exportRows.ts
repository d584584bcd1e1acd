import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayAndMonth, formatNumericDate } from '@freguesia/domain/dateFormat';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { formatAmount } from '@freguesia/domain/money';
import { formatPhone } from '@freguesia/domain/phone';
import { calculateProfitCents } from '@freguesia/domain/sales/saleAmounts';
import {
  calculateBalanceCents,
  calculatePaidCents,
  getInstalmentStatus,
  listInstalmentBalances,
} from '@freguesia/domain/sales/saleBalance';
import { searchCustomers } from '../customers/customerSearch';
import { selectCustomerTotals } from '../customers/customerTotals';
import { formatInstalmentOrdinal, INSTALMENT_STATUS_LABELS } from '../ledger/instalmentLabels';
import { METHOD_LABELS, SALE_KIND_NOUNS } from '../ledger/saleLabels';
import { findCustomer, getCustomerName } from '../selectors/customerSelectors';
import { listLiveDocuments } from '../selectors/liveDocuments';
import { compareSalesNewestFirst, selectCustomerSales } from '../selectors/saleSelectors';
import { selectCustomerBalance } from '../selectors/totalSelectors';
import type { CsvRow } from './formatCsv';

const SALE_KEY_HEADERS = ['Nº da venda', 'Data', 'Cliente'];

/** Returns the sales, oldest first, each with the cells that identify it in both the sales and the instalments file. */
function listNumberedSales(collections: Collections): { sale: Sale; keyCells: CsvRow }[] {
  return listLiveDocuments(collections.sales)
    .sort(compareSalesNewestFirst)
    .reverse()
    .map((sale, index) => ({
      sale,
      keyCells: [index + 1, formatNumericDate(sale.date), getCustomerName(findCustomer(collections, sale.customerId))],
    }));
}

export function buildCustomerRows(collections: Collections, today: CalendarDate): CsvRow[] {
  const rows = searchCustomers(collections, '').map(({ id, name, phone, birthDay, birthMonth, birthYear, notes }) => {
    const sales = selectCustomerSales(collections, id);
    return [
      name,
      phone && formatPhone(phone),
      birthDay && birthMonth && formatDayAndMonth(birthDay, birthMonth),
      birthYear,
      notes,
      formatAmount(selectCustomerTotals(sales).soldCents),
      formatAmount(selectCustomerBalance(sales, today).toReceiveCents),
    ];
  });
  return [['Nome', 'Telefone', 'Aniversário', 'Ano de nascimento', 'Anotações', 'Já comprou', 'Em aberto'], ...rows];
}

export function buildSaleRows(collections: Collections): CsvRow[] {
  const rows = listNumberedSales(collections).map(({ sale, keyCells }) => [
    ...keyCells,
    SALE_KIND_NOUNS[sale.kind],
    sale.lines.map((line) => `${line.quantity} x ${line.name} (${formatAmount(line.unitPriceCents)})`).join(' | '),
    METHOD_LABELS[sale.method],
    ...[
      sale.discountCents,
      sale.totalCents,
      calculatePaidCents(sale),
      calculateBalanceCents(sale),
      calculateProfitCents(sale),
    ].map(formatAmount),
  ]);
  return [
    [...SALE_KEY_HEADERS, 'Tipo', 'Produtos', 'Pagamento', 'Desconto', 'Total', 'Recebido', 'A receber', 'Lucro'],
    ...rows,
  ];
}

export function buildInstalmentRows(collections: Collections, today: CalendarDate): CsvRow[] {
  const rows = listNumberedSales(collections).flatMap(({ sale, keyCells }) =>
    listInstalmentBalances(sale).map((instalment) => [
      ...keyCells,
      formatInstalmentOrdinal(sale, instalment),
      formatNumericDate(instalment.dueDate),
      ...[instalment.amountCents, calculatePaidCents(instalment), instalment.balanceCents].map(formatAmount),
      INSTALMENT_STATUS_LABELS[getInstalmentStatus(instalment, today)],
      instalment.payments
        .map(
          ({ paidDate, method, amountCents }) =>
            `${formatNumericDate(paidDate)} ${METHOD_LABELS[method]} ${formatAmount(amountCents)}`,
        )
        .join(' | '),
    ]),
  );
  return [
    [...SALE_KEY_HEADERS, 'Parcela', 'Vencimento', 'Valor', 'Recebido', 'A receber', 'Situação', 'Pagamentos'],
    ...rows,
  ];
}
