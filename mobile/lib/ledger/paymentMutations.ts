import { groupBy, sumBy } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Payment, PaymentMethod, Sale } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { findLatestPayment, listInstalmentBalances } from '@freguesia/domain/sales/saleBalance';
import { calculatePaymentCents, type NewPayment } from '@freguesia/domain/sales/saleCommands';
import type { Write } from '@freguesia/domain/writes/write';
import { splitMutation, type UndoableChange } from '../account/mutationDrafts';
import type { MutationDraft } from '../sync/syncState';
import { PAYMENT_METHOD_PHRASES } from './instalmentLabels';
import { allocatePayment } from './paymentAllocation';
import type { PaymentDetails } from './paymentFormSchema';
import { buildSaleCommandWrite } from './saleMutations';

export interface PaymentChange extends UndoableChange {
  /** The text of its toast. */
  successMessage: string;
}

/** The part of a received amount that went to one instalment. */
interface PaymentPart extends Payment {
  saleId: string;
  instalmentAmountCents: number;
  /** The sum of the payment's parts in this sale. */
  salePaymentCents: number;
}

function buildRecordDrafts(customerName: string, amountCents: number, writes: Write[]): MutationDraft[] {
  return splitMutation({ description: `Receber ${formatMoney(amountCents)} de ${customerName}`, writes });
}

function buildRemoveDrafts(customerName: string, amountCents: number, writes: Write[]): MutationDraft[] {
  return splitMutation({ description: `Remover pagamento de ${formatMoney(amountCents)} de ${customerName}`, writes });
}

function describeReceivedPayment({ amountCents, method }: NewPayment): string {
  return `Você recebeu ${formatMoney(amountCents)} ${PAYMENT_METHOD_PHRASES[method]}`;
}

/** Returns the sale's own method or, on credit, that of its latest payment, or else Pix. */
export function getDefaultPaymentMethod(sale: Sale): PaymentMethod {
  return sale.method === 'credit' ? (findLatestPayment(sale)?.method ?? 'pix') : sale.method;
}

export function listPaymentParts(sales: readonly Sale[], paymentId: string): PaymentPart[] {
  return sales.flatMap((sale) =>
    listInstalmentBalances(sale).flatMap((instalment) => {
      const payment = instalment.payments.find((candidate) => candidate.paymentId === paymentId);
      if (!payment) return [];
      return {
        ...payment,
        amountCents: calculatePaymentCents(instalment, paymentId),
        saleId: sale.id,
        instalmentAmountCents: instalment.amountCents,
        salePaymentCents: calculatePaymentCents(sale, paymentId),
      };
    }),
  );
}

export function buildMarkPaidChange(
  customerName: string,
  { sale, instalment }: Receivable,
  { paymentId, paidDate }: Pick<Payment, 'paymentId' | 'paidDate'>,
): PaymentChange {
  const { instalmentNumber, amountCents: instalmentAmountCents, balanceCents } = instalment;
  const payment = { paymentId, paidDate, amountCents: balanceCents, method: getDefaultPaymentMethod(sale) };
  return {
    drafts: buildRecordDrafts(customerName, balanceCents, [
      buildSaleCommandWrite(sale.id, { name: 'markInstalmentPaid', instalmentNumber, instalmentAmountCents, payment }),
    ]),
    successMessage: describeReceivedPayment(payment),
    undo: buildRemoveDrafts(customerName, balanceCents, [
      buildSaleCommandWrite(sale.id, { name: 'removePayment', paymentId }),
    ]),
  };
}

/** Spreads `payment` over `receivables` in order, with one write per sale. */
export function buildReceivePaymentChange(
  customerName: string,
  receivables: readonly Receivable[],
  payment: NewPayment,
): PaymentChange {
  const allocationsBySale = groupBy(allocatePayment(receivables, payment.amountCents), ({ sale }) => sale.id);
  const recordWrites = Array.from(allocationsBySale, ([saleId, allocations]) => {
    const amountCents = sumBy(allocations, ({ allocatedCents }) => allocatedCents);
    return buildSaleCommandWrite(saleId, { name: 'recordPayment', payment: { ...payment, amountCents } });
  });
  const removeWrites = Array.from(allocationsBySale.keys(), (saleId) =>
    buildSaleCommandWrite(saleId, { name: 'removePayment', paymentId: payment.paymentId }),
  );
  return {
    drafts: buildRecordDrafts(customerName, payment.amountCents, recordWrites),
    successMessage: describeReceivedPayment(payment),
    undo: buildRemoveDrafts(customerName, payment.amountCents, removeWrites),
  };
}

