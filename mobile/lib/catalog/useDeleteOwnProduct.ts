import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { useSaveMutation } from '../account/useSaveMutation';
import { navigateBack } from '../navigateBack';
import { useServices } from '../servicesContext';
import { buildDeleteProductMutation } from './ownProductMutations';
import { usePhotoSync } from './photoHooks';

/** Returns an action that asks, deletes the product with its photo, and leaves the screen. */
export function useDeleteOwnProduct(): (product: CatalogProduct) => Promise<void> {
  const { device, createId } = useServices();
  const { uploads, removals } = usePhotoSync();
  const saveMutation = useSaveMutation();

  return async (product) => {
    const isConfirmed = await device.requestConfirmation({
      title: 'Excluir este produto?',
      message: 'Ele sai do catálogo e da sua loja. As vendas já feitas continuam iguais. Não dá para desfazer.',
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaves first, or the screen would show "Produto não encontrado" while it closes.
    navigateBack();
    await removals.scheduleCurrentPhotoRemoval(product.productRef);
    const draft = buildDeleteProductMutation(product, createId());
    if (!(await saveMutation(draft, { successMessage: 'Produto excluído' }))) return;
    await uploads.discardPhoto(product.productRef);
  };
}
