import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { useSignedInAccount } from '../account/syncHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { useShowToast } from '../overlays/toastContext';
import type { ResizedPhoto } from '../services';
import { useServices } from '../servicesContext';
import { buildCreateProductMutation, buildEditProductMutation, buildPhotoKeyMutation } from './ownProductMutations';
import { usePhotoSync } from './photoHooks';
import type { ProductDetails } from './productFormSchema';
import type { PhotoChange } from './usePhotoPicker';

/** Resolves to true once the product is stored on the phone. A new photo uploads afterwards. */
type SaveOwnProduct = (details: ProductDetails, photoChange: PhotoChange) => Promise<boolean>;

/** `initialProduct` is the product as the form opened it, or null for a new one. */
export function useSaveOwnProduct(productRef: string, initialProduct: CatalogProduct | null): SaveOwnProduct {
  const { createId } = useServices();
  const { sync } = useSignedInAccount();
  const { uploads, removals } = usePhotoSync();
  const saveMutation = useSaveMutation();
  const showToast = useShowToast();

  async function uploadPhoto(photo: ResizedPhoto): Promise<void> {
    if (await uploads.uploadPhoto(productRef, photo)) return;
    showToast(
      sync.store.getState().isOnline
        ? { message: 'Produto salvo, mas a foto não foi enviada.', isError: true }
        : { message: 'Produto salvo. A foto vai quando a internet voltar.' },
    );
  }

  return async (details, photoChange) => {
    const drafts = [
      initialProduct
        ? buildEditProductMutation(initialProduct, details, createId())
        : buildCreateProductMutation(productRef, details, createId()),
    ];
    if (initialProduct && photoChange.type === 'remove') {
      await uploads.discardPhoto(productRef);
      await removals.scheduleCurrentPhotoRemoval(productRef);
      drafts.push(buildPhotoKeyMutation(initialProduct, null, createId()));
    }
    const isSaved = await saveMutation(drafts, { successMessage: 'Produto salvo' });
    if (isSaved && photoChange.type === 'replace') void uploadPhoto(photoChange.photo);
    return isSaved;
  };
}
