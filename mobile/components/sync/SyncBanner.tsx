import { formatCount } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsOnline, useSyncState } from '../../lib/account/syncHooks';
import { routes } from '../../lib/routes';
import { Notice } from '../ui/Notice';

/** Shows failed writes, full storage, unreadable records or being offline. It goes under a screen's title. */
export function SyncBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const hasStorageError = useSyncState((state) => state.hasStorageError);
  const invalidCount = useSyncState((state) => state.invalidDocumentPaths.length);
  const unsentMutations = useSyncState((state) => state.unsentMutations);
  const failedCount = unsentMutations.filter((mutation) => mutation.failure).length;

  if (failedCount > 0) {
    const message = formatCount(failedCount, 'alteração não foi salva', 'alterações não foram salvas');
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        message={message}
        action={{ label: 'Resolver', onPress: () => router.navigate(routes.syncStatus) }}
      />
    );
  }
  if (hasStorageError) {
    return (
      <Notice
        tone="warning"
        icon="hard-drive"
        message="O celular está sem espaço. Libere espaço para continuar anotando."
      />
    );
  }
  if (invalidCount > 0) {
    const countText = formatCount(invalidCount, 'registro não abriu', 'registros não abriram');
    return (
      <Notice
        tone="warning"
        icon="alert-triangle"
        message={`${countText}, e os totais podem estar incompletos. Atualize o aplicativo.`}
      />
    );
  }
  if (isOnline) return null;

  const savedText = formatCount(unsentMutations.length, 'alteração salva no celular', 'alterações salvas no celular');
  return (
    <Notice
      tone="dark"
      icon="cloud-off"
      message={`Sem internet · ${unsentMutations.length > 0 ? savedText : 'pode continuar anotando'}`}
    />
  );
}
