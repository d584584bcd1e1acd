import { formatInteger } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { useCatalog } from '../../lib/account/dataHooks';
import { listFacets, selectSegmentEntries, type FacetField } from '../../lib/catalog/catalogList';
import type { CatalogList } from '../../lib/catalog/useCatalogList';
import { useSheets } from '../../lib/overlays/sheetContext';
import { Chip, ChipScroller } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

const FACET_FILTERS = [
  { field: 'brand', title: 'Marca' },
  { field: 'category', title: 'Categoria' },
] as const;

const UNFILTERED_OPTION = { value: '', label: 'Todas' };

export function CatalogFilterChips({ list: { options, changeOptions } }: { list: CatalogList }): ReactElement {
  const catalog = useCatalog();
  const { openSheet } = useSheets();

  function openFacetOptions(field: FacetField, title: string): void {
    const facetOptions = listFacets(selectSegmentEntries(catalog)[options.segment], field).map(
      ({ label, products }) => ({
        value: label,
        label: `${label} (${formatInteger(products.length)})`,
      }),
    );
    openSheet(
      <OptionSheet
        label={title}
        options={[UNFILTERED_OPTION, ...facetOptions]}
        value={options[field] ?? UNFILTERED_OPTION.value}
        onChange={(value) => changeOptions({ [field]: value === UNFILTERED_OPTION.value ? null : value })}
      />,
    );
  }

  return (
    <ChipScroller>
      {FACET_FILTERS.map(({ field, title }) => (
        <Chip
          key={field}
          role="button"
          icon="chevron-down"
          label={options[field] ?? title}
          isSelected={options[field] !== null}
          onPress={() => openFacetOptions(field, title)}
        />
      ))}
      <Chip
        role="checkbox"
        label="Na minha loja"
        isSelected={options.isStoreOnly}
        onPress={() => changeOptions({ isStoreOnly: !options.isStoreOnly })}
      />
    </ChipScroller>
  );
}
