import type { CalendarDate } from '../calendarDate';
import { CodedError } from '../codedError';
import type { Payment, SaleFields } from '../documents/sale';
import { buildInstalments, type InstalmentPlan } from '../instalments';
import {
  calculateBalanceCents,
  calculatePaidCents,
  listInstalmentBalances,
  listUnpaidInstalments,
} from './saleBalance';

export type NewPayment = Omit<Payment, 'instalmentNumber'>;

interface MarkInstalmentPaid {
  name: 'markInstalmentPaid';
  instalmentNumber: number;
  /** The instalment's full amount as the screen showed it, to detect an edit made on another phone. */
  instalmentAmountCents: number;
  /** Its `amountCents` is the instalment's balance as the screen showed it. */
  payment: NewPayment;
  /** In the undo of a removal, the sum of the payment's parts before it. The undo never exceeds it. */
  maxPaymentCents?: number;
}

interface RemovePayment {
  name: 'removePayment';
  paymentId: string;
  /** Removes only that instalment's part of the payment. */
  instalmentNumber?: number;
  /** What the screen removed and left of the payment, to detect that the server holds it differently. */
  expected?: { removedCents: number; remainingCents: number };
}

interface RecordPayment {
  name: 'recordPayment';
  payment: NewPayment;
  /** Paid first. The rest goes to the oldest due dates. */
  instalmentNumber?: number;
}

interface EditSale {
  name: 'editSale';
  fields: Partial<Pick<SaleFields, 'customerId' | 'date' | 'method' | 'lines' | 'discountCents' | 'totalCents'>>;
  /** Splits the unpaid rest when `isPlanChanged` or the total changes. A new total alone keeps the due dates. */
  plan: InstalmentPlan;
  isPlanChanged: boolean;
}

/** A change that runs on the server's current sale, so that it keeps what another phone did meanwhile. */
export type SaleCommand =
  | MarkInstalmentPaid
  | RecordPayment
  | EditSale
  | RemovePayment
  | { name: 'editPayment'; paymentId: string; fields: Partial<Pick<Payment, 'paidDate' | 'method'>> }
  | { name: 'moveDueDate'; instalmentNumber: number; dueDate: CalendarDate };

/** Returns `sale` after `command`. Throws a `CodedError` with a `WriteErrorCode` when the command does not fit. */
export function applySaleCommand(sale: SaleFields, command: SaleCommand): SaleFields {
  switch (command.name) {
    case 'markInstalmentPaid':
      return markInstalmentPaid(sale, command);
    case 'recordPayment':
      return recordPayment(sale, command.payment, command.instalmentNumber);
    case 'editSale':
      return editSale(sale, command);
    case 'removePayment':
      return removePayment(sale, command);
    case 'editPayment':
      return editPayment(sale, command.paymentId, command.fields);
    case 'moveDueDate':
      return moveDueDate(sale, command.instalmentNumber, command.dueDate);
  }
}

/** Returns the sum of the parts of one payment in a sale or an instalment. */
export function calculatePaymentCents({ payments }: Pick<SaleFields, 'payments'>, paymentId: string): number {
  return calculatePaidCents({ payments: payments.filter((payment) => payment.paymentId === paymentId) });
}

function markInstalmentPaid(
  sale: SaleFields,
  { instalmentNumber, instalmentAmountCents, payment, maxPaymentCents = Infinity }: MarkInstalmentPaid,
): SaleFields {
  const instalment = listInstalmentBalances(sale).find((candidate) => candidate.instalmentNumber === instalmentNumber);

  // An undo finds the payment in the sale if its removal was discarded, or if another phone restored a part of it.
  if (calculatePaymentCents(sale, payment.paymentId) + payment.amountCents > maxPaymentCents) {
    if (instalment && calculatePaymentCents(instalment, payment.paymentId) >= payment.amountCents) return sale;
    throw new CodedError(
      'paymentChanged',
      `paymentId ${payment.paymentId} would exceed maxPaymentCents ${maxPaymentCents}`,
    );
  }

  if (instalment?.amountCents === instalmentAmountCents) {
    // Capping the amount makes two phones that mark one instalment count it once.
    const amountCents = Math.min(payment.amountCents, instalment.balanceCents);
    return recordPayment(sale, { ...payment, amountCents }, instalmentNumber);
  }

  // Another phone edited the instalment. If it also received a payment for it, that may be the same money.
  const expectedPaidCents = instalmentAmountCents - payment.amountCents;
  if (instalment && calculatePaidCents(instalment) > expectedPaidCents) {
    throw new CodedError(
      'instalmentPaidElsewhere',
      `instalmentNumber ${instalmentNumber} was edited and paid since the command was built`,
    );
  }
  return recordPayment(sale, payment, instalmentNumber);
}

