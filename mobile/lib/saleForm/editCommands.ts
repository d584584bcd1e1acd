import { DOWN_PAYMENT_INSTALMENT_NUMBER, type Payment, type Sale } from '@freguesia/domain/documents/sale';
import { calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import type { SaleCommand } from '@freguesia/domain/sales/saleCommands';
import { buildEditDraft } from './initialDrafts';
import { calculateDraftTotalCents, getInitialPayment, getInstalmentPlan, type SaleDraft } from './saleDraft';

/** Returns whether one payment, on the date of `sale`, covers all of it. */
export function wasPaidOnSave({ payments: [payment], date, totalCents }: Sale): boolean {
  return payment?.paidDate === date && payment.amountCents === totalCents;
}

export function buildEditCommands(draft: SaleDraft, sale: Sale, customerId = sale.customerId): SaleCommand[] {
  const paymentId = sale.payments[0]?.paymentId;
  if (!draft.replacesPayment || !paymentId) {
    return [buildEditCommand(draft, sale, customerId), ...buildPaymentCorrections(draft, sale)];
  }

  const removeCommand: SaleCommand = { name: 'removePayment', paymentId };
  const payment = getInitialPayment(draft);
  if (!payment) return [removeCommand, buildEditCommand(draft, sale, customerId)];

  // A received sale has one instalment, on its date, although `draft` keeps the plan that the form hides.
  return [
    removeCommand,
    buildEditCommand({ ...draft, instalmentCount: 1, firstDueDate: draft.date }, sale, customerId),
    { name: 'recordPayment', payment: { ...payment, paymentId, paidDate: draft.date } },
  ];
}

/** Returns how much of what `editedSale` has received stays after the edit. */
export function calculateKeptPaidCents(draft: SaleDraft, editedSale: Sale | null): number {
  return editedSale && !draft.replacesPayment ? calculatePaidCents(editedSale) : 0;
}

/** Carries only what differs from `sale`, so that it keeps another phone's changes to the other fields. */
function buildEditCommand(draft: SaleDraft, sale: Sale, customerId: string): SaleCommand {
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
      draft.replacesPayment ||
      draft.instalmentCount !== savedDraft.instalmentCount ||
      draft.firstDueDate !== savedDraft.firstDueDate,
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
function buildPaymentCorrections({ date, method }: SaleDraft, sale: Sale): SaleCommand[] {
  const payment = findInitialPayment(sale);
  if (!payment) return [];

  const fields: Partial<Pick<Payment, 'paidDate' | 'method'>> = {};
  if (date !== sale.date) fields.paidDate = date;
  if (method !== sale.method && method !== 'credit' && payment.method === sale.method) fields.method = method;
  return Object.keys(fields).length > 0 ? [{ name: 'editPayment', paymentId: payment.paymentId, fields }] : [];
}
