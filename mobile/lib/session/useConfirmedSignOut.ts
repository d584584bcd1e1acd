import { formatCount } from '@freguesia/domain/text';
import { useSignedInAccount } from '../account/syncHooks';
import { usePhotoSync } from '../catalog/photoHooks';
import { useServices } from '../servicesContext';
import { useSession } from './sessionContext';

/** Returns an action that asks before signing out, and warns when unsent writes would be lost. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const { sync } = useSignedInAccount();
  const { device } = useServices();
  const { uploads } = usePhotoSync();

  return async () => {
    const unsentPhotoCount = Object.values(uploads.store.getState()).filter(Boolean).length;
    const unsentCount = sync.store.getState().unsentMutations.length + unsentPhotoCount;
    const unsentText = formatCount(
      unsentCount,
      'alteração ainda não foi enviada e será perdida',
      'alterações ainda não foram enviadas e serão perdidas',
    );
    const isConfirmed = await device.requestConfirmation(
      unsentCount > 0
        ? {
            title: 'Sair e perder alterações?',
            message: `${unsentText}.`,
            confirmLabel: 'Sair mesmo assim',
            isDestructive: true,
          }
        : {
            title: 'Sair da conta?',
            message: 'Seus dados saem deste celular e continuam guardados na sua conta.',
            confirmLabel: 'Sair',
          },
    );
    if (isConfirmed) await signOut('requested');
  };
}
