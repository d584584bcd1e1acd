import { CodedError } from '@freguesia/domain/codedError';
import { z } from 'zod';
import type { KeyValueStorage } from '../services';
import { COLLECTION_NAMES } from './documentCache';
import { buildKeyPrefix } from './storageKeys';
import type { MutationFailure, QueuedMutation } from './syncState';

/** The envelope only: `applyWrite` checks each write's content. */
const storedMutationSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  description: z.string(),
  writes: z.array(z.looseObject({ collection: z.enum(COLLECTION_NAMES), documentId: z.string() })),
  dependencyPaths: z.array(z.string()),
  failure: z.looseObject({ errorCode: z.string() }).nullable(),
});

/** The unconfirmed mutations, each stored under its own key. Storage errors reject as `storageFailed`. */
export interface MutationQueue {
  load(storedKeys: readonly string[], now: number): Promise<void>;
  /** Oldest first. */
  listMutations(): QueuedMutation[];
  getMutation(mutationId: string): QueuedMutation | undefined;
  appendMutation(mutation: QueuedMutation): Promise<void>;
  markFailed(mutationId: string, failure: MutationFailure): Promise<void>;
  clearFailure(mutationId: string): Promise<void>;
  removeFailed(mutationId: string): Promise<void>;
  /** Takes the mutation off the list. It stays stored until `removeConfirmed`. */
  markConfirmed(mutationId: string): void;
  /** Runs `saveResults`, then removes from storage the mutations that were confirmed before it began. */
  removeConfirmed(saveResults: () => Promise<void>): Promise<void>;
}

interface QueueEntry {
  key: string;
  mutation: QueuedMutation;
}

function throwStorageFailed(error: unknown): never {
  throw new CodedError('storageFailed', `Cannot update the stored mutation queue: ${String(error)}`);
}

/** An unreadable value becomes a failed mutation with no writes, so that the user learns of it. */
async function readEntry(storage: KeyValueStorage, key: string, now: number): Promise<QueueEntry> {
  try {
    const mutation: QueuedMutation = JSON.parse((await storage.getItem(key)) ?? '');
    storedMutationSchema.parse(mutation);
    return { key, mutation };
  } catch {
    const description = 'Alteração salva neste celular';
    const failure = { errorCode: 'unreadableMutation', details: {} };
    return { key, mutation: { id: key, createdAt: now, description, writes: [], dependencyPaths: [], failure } };
  }
}

function indexEntries(entries: QueueEntry[]): Map<string, QueueEntry> {
  return new Map(entries.map((entry) => [entry.mutation.id, entry]));
}

export function createMutationQueue(storage: KeyValueStorage, accountId: string): MutationQueue {
  const keyPrefix = buildKeyPrefix(accountId, 'queue');
  const confirmedKeys = new Set<string>();
  let entries = indexEntries([]);
  let lastSequenceNumber = 0;

  async function storeEntry(entry: QueueEntry): Promise<void> {
    await storage.setItem(entry.key, JSON.stringify(entry.mutation)).catch(throwStorageFailed);
    entries.set(entry.mutation.id, entry);
  }

  return {
    async load(storedKeys, now) {
      const sequenceNumbers = storedKeys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => Number(key.slice(keyPrefix.length)))
        .sort((first, second) => first - second);
      lastSequenceNumber = sequenceNumbers[sequenceNumbers.length - 1] ?? 0;
      const keys = sequenceNumbers.map((sequenceNumber) => `${keyPrefix}${sequenceNumber}`);
      entries = indexEntries(await Promise.all(keys.map((key) => readEntry(storage, key, now))));
    },
    listMutations: () => Array.from(entries.values(), ({ mutation }) => mutation),
    getMutation: (mutationId) => entries.get(mutationId)?.mutation,
    appendMutation(mutation) {
      lastSequenceNumber += 1;
      return storeEntry({ key: `${keyPrefix}${lastSequenceNumber}`, mutation });
    },
    async markFailed(mutationId, failure) {
      const entry = entries.get(mutationId);
      if (!entry) return;
      const failedEntry = { ...entry, mutation: { ...entry.mutation, failure } };
      // A failure that cannot be stored still shows. After a restart the mutation is sent again.
      await storeEntry(failedEntry).catch(() => entries.set(mutationId, failedEntry));
    },
    async clearFailure(mutationId) {
      const entry = entries.get(mutationId);
      if (!entry?.mutation.failure) return;
      if (entry.mutation.failure.errorCode === 'unreadableMutation') {
        const rereadEntry = await readEntry(storage, entry.key, entry.mutation.createdAt);
        entries = indexEntries([...entries.values()].map((other) => (other === entry ? rereadEntry : other)));
      } else {
        await storeEntry({ ...entry, mutation: { ...entry.mutation, failure: null } });
      }
    },
    async removeFailed(mutationId) {
      const entry = entries.get(mutationId);
      if (!entry?.mutation.failure) return;
      await storage.removeItem(entry.key).catch(throwStorageFailed);
      entries.delete(mutationId);
    },
    markConfirmed(mutationId) {
      const entry = entries.get(mutationId);
      if (entry) confirmedKeys.add(entry.key);
      entries.delete(mutationId);
    },
    async removeConfirmed(saveResults) {
      const keys = [...confirmedKeys];
      await saveResults();
      // Oldest first: after a restart, a mutation that outlived a later one would be applied over its result.
      for (const key of keys) {
        await storage.removeItem(key).catch(throwStorageFailed);
        confirmedKeys.delete(key);
      }
    },
  };
}
