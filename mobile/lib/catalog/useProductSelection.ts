import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatCount } from '@freguesia/domain/text';
import { useMemo, useState } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { useServices } from '../servicesContext';
import { buildVisibilityMutations } from './storeMutations';

export interface ProductSelection {
  /** Null outside the selection mode. */
  selectedRefs: ReadonlySet<string> | null;
  selectedProducts: readonly CatalogProduct[];
  /** Enters the selection mode with exactly `products` selected. */
  selectProducts(products: readonly CatalogProduct[]): void;
  toggleProduct(productRef: string): void;
  endSelection(): void;
  /** Puts the selected products in the store or takes them out, and ends the selection. */
  saveVisibility(inStore: boolean): Promise<void>;
}

export function useProductSelection(): ProductSelection {
  const catalog = useCatalog();
  const { createId } = useServices();
  const saveMutation = useSaveMutation();
  const [selectedRefs, setSelectedRefs] = useState<ReadonlySet<string> | null>(null);
  const selectedProducts = useMemo(
    () =>
      Array.from(selectedRefs ?? [], (productRef) => catalog.get(productRef)).filter(
        (product) => product !== undefined,
      ),
    [catalog, selectedRefs],
  );

  function toggleProduct(productRef: string): void {
    setSelectedRefs((currentRefs) => {
      const nextRefs = new Set(currentRefs);
      if (!nextRefs.delete(productRef)) nextRefs.add(productRef);
      return nextRefs;
    });
  }

  async function saveVisibility(inStore: boolean): Promise<void> {
    // Leaving out the products that would not change keeps "Desfazer" exact.
    const products = selectedProducts.filter((product) => product.inStore !== inStore);
    const isSaved = await saveMutation(buildVisibilityMutations(products, inStore, createId), {
      successMessage: inStore
        ? formatCount(products.length, 'produto entrou na loja', 'produtos entraram na loja')
        : formatCount(products.length, 'produto saiu da loja', 'produtos saíram da loja'),
      undo: buildVisibilityMutations(products, !inStore, createId),
    });
    if (isSaved) setSelectedRefs(null);
  }

  return {
    selectedRefs,
    selectedProducts,
    selectProducts: (products) => setSelectedRefs(new Set(products.map((product) => product.productRef))),
    toggleProduct,
    endSelection: () => setSelectedRefs(null),
    saveVisibility,
  };
}
