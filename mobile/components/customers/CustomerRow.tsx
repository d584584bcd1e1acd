import type { Customer } from '@freguesia/domain/documents/customer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCustomerSales } from '../../lib/account/dataHooks';
import { useIsDueForRepurchase } from '../../lib/customers/customerHooks';
import { describeCustomerRow } from '../../lib/customers/customerLabels';
import type { CustomerListOptions } from '../../lib/customers/customerList';
import { routes } from '../../lib/routes';
import { selectCustomerBalance, type CustomerBalance } from '../../lib/selectors/totalSelectors';
import { useToday } from '../../lib/useToday';
import { SyncMark } from '../sync/SyncMark';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';

interface CustomerRowProps {
  customer: Customer;
  options: CustomerListOptions;
}

/** Returns undefined when she has no status, which leaves the row's chevron. */
function renderStatus(balance: CustomerBalance, isDueForRepurchase: boolean): ReactElement | undefined {
  if (balance.toReceiveCents > 0) {
    return (
      <>
        <MoneyText amountCents={balance.toReceiveCents} />
        {balance.overdueCents > 0 ? <Badge label="Em atraso" tone="danger" /> : <Badge label="Em aberto" />}
      </>
    );
  }
  return isDueForRepurchase ? <Badge label="Hora de repor" tone="warning" /> : undefined;
}

export function CustomerRow({ customer, options }: CustomerRowProps): ReactElement {
  const today = useToday();
  const { id, name } = customer;
  const sales = useCustomerSales(id);
  const isDueForRepurchase = useIsDueForRepurchase(id);

  return (
    <ListRow
      title={name}
      titleMark={<SyncMark collection="customers" documentId={id} />}
      subtitle={describeCustomerRow(customer, sales, options, today)}
      leading={<Avatar id={id} name={name} />}
      trailing={renderStatus(selectCustomerBalance(sales, today), isDueForRepurchase)}
      onPress={() => router.navigate(routes.customer(id))}
    />
  );
}
