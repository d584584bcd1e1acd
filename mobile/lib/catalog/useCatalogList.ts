import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { routes } from '../routes';
import { selectLinkedNetworks } from '../selectors/catalogSelectors';
import { listVisibleProducts, NO_FILTERS, type CatalogListOptions } from './catalogList';

export interface CatalogList {
  options: CatalogListOptions;
  /** The options that produced `products`. They lag behind `options`, so that typing never waits for the grid. */
  appliedOptions: CatalogListOptions;
  products: readonly CatalogProduct[];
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
  const appliedOptions = useDeferredValue(options);
  const products = useMemo(() => listVisibleProducts(catalog, appliedOptions), [catalog, appliedOptions]);

  return {
    options,
    appliedOptions,
    products,
    hasLinkedNetwork,
    changeOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
    openProductForm() {
      setOptions({ ...NO_FILTERS, segment: 'own', query: '' });
      router.navigate(routes.newProduct);
    },
  };
}
