import { isTombstone } from '@freguesia/domain/documents/tombstone';
import type { Write } from '@freguesia/domain/writes/write';
import type { SyncState } from '@freguesia/mobile/lib/sync/syncState';
import { describeAction, getNewPayment, sumPaymentCents, type LoggedAction } from './actionLog';

/** Returns whether another action can legitimately keep the result of `action` off its phone's screen. */
function hasConflictingAction(action: LoggedAction, actions: readonly LoggedAction[]): boolean {
  const documentIds = action.writes.map(({ documentId }) => documentId);
  const removesPayment = (write: Write): boolean =>
    write.type === 'saleCommand' && write.command.name === 'removePayment';
  return actions.some(({ writes, phoneIndex, status }) =>
    writes.some(
      (write) =>
        documentIds.includes(write.documentId) &&
        (phoneIndex !== action.phoneIndex || status === 'discarded' || removesPayment(write)),
    ),
  );
}

/** Returns what is wrong with one state that the screen of phone `phoneIndex` shows. */
export function listScreenViolations(
  { collections, loadStatus }: SyncState,
  phoneIndex: number,
  actions: readonly LoggedAction[],
): string[] {
  if (loadStatus !== 'ready') return [];
  const violations: string[] = [];
  for (const action of actions) {
    for (const write of action.writes) {
      const document = collections[write.collection].get(write.documentId);
      const payment = getNewPayment(write);
      const shownCents = (payment && sumPaymentCents(document, payment.paymentId)) ?? NaN;
      if (payment && shownCents > payment.amountCents) violations.push(`${describeAction(action)} shows doubled`);

      if (action.phoneIndex !== phoneIndex || action.status !== 'confirmed') continue;
      const isHidden =
        (write.type === 'create' && !document) ||
        (write.type === 'delete' && !(document && isTombstone(document))) ||
        (payment && shownCents < payment.amountCents);
      if (isHidden && !hasConflictingAction(action, actions))
        violations.push(`${describeAction(action)} left the screen`);
    }
  }
  return violations;
}
