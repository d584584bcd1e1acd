import { buildDocumentPath, type AccountSync, type SyncState } from '../sync/syncState';

export const PUBLICATION_TIMEOUT_MS = 8000;

/** Resolves to true once the server has every change to the product, or to false after `PUBLICATION_TIMEOUT_MS`. */
export async function waitForPublication({ store }: AccountSync, productRef: string): Promise<boolean> {
  const paths = [buildDocumentPath('storeItems', productRef), buildDocumentPath('ownProducts', productRef)];
  const isPublished = ({ documentStatuses }: SyncState): boolean => !paths.some((path) => documentStatuses.has(path));
  if (isPublished(store.getState())) return true;

  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => settleResult(false), PUBLICATION_TIMEOUT_MS);
    const unsubscribe = store.subscribe((state) => {
      if (isPublished(state)) settleResult(true);
    });

    function settleResult(result: boolean): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve(result);
    }
  });
}
