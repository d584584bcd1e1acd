import { useRequireConnection } from '../account/syncHooks';
import { useShowToast } from '../overlays/toastContext';
import { useServices } from '../servicesContext';

/** Returns an action that downloads the photo and sends it as a file. */
export function useSharePhoto(): (photoUrl: string) => Promise<void> {
  const { sharing } = useServices();
  const requireConnection = useRequireConnection();
  const showToast = useShowToast();

  return async (photoUrl) => {
    if (!requireConnection()) return;
    try {
      await sharing.sharePhoto(photoUrl);
    } catch {
      showToast({ message: 'Não foi possível compartilhar a foto.', isError: true });
    }
  };
}
