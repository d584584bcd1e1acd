import { useState, type ReactElement } from 'react';
import { CustomerListEmptyState } from '../../../components/customers/CustomerListEmptyState';
import { CustomerListHeader } from '../../../components/customers/CustomerListHeader';
import { CustomerRow } from '../../../components/customers/CustomerRow';
import { GroupedList } from '../../../components/ui/GroupedList';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { useCustomerCounts, useCustomerGroups } from '../../../lib/customers/customerHooks';
import type { CustomerListOptions } from '../../../lib/customers/customerList';

export default function CustomersScreen(): ReactElement {
  const [options, setOptions] = useState<CustomerListOptions>({ filter: 'all', sort: 'name', query: '' });
  const counts = useCustomerCounts();
  const groups = useCustomerGroups(options);

  function changeOptions(changes: Partial<CustomerListOptions>): void {
    setOptions((current) => ({ ...current, ...changes }));
  }

  return (
    <ScreenLayout isTab>
      <GroupedList
        groups={groups}
        getKey={(entry) => entry.customer.id}
        renderRow={(entry) => <CustomerRow customer={entry.customer} options={options} />}
        header={<CustomerListHeader counts={counts} options={options} onChange={changeOptions} />}
        emptyState={
          <CustomerListEmptyState
            hasCustomers={counts.all > 0}
            options={options}
            onClearFilter={() => changeOptions({ filter: 'all' })}
          />
        }
      />
    </ScreenLayout>
  );
}
