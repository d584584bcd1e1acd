import type { ReactElement } from 'react';
import { useSyncState } from '../../lib/account/syncHooks';
import { buildDocumentPath } from '../../lib/sync/syncState';
import { SyncMark } from '../sync/SyncMark';

/** One mark for a product's two documents: the own product's when it has an unsent write, or else the store item's. */
export function ProductSyncMark({ productRef }: { productRef: string }): ReactElement {
  const isProductUnsent = useSyncState((state) =>
    state.documentStatuses.has(buildDocumentPath('ownProducts', productRef)),
  );
  return <SyncMark collection={isProductUnsent ? 'ownProducts' : 'storeItems'} documentId={productRef} />;
}
