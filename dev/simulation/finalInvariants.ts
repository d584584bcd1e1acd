import { isDeepStrictEqual } from 'node:util';
import type { StoredDocument } from '@freguesia/domain/documents/collections';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import type { SaleCommand } from '@freguesia/domain/sales/saleCommands';
import type { Write } from '@freguesia/domain/writes/write';
import { buildKeyPath } from '@freguesia/mobile/lib/sync/mutationDependencies';
import { buildDocumentPath, type SyncState } from '@freguesia/mobile/lib/sync/syncState';
import {
  describeAction,
  getMaxPaymentCents,
  sumPaymentCents,
  type LoggedAction,
  type LoggedPayment,
} from './actionLog';
import { SIMULATED_COLLECTIONS, type SimulationBackend } from './simulationBackend';

type DocumentsByPath = Map<string, StoredDocument>;

async function readServerDocuments(backend: SimulationBackend): Promise<DocumentsByPath> {
  const documents: DocumentsByPath = new Map();
  for (const name of SIMULATED_COLLECTIONS) {
    for (const document of await backend.listDocuments(name))
      documents.set(buildDocumentPath(name, document.id), document);
  }
  return documents;
}

/** Returns a violation for each document that a phone does not show exactly as the server has it. */
export async function listDivergences(backend: SimulationBackend, states: SyncState[]): Promise<string[]> {
  const serverDocuments = await readServerDocuments(backend);
  return states.flatMap(({ collections }, phoneIndex) => {
    const phoneDocuments: DocumentsByPath = new Map();
    for (const name of SIMULATED_COLLECTIONS) {
      collections[name].forEach((document, id) => phoneDocuments.set(buildDocumentPath(name, id), document));
    }
    return [...new Set([...serverDocuments.keys(), ...phoneDocuments.keys()])]
      .filter((path) => !isDeepStrictEqual(phoneDocuments.get(path), serverDocuments.get(path)))
      .map((path) => `phone ${phoneIndex} differs from the server at ${path}`);
  });
}

function listSaleCommands({ writes }: LoggedAction, saleId: string): SaleCommand[] {
  return writes.flatMap((write) => (write.type === 'saleCommand' && write.documentId === saleId ? write.command : []));
}

/** Only the order of one phone's actions on one document is known. */
function isAppliedBefore(first: LoggedAction, second: LoggedAction, appliedActions: LoggedAction[]): boolean {
  return first.phoneIndex === second.phoneIndex && appliedActions.indexOf(first) < appliedActions.indexOf(second);
}

/** Returns whether another of `appliedActions` legitimately makes the server hold less than `payment`. */
function canBeReduced(action: LoggedAction, payment: LoggedPayment, appliedActions: LoggedAction[]): boolean {
  const { saleId, paymentId } = payment;
  const marksInstalment = listSaleCommands(action, saleId).some(({ name }) => name === 'markInstalmentPaid');

  return appliedActions.some((other) => {
    if (other === action) return false;
    // Two payments of one instalment count once.
    if (marksInstalment && other.payments.some((otherPayment) => otherPayment.saleId === saleId)) return true;
    return (
      !isAppliedBefore(other, action, appliedActions) &&
      listSaleCommands(other, saleId).some(
        (command) => command.name === 'removePayment' && command.paymentId === paymentId,
      )
    );
  });
}

function listPaymentViolations(
  action: LoggedAction,
  documents: DocumentsByPath,
  appliedActions: LoggedAction[],
): string[] {
  return action.payments.flatMap((payment) => {
    const serverCents = sumPaymentCents(documents.get(buildDocumentPath('sales', payment.saleId)), payment.paymentId);
    if (serverCents === undefined) return [];
    if (serverCents > getMaxPaymentCents(payment, appliedActions)) return 'is doubled on the server';
    const isReduced = appliedActions.includes(action) && serverCents < payment.amountCents;
    return isReduced && !canBeReduced(action, payment, appliedActions) ? 'lost its payment' : [];
  });
}

/** Returns whether a payment that `action` removed whole is on the server, although no later action recorded it. */
function keepsRemovedPayment(
  action: LoggedAction,
  documents: DocumentsByPath,
  appliedActions: LoggedAction[],
): boolean {
  const laterPayments = appliedActions
    .filter((other) => !isAppliedBefore(other, action, appliedActions))
    .flatMap(({ payments }) => payments);
  return action.writes.some((write) => {
    if (write.type !== 'saleCommand' || write.command.name !== 'removePayment') return false;
    const { paymentId, instalmentNumber } = write.command;
    if (instalmentNumber !== undefined || laterPayments.some((payment) => payment.paymentId === paymentId))
      return false;
    return Boolean(sumPaymentCents(documents.get(buildKeyPath(write)), paymentId));
  });
}

function listAppliedWriteViolations(write: Write, documents: DocumentsByPath): string[] {
  const document = documents.get(buildKeyPath(write));
  if (!document) return ['lost its document'];
  if (write.type !== 'delete') return [];
  if (!isTombstone(document)) return ['deleted a document that returned'];
  const isMergeLost = write.mergedIntoCustomerId && write.mergedIntoCustomerId !== document.mergedIntoCustomerId;
  return isMergeLost ? ['did not pass the sales to the remaining customer'] : [];
}

/** Checks the server against `actions`, once the queues are empty and every failed mutation has been discarded. */
export async function listServerViolations(backend: SimulationBackend, actions: LoggedAction[]): Promise<string[]> {
  const documents = await readServerDocuments(backend);
  const appliedFlags = await Promise.all(actions.map(({ id }) => backend.isMutationApplied(id)));
  const appliedActions = actions.filter((_, index) => appliedFlags[index]);

  return actions.flatMap((action) => {
    const isApplied = appliedActions.includes(action);
    const violations = listPaymentViolations(action, documents, appliedActions);
    if (isApplied) violations.push(...action.writes.flatMap((write) => listAppliedWriteViolations(write, documents)));
    if (isApplied && keepsRemovedPayment(action, documents, appliedActions)) violations.push('left its payment');
    if (action.status !== 'unknown' && isApplied !== (action.status === 'confirmed')) {
      violations.push(`was ${action.status} but is ${isApplied ? 'applied' : 'not applied'}`);
    }
    return violations.map((violation) => `${describeAction(action)} ${violation}`);
  });
}
