import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SaleStatusFilter } from '../../lib/ledger/salesList';
import { spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Chip, ChipGroup, ChipScroller, type Option } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';

const STATUS_OPTIONS: readonly Option<SaleStatusFilter>[] = [
  { value: 'all', label: 'Todas' },
  { value: 'open', label: 'Em aberto' },
  { value: 'paid', label: 'Pagas' },
];

interface SalesFilterBarProps {
  status: SaleStatusFilter;
  onChangeStatus(status: SaleStatusFilter): void;
  /** Null while the search field is closed. */
  query: string | null;
  onChangeQuery(query: string | null): void;
}

export function SalesFilterBar({ status, onChangeStatus, query, onChangeQuery }: SalesFilterBarProps): ReactElement {
  return (
    <>
      {query !== null && (
        <View style={styles.search}>
          <View style={styles.searchField}>
            <SearchField autoFocus placeholder="Nome da cliente" value={query} onChangeText={onChangeQuery} />
          </View>
          <Button variant="link" size="small" label="Cancelar" onPress={() => onChangeQuery(null)} />
        </View>
      )}
      <ChipScroller>
        <ChipGroup label="Situação da venda" options={STATUS_OPTIONS} value={status} onChange={onChangeStatus} />
        {query === null && (
          <Chip role="button" icon="search" label="Buscar" isSelected={false} onPress={() => onChangeQuery('')} />
        )}
      </ChipScroller>
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
});
