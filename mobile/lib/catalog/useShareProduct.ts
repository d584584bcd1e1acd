import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatMoney } from '@freguesia/domain/money';
import { buildProductUrl } from '@freguesia/domain/storeUrls';
import { useAccount } from '../account/dataHooks';
import { useRequireConnection } from '../account/syncHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { useServices } from '../servicesContext';
import { useSharing } from '../useSharing';
import { buildStoreItemMutation } from './storeMutations';

/** Sends the name, the price and the store link, whose preview carries the photo. Without `phone` she picks the chat. */
export function useShareProduct(): (product: CatalogProduct, phone?: string | null) => Promise<void> {
  const { settings, device, createId } = useServices();
  const { storeSlug } = useAccount();
  const requireConnection = useRequireConnection();
  const saveMutation = useSaveMutation();
  const { openWhatsapp } = useSharing();

  async function offerToAddToStore(product: CatalogProduct): Promise<boolean> {
    const isConfirmed = await device.requestConfirmation({
      title: 'Colocar na sua loja?',
      message: 'O link com a foto só abre se o produto estiver na loja.',
      confirmLabel: 'Colocar e enviar',
    });
    return isConfirmed && saveMutation(buildStoreItemMutation(product, { inStore: true }, createId()));
  }

  return async (product, phone = null) => {
    if (!requireConnection()) return;
    if (!product.inStore && !(await offerToAddToStore(product))) return;
    const productUrl = buildProductUrl(settings.storeBaseUrl, storeSlug, product.productRef);
    await openWhatsapp(phone, `${product.name}\n${formatMoney(product.priceCents)}\n${productUrl}`);
  };
}
