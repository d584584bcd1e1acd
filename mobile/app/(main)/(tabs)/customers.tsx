import { useMemo, useState, type ReactElement } from 'react';
import { CustomerListEmptyState } from '../../../components/customers/CustomerListEmptyState';
import { CustomerListHeader } from '../../../components/customers/CustomerListHeader';
import { CustomerRow } from '../../../components/customers/CustomerRow';
import { GroupedList } from '../../../components/ui/GroupedList';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { useEntriesByFilter } from '../../../lib/customers/customerHooks';
import { listCustomerGroups, type CustomerListOptions } from '../../../lib/customers/customerList';

export default function CustomersScreen(): ReactElement {
  const [options, setOptions] = useState<CustomerListOptions>({ filter: 'all', sort: 'name', query: '' });
  const entriesByFilter = useEntriesByFilter();
  const groups = useMemo(() => listCustomerGroups(entriesByFilter, options), [entriesByFilter, options]);

  function changeOptions(changes: Partial<CustomerListOptions>): void {
    setOptions((current) => ({ ...current, ...changes }));
  }

  return (
    <ScreenLayout isTab>
      <GroupedList
        groups={groups}
        getKey={(entry) => entry.customer.id}
        renderRow={(entry) => <CustomerRow entry={entry} options={options} />}
        header={<CustomerListHeader entriesByFilter={entriesByFilter} options={options} onChange={changeOptions} />}
        emptyState={
          <CustomerListEmptyState
            hasCustomers={entriesByFilter.all.length > 0}
            options={options}
            onClearFilter={() => changeOptions({ filter: 'all' })}
          />
        }
      />
    </ScreenLayout>
  );
}
