import { router } from 'expo-router';
import { routes } from '../routes';
import { countStoreProducts } from '../selectors/catalogSelectors';
import { useServices } from '../servicesContext';
import { useSharing } from '../useSharing';
import { useCatalog, useStoreUrl } from './dataHooks';
import { useRequireConnection } from './syncHooks';

/** Shares the store's link. An empty store leads to the catalog instead. */
export function useShareStore(): () => Promise<void> {
  const { device } = useServices();
  const catalog = useCatalog();
  const storeUrl = useStoreUrl();
  const requireConnection = useRequireConnection();
  const { shareText } = useSharing();

  async function offerCatalog(): Promise<void> {
    const isConfirmed = await device.requestConfirmation({
      title: 'Sua loja está vazia',
      message: 'Escolha os produtos que aparecem nela antes de mandar o link.',
      confirmLabel: 'Escolher produtos',
      cancelLabel: 'Agora não',
    });
    if (isConfirmed) router.dismissTo(routes.catalog);
  }

  return async () => {
    if (countStoreProducts(catalog) === 0) await offerCatalog();
    else if (requireConnection()) await shareText(`Conheça a minha loja e faça seu pedido por aqui: ${storeUrl}`);
  };
}
