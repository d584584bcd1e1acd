import type { Collections } from '@freguesia/domain/documents/collections';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import type { Write } from '@freguesia/domain/writes/write';
import type { SyncState } from '@freguesia/mobile/lib/sync/syncState';
import { describeAction, getMaxPaymentCents, sumPaymentCents, type LoggedAction } from './actionLog';

/** A payment over several sales shows on all of them or on none, so a conflict on one sale reaches the others. */
function listLinkedDocumentIds(action: LoggedAction, actions: readonly LoggedAction[]): string[] {
  const documentIds = action.writes.map(({ documentId }) => documentId);
  const linkedSaleIds = actions
    .filter(({ phoneIndex }) => phoneIndex === action.phoneIndex)
    .map(({ payments }) => payments.map(({ saleId }) => saleId))
    .filter((saleIds) => saleIds.some((saleId) => documentIds.includes(saleId)));
  return [...documentIds, ...linkedSaleIds.flat()];
}

/** A merge expects the result of its phone's earlier merges, so a conflict on one of their customers reaches it. */
function listMergeChainIds(action: LoggedAction, actions: readonly LoggedAction[]): string[] {
  const listMergedIds = ({ writes }: LoggedAction): string[] =>
    writes.filter((write) => 'expectedCustomer' in write).map(({ documentId }) => documentId);
  const chainIds = listMergedIds(action);
  for (const earlierAction of actions.slice(0, actions.indexOf(action)).reverse()) {
    const mergedIds = listMergedIds(earlierAction);
    if (earlierAction.phoneIndex === action.phoneIndex && mergedIds.some((id) => chainIds.includes(id))) {
      chainIds.push(...mergedIds);
    }
  }
  return chainIds;
}

/** Returns whether another action can legitimately keep the result of `action` off its phone's screen. */
function hasConflictingAction(action: LoggedAction, actions: readonly LoggedAction[]): boolean {
  const documentIds = [...listLinkedDocumentIds(action, actions), ...listMergeChainIds(action, actions)];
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

function isShownDoubled(action: LoggedAction, { sales }: Collections, actions: readonly LoggedAction[]): boolean {
  return action.payments.some((payment) => {
    const shownCents = sumPaymentCents(sales.get(payment.saleId), payment.paymentId) ?? 0;
    return shownCents > payment.amountCents && shownCents > getMaxPaymentCents(payment, actions);
  });
}

function isHidden({ writes, payments }: LoggedAction, collections: Collections): boolean {
  const hasHiddenWrite = writes.some(({ type, collection, documentId }) => {
    const document = collections[collection].get(documentId);
    return (type === 'create' && !document) || (type === 'delete' && !(document && isTombstone(document)));
  });
  const hasHiddenPayment = payments.some(({ saleId, paymentId, amountCents }) => {
    const shownCents = sumPaymentCents(collections.sales.get(saleId), paymentId);
    return shownCents !== undefined && shownCents < amountCents;
  });
  return hasHiddenWrite || hasHiddenPayment;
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
    if (isShownDoubled(action, collections, actions)) violations.push(`${describeAction(action)} shows doubled`);

    if (action.phoneIndex !== phoneIndex || action.status !== 'confirmed') continue;
    if (isHidden(action, collections) && !hasConflictingAction(action, actions))
      violations.push(`${describeAction(action)} left the screen`);
  }
  return violations;
}
