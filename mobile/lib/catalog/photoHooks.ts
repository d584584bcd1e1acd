import { useStore } from 'zustand';
import { useSignedInAccount } from '../account/syncHooks';
import { memoizeSelector } from '../selectors/memoizeSelector';
import type { Services } from '../services';
import { useServices } from '../servicesContext';
import type { SignedInAccount } from '../session/createSession';
import { createPhotoRemovals, type PhotoRemovals } from './photoRemovals';
import { createPhotoUploads, type PhotoUploads, type UnsentPhoto } from './photoUploads';

interface PhotoSync {
  uploads: PhotoUploads;
  removals: PhotoRemovals;
}

/** One instance for each sign-in, so that an upload outlives the screen that started it. */
const getPhotoSync = memoizeSelector((account: SignedInAccount, services: Services): PhotoSync => {
  const removals = createPhotoRemovals(account, services.storage);
  return { removals, uploads: createPhotoUploads(account, services, removals) };
});

export function usePhotoSync(): PhotoSync {
  return getPhotoSync(useSignedInAccount(), useServices());
}

export function useUnsentPhoto(productRef: string): UnsentPhoto | undefined {
  return useStore(usePhotoSync().uploads.store, (unsentPhotos) => unsentPhotos[productRef]);
}

export function useFailedPhotoCount(): number {
  return useStore(
    usePhotoSync().uploads.store,
    (unsentPhotos) => Object.values(unsentPhotos).filter((unsentPhoto) => unsentPhoto?.status === 'failed').length,
  );
}
