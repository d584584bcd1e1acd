import { addMonths, toLocalDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Sale, SaleFields } from '@freguesia/domain/documents/sale';
import { buildSale } from '@freguesia/domain/sales/buildSale';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import { listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import { applySaleCommand } from '@freguesia/domain/sales/saleCommands';

/** A demo sale and how its customer has paid since. */
export interface SaleScenario extends Pick<Sale, 'id' | 'customerId' | 'date' | 'method' | 'lines'> {
  discountCents?: number;
  downPaymentCents?: number;
  instalmentCount?: number;
  /** A month after `date` by default. */
  firstDueDate?: CalendarDate;
  /** Each instalment due up to this date was paid on its due date. */
  paidThroughDate: CalendarDate;
}

/** Returns the epoch milliseconds of a time on `date`, in the runtime's time zone. */
export function buildInstant(date: CalendarDate, hour: number, minute = 0): number {
  return toLocalDate(date).setHours(hour, minute);
}

export function buildScenarioSale(scenario: SaleScenario, now: number): Sale {
  const {
    id,
    customerId,
    date,
    method,
    lines,
    discountCents = 0,
    downPaymentCents = 0,
    instalmentCount = 1,
  } = scenario;
  const paymentId = `${id}-0`;
  const sale = buildSale({
    customerId,
    date,
    method,
    lines,
    discountCents,
    orderId: null,
    createdAt: Math.min(now, buildInstant(date, 15)),
    initialPayment:
      method === 'credit'
        ? { paymentId, method: 'pix', amountCents: downPaymentCents }
        : { paymentId, method, amountCents: calculateSubtotalCents(lines) - discountCents },
    plan: { instalmentCount, firstDueDate: scenario.firstDueDate ?? addMonths(date, 1) },
  });
  return payDueInstalments({ ...sale, id }, scenario.paidThroughDate);
}

/** Returns `sale` with each instalment due up to `paidThroughDate` paid by Pix on its due date. */
export function payDueInstalments(sale: Sale, paidThroughDate: CalendarDate): Sale {
  let paidSale: SaleFields = sale;
  for (const { instalmentNumber, balanceCents, dueDate } of listUnpaidInstalments(sale)) {
    if (dueDate > paidThroughDate) break;
    paidSale = applySaleCommand(paidSale, {
      name: 'recordPayment',
      payment: {
        paymentId: `${sale.id}-${instalmentNumber}`,
        amountCents: balanceCents,
        paidDate: dueDate,
        method: 'pix',
      },
    });
  }
  return { ...paidSale, id: sale.id };
}
