import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { selectProductUsages, type ProductUsage } from './repurchaseSelectors';

/** Returns null when the customer has no sale of the product. */
export function useProductUsage(customerId: string, productRef: string): ProductUsage | null {
  const catalog = useCatalog();
  const usages = useSyncState(({ collections }) => selectProductUsages(collections, catalog, customerId));
  return usages.find((usage) => usage.productRef === productRef) ?? null;
}
