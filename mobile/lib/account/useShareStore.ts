import { useSharing } from '../useSharing';
import { useStoreUrl } from './dataHooks';
import { useRequireConnection } from './syncHooks';

export function useShareStore(): () => Promise<void> {
  const storeUrl = useStoreUrl();
  const requireConnection = useRequireConnection();
  const { shareText } = useSharing();
  return async () => {
    if (requireConnection()) await shareText(`Conheça a minha loja e faça seu pedido por aqui: ${storeUrl}`);
  };
}
