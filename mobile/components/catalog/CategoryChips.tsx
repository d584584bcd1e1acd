import { useMemo, type ReactElement } from 'react';
import { useCatalog } from '../../lib/account/dataHooks';
import { listFacets } from '../../lib/catalog/catalogList';
import { selectSearchIndex } from '../../lib/catalog/productSearch';
import type { Catalog } from '../../lib/selectors/catalogSelectors';
import { ChipGroup, ChipScroller } from '../ui/Chip';

const DEFAULT_CATEGORIES = ['Perfumaria', 'Corpo', 'Cabelo', 'Rosto', 'Maquiagem', 'Casa'];
const MAX_CHIP_COUNT = 12;

/** Returns the catalog's largest categories, completed with the default ones. */
function listSuggestedCategories(catalog: Catalog): string[] {
  const usedCategories = listFacets(selectSearchIndex(catalog), 'category')
    .sort((left, right) => right.products.length - left.products.length)
    .map((facet) => facet.label);
  return Array.from(new Set([...usedCategories, ...DEFAULT_CATEGORIES])).slice(0, MAX_CHIP_COUNT);
}

export function CategoryChips({ value, onChange }: { value: string; onChange(category: string): void }): ReactElement {
  const catalog = useCatalog();
  const options = useMemo(() => listSuggestedCategories(catalog).map((label) => ({ value: label, label })), [catalog]);
  return (
    <ChipScroller>
      <ChipGroup label="Sugestões" options={options} value={value} onChange={onChange} />
    </ChipScroller>
  );
}
