import { groupBy, sumBy } from '@freguesia/domain/arrays';
import type { StoredDocument } from '@freguesia/domain/documents/collections';
import type { NewPayment } from '@freguesia/domain/sales/saleCommands';
import type { Write } from '@freguesia/domain/writes/write';
import type { MutationDraft } from '@freguesia/mobile/lib/sync/syncState';

/** What one action received on one sale. An undo or a correction records the same `paymentId` again. */
export interface LoggedPayment {
  saleId: string;
  paymentId: string;
  amountCents: number;
}

/** One user action, as the user knows it. The invariants are checked against these, not against the engine's state. */
export interface LoggedAction extends MutationDraft {
  /** Its mutation's id. */
  id: string;
  phoneIndex: number;
  payments: LoggedPayment[];
  /** `unknown` while a save or a discard has not returned, and permanently if the app is killed meanwhile. */
  status: 'unknown' | 'confirmed' | 'rejected' | 'discarded';
}

function listNewPayments(write: Write): NewPayment[] {
  if (write.type === 'create' && write.collection === 'sales') return write.fields.payments;
  return write.type === 'saleCommand' && 'payment' in write.command ? [write.command.payment] : [];
}

export function createLoggedAction(draft: MutationDraft, id: string, phoneIndex: number): LoggedAction {
  const payments = [...groupBy(draft.writes, ({ documentId }) => documentId)].flatMap(([saleId, writes]) =>
    [...groupBy(writes.flatMap(listNewPayments), ({ paymentId }) => paymentId)].map(([paymentId, parts]) => ({
      saleId,
      paymentId,
      amountCents: sumBy(parts, ({ amountCents }) => amountCents),
    })),
  );
  return { ...draft, id, phoneIndex, payments, status: 'unknown' };
}

export function describeAction({ id, description, phoneIndex }: LoggedAction): string {
  return `"${description}" ${id} of phone ${phoneIndex}`;
}

/** Returns the sum of the payment's parts, or undefined when `sale` is missing or deleted. */
export function sumPaymentCents(sale: StoredDocument | undefined, paymentId: string): number | undefined {
  if (!sale || !('payments' in sale)) return undefined;
  return sumBy(sale.payments, (payment) => (payment.paymentId === paymentId ? payment.amountCents : 0));
}

/** Returns the largest amount that one of `actions` gave the payment. A sale that holds more has it doubled. */
export function getMaxPaymentCents({ saleId, paymentId }: LoggedPayment, actions: readonly LoggedAction[]): number {
  const versions = actions
    .flatMap(({ payments }) => payments)
    .filter((payment) => payment.saleId === saleId && payment.paymentId === paymentId);
  return Math.max(0, ...versions.map(({ amountCents }) => amountCents));
}
