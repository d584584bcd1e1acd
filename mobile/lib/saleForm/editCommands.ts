import { DOWN_PAYMENT_INSTALMENT_NUMBER, type Payment, type Sale } from '@freguesia/domain/documents/sale';
import type { SaleCommand } from '@freguesia/domain/sales/saleCommands';
import { buildEditDraft } from './initialDrafts';
import { calculateDraftTotalCents, getInstalmentPlan, type SaleDraft } from './saleDraft';

/** Carries only what differs from `sale`, so that it keeps another phone's changes to the other fields. */
export function buildEditCommand(draft: SaleDraft, sale: Sale, customerId = sale.customerId): SaleCommand {
  const { date, method, lines, discountCents } = draft;
  const savedDraft = buildEditDraft(sale);
  const areAmountsChanged = lines !== sale.lines || discountCents !== sale.discountCents;
  return {
    name: 'editSale',
    fields: {
      ...(customerId !== sale.customerId && { customerId }),
      ...(date !== sale.date && { date }),
      ...(method !== sale.method && { method }),
      ...(areAmountsChanged && { lines, discountCents, totalCents: calculateDraftTotalCents(draft) }),
    },
    plan: getInstalmentPlan(draft),
    isPlanChanged:
      draft.instalmentCount !== savedDraft.instalmentCount || draft.firstDueDate !== savedDraft.firstDueDate,
  };
}

/** On credit, only the down payment is taken with the sale: an instalment's payment has a date of its own. */
function findInitialPayment({ payments, date, method }: Sale): Payment | undefined {
  return payments.find(
    ({ paidDate, instalmentNumber }) =>
      paidDate === date && (method !== 'credit' || instalmentNumber === DOWN_PAYMENT_INSTALMENT_NUMBER),
  );
}

/** The payment taken with the sale follows a correction of the sale's date or method. */
export function buildPaymentCorrections({ date, method }: SaleDraft, sale: Sale): SaleCommand[] {
  const payment = findInitialPayment(sale);
  if (!payment) return [];

  const fields: Partial<Pick<Payment, 'paidDate' | 'method'>> = {};
  if (date !== sale.date) fields.paidDate = date;
  if (method !== sale.method && method !== 'credit' && payment.method === sale.method) fields.method = method;
  return Object.keys(fields).length > 0 ? [{ name: 'editPayment', paymentId: payment.paymentId, fields }] : [];
}
