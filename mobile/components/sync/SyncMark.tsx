import type { CollectionName } from '@freguesia/domain/documents/collections';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncState } from '../../lib/account/syncHooks';
import { buildDocumentPath } from '../../lib/sync/syncState';
import { Icon } from '../ui/Icon';

interface SyncMarkProps {
  collection: CollectionName;
  documentId: string;
}

/** Marks a row whose document has a pending or failed write. */
export function SyncMark({ collection, documentId }: SyncMarkProps): ReactElement | null {
  const status = useSyncState((state) => state.documentStatuses.get(buildDocumentPath(collection, documentId)));
  if (!status) return null;

  const isFailed = status === 'failed';
  return (
    <View accessible role="img" aria-label={isFailed ? 'Não foi salvo' : 'Aguardando envio'}>
      <Icon name={isFailed ? 'alert-circle' : 'upload-cloud'} size={14} color={isFailed ? 'danger' : 'subtle'} />
    </View>
  );
}
