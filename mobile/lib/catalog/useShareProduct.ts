import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatMoney } from '@freguesia/domain/money';
import { buildProductUrl } from '@freguesia/domain/storeUrls';
import { useAccount } from '../account/dataHooks';
import { useRequireConnection, useSignedInAccount } from '../account/syncHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { useShowToast } from '../overlays/toastContext';
import { useServices } from '../servicesContext';
import { useSharing } from '../useSharing';
import { usePhotoSync } from './photoHooks';
import { buildVisibilityMutations } from './storeMutations';
import { waitForPublication } from './waitForPublication';

/** Sends the name, the price and the store link, whose preview carries the photo. Without `phone` she picks the chat. */
export function useShareProduct(): (product: CatalogProduct, phone?: string | null) => Promise<void> {
  const { settings, device, createId } = useServices();
  const { storeSlug } = useAccount();
  const requireConnection = useRequireConnection();
  const saveMutation = useSaveMutation();
  const { sync } = useSignedInAccount();
  const { uploads } = usePhotoSync();
  const showToast = useShowToast();
  const { openWhatsapp } = useSharing();

  async function offerToAddToStore(product: CatalogProduct): Promise<boolean> {
    const isConfirmed = await device.requestConfirmation({
      title: 'Colocar na sua loja?',
      message: 'O link com a foto só abre se o produto estiver na loja.',
      confirmLabel: 'Colocar e enviar',
    });
    return isConfirmed && saveMutation(buildVisibilityMutations([product], true, createId));
  }

  return async (product, phone = null) => {
    if (!requireConnection()) return;
    if (uploads.store.getState()[product.productRef]?.status === 'uploading') {
      return showToast({ message: 'A foto ainda está sendo enviada. Tente de novo em instantes.', isError: true });
    }
    if (!product.inStore && !(await offerToAddToStore(product))) return;
    // WhatsApp fetches the preview at once, so the store must already have the product.
    if (!(await waitForPublication(sync, product.productRef))) {
      return showToast({ message: 'Sua loja ainda não foi atualizada. Tente de novo em instantes.', isError: true });
    }
    const productUrl = buildProductUrl(settings.storeBaseUrl, storeSlug, product.productRef);
    await openWhatsapp(phone, `${product.name}\n${formatMoney(product.priceCents)}\n${productUrl}`);
  };
}
