import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { routes } from '../routes';
import { selectLinkedNetworks } from '../selectors/catalogSelectors';
import { listVisibleProducts, NO_FILTERS, type CatalogListOptions } from './catalogList';

export interface CatalogList {
  options: CatalogListOptions;
  products: readonly CatalogProduct[];
  otherSegment: CatalogListOptions['segment'];
  /** Zero without a search. */
  otherSegmentMatchCount: number;
  hasLinkedNetwork: boolean;
  changeOptions(changes: Partial<CatalogListOptions>): void;
  /** Also shows all her own products, so that the new one is in the grid when she returns. */
  openProductForm(): void;
}

export function useCatalogList(): CatalogList {
  const catalog = useCatalog();
  const hasLinkedNetwork = useSyncState(({ collections }) => selectLinkedNetworks(collections).length > 0);
  const hasOnlyOwnProducts = !hasLinkedNetwork && catalog.size > 0;
  const [options, setOptions] = useState<CatalogListOptions>({
    ...NO_FILTERS,
    segment: hasOnlyOwnProducts ? 'own' : 'network',
    query: '',
  });
  const products = useMemo(() => listVisibleProducts(catalog, options), [catalog, options]);
  const otherSegment = options.segment === 'own' ? 'network' : 'own';
  const otherSegmentMatchCount = useMemo(
    () => (options.query.trim() ? listVisibleProducts(catalog, { ...options, segment: otherSegment }).length : 0),
    [catalog, options, otherSegment],
  );

  return {
    options,
    otherSegment,
    otherSegmentMatchCount,
    products,
    hasLinkedNetwork,
    changeOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
    openProductForm() {
      setOptions({ ...NO_FILTERS, segment: 'own', query: '' });
      router.navigate(routes.newProduct);
    },
  };
}
