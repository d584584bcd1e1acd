import { useMemo } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { useToday } from '../useToday';
import { buildRepurchaseList, type RepurchaseList, type RepurchaseView } from './repurchaseList';

export function useRepurchaseList(view: RepurchaseView): RepurchaseList {
  const collections = useSyncState((state) => state.collections);
  const catalog = useCatalog();
  const today = useToday();
  return useMemo(() => buildRepurchaseList(collections, catalog, today, view), [collections, catalog, today, view]);
}
