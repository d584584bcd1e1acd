import { isDeepStrictEqual } from 'node:util';
import type { StoredDocument } from '@freguesia/domain/documents/collections';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import type { SaleCommand } from '@freguesia/domain/sales/saleCommands';
import type { Write } from '@freguesia/domain/writes/write';
import { buildKeyPath } from '@freguesia/mobile/lib/sync/mutationDependencies';
import { buildDocumentPath, type SyncState } from '@freguesia/mobile/lib/sync/syncState';
import { describeAction, getNewPayment, sumPaymentCents, type LoggedAction } from './actionLog';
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

/** Returns whether `other` legitimately makes the server hold less of the payment than `command` asked for. */
function canReducePayment(command: SaleCommand, other: SaleCommand): boolean {
  if (other.name === 'removePayment') return 'payment' in command && other.paymentId === command.payment.paymentId;
  // Two payments of one instalment count once.
  return command.name === 'markInstalmentPaid' && other !== command && 'payment' in other;
}

function findPaymentViolation(write: Write, sale: StoredDocument | undefined, appliedWrites: Write[]): string | null {
  const payment = getNewPayment(write);
  const serverCents = payment && sumPaymentCents(sale, payment.paymentId);
  if (write.type !== 'saleCommand' || !payment || serverCents === undefined) return null;

  const expectedCents = appliedWrites.includes(write) ? payment.amountCents : 0;
  if (serverCents > expectedCents) return 'is doubled on the server';
  const canBeReduced = appliedWrites.some(
    (other) =>
      other.type === 'saleCommand' &&
      other.documentId === write.documentId &&
      canReducePayment(write.command, other.command),
  );
  return serverCents < expectedCents && !canBeReduced ? 'lost its payment' : null;
}

function findWriteViolation(write: Write, document: StoredDocument | undefined, appliedWrites: Write[]): string | null {
  if (appliedWrites.includes(write)) {
    if (!document) return 'lost its document';
    if (write.type === 'delete' && !isTombstone(document)) return 'deleted a document that returned';
  }
  return findPaymentViolation(write, document, appliedWrites);
}

/** Checks the server against `actions`, once the queues are empty and every failed mutation has been discarded. */
export async function listServerViolations(backend: SimulationBackend, actions: LoggedAction[]): Promise<string[]> {
  const serverDocuments = await readServerDocuments(backend);
  const appliedFlags = await Promise.all(actions.map(({ id }) => backend.isMutationApplied(id)));
  const appliedWrites = actions.filter((_, index) => appliedFlags[index]).flatMap(({ writes }) => writes);

  return actions.flatMap((action, index) => {
    const violations = action.writes.map((write) =>
      findWriteViolation(write, serverDocuments.get(buildKeyPath(write)), appliedWrites),
    );
    if (action.status !== 'unknown' && appliedFlags[index] !== (action.status === 'confirmed')) {
      violations.push(`was ${action.status} but is ${appliedFlags[index] ? 'applied' : 'not applied'}`);
    }
    return violations.filter(Boolean).map((violation) => `${describeAction(action)} ${violation}`);
  });
}
