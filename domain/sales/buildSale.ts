import { DOWN_PAYMENT_INSTALMENT_NUMBER, type Payment, type SaleFields } from '../documents/sale';
import { buildInstalments, type InstalmentPlan } from '../instalments';
import { calculateSubtotalCents } from './saleAmounts';

export interface NewSale extends Pick<
  SaleFields,
  'customerId' | 'date' | 'method' | 'lines' | 'discountCents' | 'orderId' | 'createdAt'
> {
  /** Received on the sale's date: the whole total, or a down payment. */
  initialPayment: Pick<Payment, 'paymentId' | 'amountCents' | 'method'> | null;
  /** Splits what `initialPayment` leaves unpaid. */
  plan: InstalmentPlan;
}

export function buildSale({ initialPayment, plan, ...header }: NewSale): SaleFields {
  const totalCents = calculateSubtotalCents(header.lines) - header.discountCents;
  const instalments = buildInstalments({ ...plan, totalCents: totalCents - (initialPayment?.amountCents ?? 0) });
  const sale: SaleFields = { ...header, kind: 'sale', totalCents, instalments, payments: [] };
  if (!initialPayment || initialPayment.amountCents === 0) return sale;

  const instalmentNumber = instalments.length > 0 ? DOWN_PAYMENT_INSTALMENT_NUMBER : 1;
  return {
    ...sale,
    instalments: [{ instalmentNumber, amountCents: initialPayment.amountCents, dueDate: header.date }, ...instalments],
    payments: [{ ...initialPayment, instalmentNumber, paidDate: header.date }],
  };
}

interface NewOpeningBalance extends Pick<SaleFields, 'customerId' | 'date' | 'totalCents' | 'createdAt'> {
  plan: InstalmentPlan;
}

export function buildOpeningBalance({ plan, ...header }: NewOpeningBalance): SaleFields {
  return {
    ...header,
    kind: 'openingBalance',
    method: 'credit',
    discountCents: 0,
    orderId: null,
    lines: [],
    instalments: buildInstalments({ ...plan, totalCents: header.totalCents }),
    payments: [],
  };
}
