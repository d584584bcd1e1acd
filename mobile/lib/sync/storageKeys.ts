import type { KeyValueStorage } from '../services';

/** Part of every key. A new version must migrate the queue; the cache can be pulled again. */
const STORAGE_FORMAT_VERSION = 1;
const ROOT_PREFIX = 'sync/';

function buildAccountPrefix(accountId: string): string {
  return `${ROOT_PREFIX}${accountId}/`;
}

export function buildKeyPrefix(accountId: string, section: 'cache' | 'queue' | 'photos'): string {
  return `${buildAccountPrefix(accountId)}v${STORAGE_FORMAT_VERSION}/${section}/`;
}

export function buildCursorsKey(accountId: string): string {
  return `${buildKeyPrefix(accountId, 'cache')}cursors`;
}

export async function listStoredAccountIds(storage: KeyValueStorage): Promise<string[]> {
  const syncKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROOT_PREFIX));
  return [...new Set(syncKeys.map((key) => key.slice(ROOT_PREFIX.length, key.indexOf('/', ROOT_PREFIX.length))))];
}

export async function removeAccountKeys(storage: KeyValueStorage, accountId: string): Promise<void> {
  // The cursors go first, so that an interrupted removal never leaves a partial cache that looks complete.
  await storage.removeItem(buildCursorsKey(accountId));
  const accountKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(buildAccountPrefix(accountId)));
  await Promise.all(accountKeys.map((key) => storage.removeItem(key)));
}
