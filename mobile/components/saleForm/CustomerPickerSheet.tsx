import type { Customer } from '@freguesia/domain/documents/customer';
import { formatPhone } from '@freguesia/domain/phone';
import { useMemo, useState, type ReactElement } from 'react';
import { useSyncState } from '../../lib/account/syncHooks';
import { searchCustomers } from '../../lib/customers/customerSearch';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { listRecentCustomers } from '../../lib/saleForm/pickerSuggestions';
import { Avatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { EmptyState, NoResultsState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { SearchField } from '../ui/SearchField';

interface CustomerPickerSheetProps {
  title: string;
  excludedCustomerId?: string;
  onSelect(customerId: string): unknown;
  /** Adds a row for a new customer, and receives the search text. */
  onCreate?(query: string): void;
}

export function CustomerPickerSheet({
  title,
  excludedCustomerId,
  onSelect,
  onCreate,
}: CustomerPickerSheetProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const collections = useSyncState((state) => state.collections);
  const [queryText, setQueryText] = useState('');
  const query = queryText.trim();

  const groups = useMemo(() => {
    const isListed = (customer: Customer): boolean => customer.id !== excludedCustomerId;
    const recentCustomers = query ? [] : listRecentCustomers(collections).filter(isListed);
    const otherCustomers = searchCustomers(collections, query).filter(
      (customer) => isListed(customer) && !recentCustomers.includes(customer),
    );
    return [
      { title: 'Recentes', items: recentCustomers },
      { title: recentCustomers.length > 0 ? 'Outras clientes' : '', items: otherCustomers },
    ];
  }, [collections, query, excludedCustomerId]);

  function selectCustomer(customerId: string): void {
    closeSheet();
    onSelect(customerId);
  }

  function createCustomer(): void {
    closeSheet();
    onCreate?.(query);
  }

  return (
    <ListSheet
      title={title}
      searchField={<SearchField placeholder="Nome ou telefone" value={queryText} onChangeText={setQueryText} />}
      header={
        onCreate && (
          <RowGroup>
            <ListRow
              title={query ? `Cadastrar “${query}”` : 'Nova cliente'}
              titleColor="accent"
              leading={<IconCircle icon="user-plus" tone="accent" />}
              onPress={createCustomer}
            />
          </RowGroup>
        )
      }
      groups={groups}
      getKey={(customer) => customer.id}
      renderRow={({ id, name, phone }) => (
        <ListRow
          title={name}
          subtitle={phone ? formatPhone(phone) : 'Sem telefone'}
          leading={<Avatar id={id} name={name} />}
          trailing={null}
          onPress={() => selectCustomer(id)}
        />
      )}
      emptyState={
        query ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon="users"
            title="Ninguém por aqui ainda"
            message="As clientes que você cadastrar aparecem nesta lista."
          />
        )
      }
    />
  );
}
