import { sumBy } from '@freguesia/domain/arrays';
import type { StoredDocument } from '@freguesia/domain/documents/collections';
import type { NewPayment } from '@freguesia/domain/sales/saleCommands';
import type { Write } from '@freguesia/domain/writes/write';
import type { MutationDraft } from '@freguesia/mobile/lib/sync/syncState';

/** One user action, as the user knows it. The invariants are checked against these, not against the engine's state. */
export interface LoggedAction extends MutationDraft {
  /** Its mutation's id. */
  id: string;
  phoneIndex: number;
  /** `unknown` while a save or a discard has not returned, and permanently if the app is killed meanwhile. */
  status: 'unknown' | 'confirmed' | 'rejected' | 'discarded';
}

export function describeAction({ id, description, phoneIndex }: LoggedAction): string {
  return `${description} ${id} of phone ${phoneIndex}`;
}

export function getNewPayment(write: Write): NewPayment | undefined {
  return write.type === 'saleCommand' && 'payment' in write.command ? write.command.payment : undefined;
}

/** Returns the sum of the payment's parts, or undefined when `sale` is missing or deleted. */
export function sumPaymentCents(sale: StoredDocument | undefined, paymentId: string): number | undefined {
  if (!sale || !('payments' in sale)) return undefined;
  return sumBy(sale.payments, (payment) => (payment.paymentId === paymentId ? payment.amountCents : 0));
}
