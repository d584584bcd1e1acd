import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { useToday } from '../useToday';
import { selectProductBuyers, type ProductBuyer } from './productBuyers';

export function useProductBuyers(productRef: string): readonly ProductBuyer[] {
  const collections = useSyncState((state) => state.collections);
  return selectProductBuyers(collections, useCatalog(), productRef, useToday());
}
