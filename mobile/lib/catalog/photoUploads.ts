import { buildThumbnailKey } from '@freguesia/domain/storeUrls';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findLiveDocument } from '../selectors/liveDocuments';
import type { ResizedPhoto, Services, Unsubscribe } from '../services';
import type { SignedInAccount } from '../session/createSession';
import { buildPhotoKeyMutation } from './ownProductMutations';
import type { PhotoRemovals } from './photoRemovals';
import { createUnsentPhotoStorage } from './unsentPhotoStorage';

export interface UnsentPhoto {
  photo: ResizedPhoto;
  status: 'uploading' | 'failed';
}

/** By `productRef`. */
export type UnsentPhotos = Readonly<Record<string, UnsentPhoto | undefined>>;

/** Uploads photos outside the mutation queue. A product gets its `photoKey` only after both files are stored. */
export interface PhotoUploads {
  store: StoreApi<UnsentPhotos>;
  /** Resolves to false when the upload failed, which keeps `photo` in `store` for a retry. */
  uploadPhoto(productRef: string, photo: ResizedPhoto): Promise<boolean>;
  /** Resolves to false when any upload failed again. */
  retryUploads(): Promise<boolean>;
  /** Forgets the product's unsent photo, even during its upload. */
  discardPhoto(productRef: string): Promise<void>;
  /** Retries the photos stored before a restart, and then the failed ones on each reconnection, until unsubscribed. */
  start(): Unsubscribe;
}

export function createPhotoUploads(
  { accountId, sync, mediaStore }: SignedInAccount,
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
  removals: PhotoRemovals,
): PhotoUploads {
  const store = createStore<UnsentPhotos>(() => ({}));
  const photoStorage = createUnsentPhotoStorage(storage, accountId);

  function isLatestPhoto(productRef: string, photo: ResizedPhoto): boolean {
    return store.getState()[productRef]?.photo === photo;
  }

  function discardPhoto(productRef: string): Promise<void> {
    store.setState({ [productRef]: undefined });
    return photoStorage.removePhoto(productRef);
  }

  async function attachPhoto(productRef: string, photoKey: string): Promise<void> {
    const product = findLiveDocument(sync.store.getState().collections.ownProducts, productRef);
    if (!product) return removals.scheduleRemoval(productRef, photoKey);
    await removals.scheduleCurrentPhotoRemoval(productRef);
    await sync.enqueueMutation(buildPhotoKeyMutation({ productRef, name: product.name }, photoKey, createId()));
  }

  /** Each attempt has a new key, because media is immutable and a failed attempt may have stored a file. */
  async function transferPhoto(productRef: string, photo: ResizedPhoto): Promise<boolean> {
    const photoKey = createId();
    try {
      await mediaStore.put(photoKey, photo.fullSize);
      await mediaStore.put(buildThumbnailKey(photoKey), photo.thumbnail);
      if (isLatestPhoto(productRef, photo)) await attachPhoto(productRef, photoKey);
      else await removals.scheduleRemoval(productRef, photoKey);
      return true;
    } catch {
      await removals.scheduleRemoval(productRef, photoKey);
      return false;
    }
  }

  async function attemptUpload(productRef: string, photo: ResizedPhoto): Promise<boolean> {
    store.setState({ [productRef]: { photo, status: 'uploading' } });
    const isUploaded = sync.store.getState().isOnline && (await transferPhoto(productRef, photo));
    if (!isLatestPhoto(productRef, photo)) return true;
    if (isUploaded) await discardPhoto(productRef);
    else store.setState({ [productRef]: { photo, status: 'failed' } });
    return isUploaded;
  }

  async function retryUploads(): Promise<boolean> {
    const attempts = Object.entries(store.getState()).flatMap(([productRef, unsentPhoto]) =>
      unsentPhoto?.status === 'failed' ? [attemptUpload(productRef, unsentPhoto.photo)] : [],
    );
    return (await Promise.all(attempts)).every(Boolean);
  }

  async function restorePhotos(): Promise<void> {
    for (const [productRef, photo] of await photoStorage.loadPhotos()) {
      if (!(productRef in store.getState())) store.setState({ [productRef]: { photo, status: 'failed' } });
    }
  }

  return {
    store,
    uploadPhoto(productRef, photo) {
      void photoStorage.savePhoto(productRef, photo);
      return attemptUpload(productRef, photo);
    },
    retryUploads,
    discardPhoto,
    start() {
      void restorePhotos().then(retryUploads);
      return sync.store.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) void retryUploads();
      });
    },
  };
}
