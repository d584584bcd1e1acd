import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { useIsOnline, useRequireConnection } from '../../lib/account/syncHooks';
import { usePhotoSync } from '../../lib/catalog/photoHooks';
import { useShowToast } from '../../lib/overlays/toastContext';
import { Notice } from '../ui/Notice';

export function FailedPhotosNotice({ photoCount }: { photoCount: number }): ReactElement {
  const { uploads } = usePhotoSync();
  const isOnline = useIsOnline();
  const requireConnection = useRequireConnection();
  const showToast = useShowToast();

  async function retryUploads(): Promise<void> {
    if (!requireConnection()) return;
    showToast(
      (await uploads.retryUploads())
        ? { message: photoCount === 1 ? 'Foto enviada' : 'Fotos enviadas' }
        : { message: 'Ainda não foi possível enviar. Tente mais tarde.', isError: true },
    );
  }

  return (
    <Notice
      tone="warning"
      icon="image"
      message={
        isOnline
          ? `${formatCount(photoCount, 'foto não foi enviada', 'fotos não foram enviadas')}.`
          : `Precisa de conexão para enviar ${formatCount(photoCount, 'foto', 'fotos')}.`
      }
      action={{ label: 'Tentar de novo', onPress: retryUploads }}
    />
  );
}