function recordPayment(sale: SaleFields, payment: NewPayment, firstInstalmentNumber?: number): SaleFields {
  const balanceCents = calculateBalanceCents(sale);
  if (payment.amountCents > balanceCents) {
    throw new CodedError(
      'paymentExceedsBalance',
      `amountCents ${payment.amountCents} exceeds balanceCents ${balanceCents}`,
      { balanceCents },
    );
  }
  const unpaidInstalments = listUnpaidInstalments(sale);
  const orderedInstalments = [
    ...unpaidInstalments.filter(({ instalmentNumber }) => instalmentNumber === firstInstalmentNumber),
    ...unpaidInstalments.filter(({ instalmentNumber }) => instalmentNumber !== firstInstalmentNumber),
  ];

  const payments = [...sale.payments];
  let remainingCents = payment.amountCents;
  for (const instalment of orderedInstalments) {
    if (remainingCents === 0) break;
    const amountCents = Math.min(remainingCents, instalment.balanceCents);
    payments.push({ ...payment, instalmentNumber: instalment.instalmentNumber, amountCents });
    remainingCents -= amountCents;
  }
  return { ...sale, payments };
}

function removePayment(sale: SaleFields, { paymentId, instalmentNumber, expected }: RemovePayment): SaleFields {
  const isRemoved = (payment: Payment): boolean =>
    payment.paymentId === paymentId &&
    (instalmentNumber === undefined || payment.instalmentNumber === instalmentNumber);
  const nextSale = { ...sale, payments: sale.payments.filter((payment) => !isRemoved(payment)) };
  const remainingCents = calculatePaymentCents(nextSale, paymentId);
  const removedCents = calculatePaymentCents(sale, paymentId) - remainingCents;
  if (!expected || removedCents === expected.removedCents) return nextSale;

  const wasRemovedElsewhere = removedCents < expected.removedCents && remainingCents <= expected.remainingCents;
  if (wasRemovedElsewhere) return nextSale;
  throw new CodedError(
    'paymentChanged',
    `Expected removedCents ${expected.removedCents} of paymentId ${paymentId}, found ${removedCents}`,
  );
}

function editPayment(sale: SaleFields, paymentId: string, fields: Partial<Payment>): SaleFields {
  if (!sale.payments.some((payment) => payment.paymentId === paymentId)) {
    throw new CodedError('paymentMissing', `The sale has no payment with paymentId ${paymentId}`);
  }
  return {
    ...sale,
    payments: sale.payments.map((payment) => (payment.paymentId === paymentId ? { ...payment, ...fields } : payment)),
  };
}

function moveDueDate(sale: SaleFields, instalmentNumber: number, dueDate: CalendarDate): SaleFields {
  if (!sale.instalments.some((instalment) => instalment.instalmentNumber === instalmentNumber)) {
    throw new CodedError('instalmentMissing', `The sale has no instalment with instalmentNumber ${instalmentNumber}`);
  }
  return {
    ...sale,
    instalments: sale.instalments.map((instalment) =>
      instalment.instalmentNumber === instalmentNumber ? { ...instalment, dueDate } : instalment,
    ),
  };
}

function editSale(sale: SaleFields, { fields, plan, isPlanChanged }: EditSale): SaleFields {
  const editedSale = { ...sale, ...fields };
  if (!isPlanChanged && editedSale.totalCents === sale.totalCents) return editedSale;

  const paidCents = calculatePaidCents(sale);
  if (editedSale.totalCents < paidCents) {
    throw new CodedError('totalBelowPaid', `totalCents ${editedSale.totalCents} is below paidCents ${paidCents}`, {
      paidCents,
    });
  }
  const shares = buildInstalments({ ...plan, totalCents: editedSale.totalCents - paidCents });
  const reusedInstalments = isPlanChanged ? [] : listUnpaidInstalments(sale).slice(0, shares.length);
  const shareCentsByNumber = new Map(
    reusedInstalments.map(({ instalmentNumber }, index) => [instalmentNumber, shares[index]?.amountCents]),
  );

  // An instalment keeps its number, which queued commands refer to. It holds what was paid, plus its share if reused.
  const keptInstalments = listInstalmentBalances(sale)
    .map(({ instalmentNumber, dueDate, payments }) => ({
      instalmentNumber,
      amountCents: calculatePaidCents({ payments }) + (shareCentsByNumber.get(instalmentNumber) ?? 0),
      dueDate,
    }))
    .filter(({ amountCents }) => amountCents > 0);
  const lastKeptNumber = Math.max(0, ...keptInstalments.map(({ instalmentNumber }) => instalmentNumber));
  const addedInstalments = shares
    .slice(reusedInstalments.length)
    .map((share, index) => ({ ...share, instalmentNumber: lastKeptNumber + index + 1 }));
  return { ...editedSale, instalments: [...keptInstalments, ...addedInstalments] };
}
