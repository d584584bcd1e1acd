import { buildThumbnailKey } from '@freguesia/domain/storeUrls';
import { findLiveDocument } from '../selectors/liveDocuments';
import type { KeyValueStorage, Unsubscribe } from '../services';
import type { SignedInAccount } from '../session/createSession';
import { createRetryingTask, type RetryingTask } from '../sync/retryingTask';
import { createStopSignal } from '../sync/stopSignal';
import { buildKeyPrefix } from '../sync/storageKeys';
import { buildDocumentPath } from '../sync/syncState';

/**
 * Removes a scheduled photo from the media store once the server's version of its product does not use it.
 * So a removal can be scheduled before the mutation that replaces the photo, and does nothing if that one fails.
 */
export interface PhotoRemovals {
  scheduleRemoval(productRef: string, photoKey: string): Promise<void>;
  /** Schedules the removal of the photo that the product has now, if any. */
  scheduleCurrentPhotoRemoval(productRef: string): Promise<void>;
  /** Runs the scheduled removals, those stored before a restart included, until unsubscribed. */
  start(): Unsubscribe;
}

export function createPhotoRemovals(
  { accountId, sync, mediaStore }: SignedInAccount,
  storage: KeyValueStorage,
): PhotoRemovals {
  const keyPrefix = `${buildKeyPrefix(accountId, 'photos')}removals/`;
  const productRefsByPhotoKey = new Map<string, string>();
  let removalTask: RetryingTask | undefined;
  let isLoaded = false;

  function getCurrentPhotoKey(productRef: string): string | null {
    return findLiveDocument(sync.store.getState().collections.ownProducts, productRef)?.photoKey ?? null;
  }

  function canRemovePhoto(productRef: string, photoKey: string): boolean {
    const { loadStatus, isOnline, documentStatuses } = sync.store.getState();
    const hasUnsentChange = documentStatuses.has(buildDocumentPath('ownProducts', productRef));
    return loadStatus === 'ready' && isOnline && !hasUnsentChange && getCurrentPhotoKey(productRef) !== photoKey;
  }

  async function loadRemovals(): Promise<void> {
    for (const key of await storage.getAllKeys()) {
      const productRef = key.startsWith(keyPrefix) ? await storage.getItem(key) : null;
      if (productRef) productRefsByPhotoKey.set(key.slice(keyPrefix.length), productRef);
    }
    isLoaded = true;
  }

  async function removeUnusedPhotos(): Promise<void> {
    if (!isLoaded) await loadRemovals();
    for (const [photoKey, productRef] of productRefsByPhotoKey) {
      if (!canRemovePhoto(productRef, photoKey)) continue;
      await mediaStore.remove(photoKey);
      await mediaStore.remove(buildThumbnailKey(photoKey));
      await storage.removeItem(keyPrefix + photoKey);
      productRefsByPhotoKey.delete(photoKey);
    }
  }

  async function scheduleRemoval(productRef: string, photoKey: string): Promise<void> {
    // With full storage, the removal still runs unless the app is closed first.
    await storage.setItem(keyPrefix + photoKey, productRef).catch(() => undefined);
    productRefsByPhotoKey.set(photoKey, productRef);
    removalTask?.requestRun();
  }

  return {
    scheduleRemoval,
    async scheduleCurrentPhotoRemoval(productRef) {
      const photoKey = getCurrentPhotoKey(productRef);
      if (photoKey) await scheduleRemoval(productRef, photoKey);
    },
    start() {
      const stopSignal = createStopSignal();
      removalTask = createRetryingTask({ run: removeUnusedPhotos, stopSignal });
      stopSignal.onStop(sync.store.subscribe(() => removalTask?.requestRun()));
      removalTask.requestRun();
      return stopSignal.stop;
    },
  };
}
