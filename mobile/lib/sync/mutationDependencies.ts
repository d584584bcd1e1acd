import { buildDocumentPath, type DocumentSyncStatus, type QueuedMutation } from './syncState';
import type { DocumentKey } from './syncTransport';

export function buildKeyPath({ collection, documentId }: DocumentKey): string {
  return buildDocumentPath(collection, documentId);
}

function needsAnyPath({ writes, dependencyPaths }: QueuedMutation, paths: ReadonlySet<string>): boolean {
  return [...writes.map(buildKeyPath), ...dependencyPaths].some((path) => paths.has(path));
}

/** Returns the oldest mutation that has not failed, and that no failed one holds back, directly or through another. */
export function findSendableMutation(mutations: readonly QueuedMutation[]): QueuedMutation | undefined {
  const blockedPaths = new Set<string>();
  for (const mutation of mutations) {
    if (!mutation.failure && !needsAnyPath(mutation, blockedPaths)) return mutation;
    mutation.writes.forEach((write) => blockedPaths.add(buildKeyPath(write)));
  }
  return undefined;
}

/** Returns the later mutations that `mutationId` holds back, directly or through another. */
export function listDependentMutations(mutations: readonly QueuedMutation[], mutationId: string): QueuedMutation[] {
  const blockedPaths = new Set<string>();
  const dependents: QueuedMutation[] = [];
  for (const mutation of mutations) {
    if (needsAnyPath(mutation, blockedPaths)) dependents.push(mutation);
    else if (mutation.id !== mutationId) continue;
    mutation.writes.forEach((write) => blockedPaths.add(buildKeyPath(write)));
  }
  return dependents;
}

export function buildDocumentStatuses(mutations: readonly QueuedMutation[]): Map<string, DocumentSyncStatus> {
  const statuses = new Map<string, DocumentSyncStatus>();
  for (const { writes, failure } of mutations) {
    for (const path of writes.map(buildKeyPath)) {
      if (failure) statuses.set(path, 'failed');
      else if (!statuses.has(path)) statuses.set(path, 'pending');
    }
  }
  return statuses;
}
