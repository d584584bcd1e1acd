import { formatList } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { useCollection, useIsOnline, useSignedInAccount, useSyncState } from '../../lib/account/syncHooks';
import { Notice } from '../ui/Notice';
import { RetryNotice } from '../ui/RetryNotice';

/** Names the linked networks whose products have not arrived, and shows nothing when there is none. */
export function CatalogLoadingNotice(): ReactElement | null {
  const { sync } = useSignedInAccount();
  const networks = useCollection('networks');
  const loadingNetworkIds = useSyncState((state) => state.loadingNetworkIds);
  const hasPullError = useSyncState((state) => state.hasPullError);
  const isOnline = useIsOnline();
  if (loadingNetworkIds.length === 0) return null;

  const subject = `os produtos ${formatList(loadingNetworkIds.flatMap((id) => networks.get(id)?.name ?? []))}`;
  if (!isOnline) return <Notice icon="download-cloud" message={`Precisa de conexão para baixar ${subject}.`} />;
  if (hasPullError) return <RetryNotice message={`Não foi possível baixar ${subject}.`} onRetry={sync.syncNow} />;
  return <Notice icon="download-cloud" message={`Baixando ${subject}…`} />;
}