/** Names no instalment, so that the payment is removed from whichever ones the server has put it on. */
function buildRemoveWholePaymentWrite({ saleId, paymentId, salePaymentCents }: PaymentPart): Write {
  const expected = { removedCents: salePaymentCents, remainingCents: 0 };
  return buildSaleCommandWrite(saleId, { name: 'removePayment', paymentId, expected });
}

function buildRemovePartWrite(part: PaymentPart): Write {
  const { saleId, paymentId, instalmentNumber, amountCents, salePaymentCents } = part;
  const expected = { removedCents: amountCents, remainingCents: salePaymentCents - amountCents };
  return buildSaleCommandWrite(saleId, { name: 'removePayment', paymentId, instalmentNumber, expected });
}

/** `saleParts` are parts of one payment in one sale. */
function buildRemoveWrites(saleParts: readonly PaymentPart[]): Write[] {
  const [firstPart] = saleParts;
  const removedCents = sumBy(saleParts, (part) => part.amountCents);
  if (firstPart?.salePaymentCents === removedCents) return [buildRemoveWholePaymentWrite(firstPart)];
  return saleParts.map(buildRemovePartWrite);
}

/** `markInstalmentPaid` is capped at the instalment's balance, so the undo cannot repeat another phone's payment. */
function buildRestoreWrite(part: PaymentPart): Write {
  const { saleId, instalmentNumber, instalmentAmountCents, salePaymentCents, ...payment } = part;
  return buildSaleCommandWrite(saleId, {
    name: 'markInstalmentPaid',
    instalmentNumber,
    instalmentAmountCents,
    payment,
    maxPaymentCents: salePaymentCents,
  });
}

export function buildRemovePaymentChange(customerName: string, parts: readonly PaymentPart[]): PaymentChange {
  const amountCents = sumBy(parts, (part) => part.amountCents);
  const removeWrites = [...groupBy(parts, (part) => part.saleId).values()].flatMap(buildRemoveWrites);
  return {
    drafts: buildRemoveDrafts(customerName, amountCents, removeWrites),
    successMessage: `Pagamento de ${formatMoney(amountCents)} removido`,
    undo: buildRecordDrafts(customerName, amountCents, parts.map(buildRestoreWrite)),
  };
}

/** Removes only the instalment's own part of the payment. */
export function buildUnmarkPaidChange(
  customerName: string,
  { sale, instalment }: Receivable,
  paymentId: string,
): PaymentChange {
  const parts = listPaymentParts([sale], paymentId);
  const instalmentParts = parts.filter((part) => part.instalmentNumber === instalment.instalmentNumber);
  return buildRemovePaymentChange(customerName, instalmentParts);
}

export function buildEditPaymentMutations(
  customerName: string,
  parts: readonly PaymentPart[],
  fields: Partial<PaymentDetails>,
): MutationDraft[] {
  const writesBySale = new Map(
    parts.map(({ saleId, paymentId }) => [
      saleId,
      buildSaleCommandWrite(saleId, { name: 'editPayment', paymentId, fields }),
    ]),
  );
  return splitMutation({ description: `Alterar pagamento de ${customerName}`, writes: [...writesBySale.values()] });
}

export function buildMoveDueDateChange(
  customerName: string,
  { sale, instalment }: Receivable,
  newDueDate: CalendarDate,
): PaymentChange {
  const { instalmentNumber } = instalment;
  const buildMoveDraft = (dueDate: CalendarDate): MutationDraft => ({
    description: `Mudar vencimento de ${customerName}`,
    writes: [buildSaleCommandWrite(sale.id, { name: 'moveDueDate', instalmentNumber, dueDate })],
  });
  return {
    drafts: [buildMoveDraft(newDueDate)],
    successMessage: 'Vencimento alterado',
    undo: [buildMoveDraft(instalment.dueDate)],
  };
}
