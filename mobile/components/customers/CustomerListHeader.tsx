import { formatCount, formatInteger } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { INACTIVE_DAY_COUNT, type CustomerCounts, type CustomerFilter } from '../../lib/customers/customerFilters';
import type { CustomerListOptions, CustomerSort } from '../../lib/customers/customerList';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { SyncBanner } from '../sync/SyncBanner';
import { Button } from '../ui/Button';
import { ChipGroup, ChipScroller, type Option } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { ScreenTitle } from '../ui/ScreenTitle';
import { SearchField } from '../ui/SearchField';

const FILTER_OPTIONS: Option<CustomerFilter>[] = [
  { value: 'all', label: 'Todas' },
  { value: 'owing', label: 'Devendo' },
  { value: 'repurchase', label: 'Repor' },
  { value: 'birthday', label: 'Aniversariantes' },
  { value: 'inactive', label: `Sem comprar há ${INACTIVE_DAY_COUNT} dias` },
];

const SORT_OPTIONS: Option<CustomerSort>[] = [
  { value: 'name', label: 'Nome' },
  { value: 'latestPurchase', label: 'Compra mais recente' },
  { value: 'totalBought', label: 'Quem mais comprou' },
];

interface CustomerListHeaderProps {
  counts: CustomerCounts;
  options: CustomerListOptions;
  onChange(changes: Partial<CustomerListOptions>): void;
}

export function CustomerListHeader({ counts, options, onChange }: CustomerListHeaderProps): ReactElement {
  const { openSheet } = useSheets();
  const hasCustomers = counts.all > 0;
  const filterOptions = FILTER_OPTIONS.map(({ value, label }) => {
    const matchCount = value === 'all' || value === 'inactive' ? 0 : counts[value];
    return { value, label: matchCount > 0 ? `${label} ${formatInteger(matchCount)}` : label };
  });

  function openSortOptions(): void {
    openSheet(
      <OptionSheet
        label="Ordenar por"
        options={SORT_OPTIONS}
        value={options.sort}
        onChange={(sort) => onChange({ sort })}
      />,
    );
  }

  return (
    <>
      <ScreenTitle
        title="Clientes"
        subtitle={hasCustomers ? formatCount(counts.all, 'cliente', 'clientes') : undefined}
        action={
          <>
            {hasCustomers && (
              <IconButton
                icon="sliders"
                label="Ordenar"
                tone={options.sort === 'name' ? 'neutral' : 'dark'}
                onPress={openSortOptions}
              />
            )}
            <Button
              size="small"
              icon="plus"
              label="Nova"
              accessibilityLabel="Nova cliente"
              onPress={() => router.navigate(routes.newCustomer)}
            />
          </>
        }
      />
      <SyncBanner />
      {hasCustomers && (
        <>
          <SearchField
            placeholder="Nome, telefone ou anotação"
            value={options.query}
            onChangeText={(query) => onChange({ query })}
          />
          <ChipScroller>
            <ChipGroup
              label="Filtrar clientes"
              options={filterOptions}
              value={options.filter}
              onChange={(filter) => onChange({ filter })}
            />
          </ChipScroller>
        </>
      )}
    </>
  );
}
