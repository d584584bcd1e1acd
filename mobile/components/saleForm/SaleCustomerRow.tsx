import { formatMoney } from '@freguesia/domain/money';
import type { ReactElement } from 'react';
import { useCustomer, useCustomerSales } from '../../lib/account/dataHooks';
import type { SaleForm } from '../../lib/saleForm/useSaleForm';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { selectCustomerBalance } from '../../lib/selectors/totalSelectors';
import { useToday } from '../../lib/useToday';
import { Avatar } from '../ui/Avatar';
import { IconCircle } from '../ui/IconCircle';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { useIsCompactLayout } from '../ui/useIsCompactLayout';
import { SaleDateButton } from './SaleDateButton';

export function SaleCustomerRow({ form, onPress }: { form: SaleForm; onPress(): void }): ReactElement {
  const { customer, date } = form.draft;
  const rowProps = {
    onPress,
    action: <SaleDateButton date={date} onChange={(newDate) => form.changeDraft({ date: newDate })} />,
  };

  if (!customer)
    return (
      <ListRow
        {...rowProps}
        title="Escolher cliente"
        titleColor="accent"
        leading={<IconCircle icon="user" tone="accent" />}
      />
    );
  if ('id' in customer) return <SavedCustomerRow {...rowProps} customerId={customer.id} />;
  return (
    <ListRow
      {...rowProps}
      title={customer.name}
      subtitle="Cliente nova"
      leading={<Avatar id={customer.phone ?? customer.name} name={customer.name} />}
    />
  );
}

function SavedCustomerRow({
  customerId,
  ...rowProps
}: Pick<ListRowProps, 'onPress' | 'action'> & { customerId: string }): ReactElement {
  const name = getCustomerName(useCustomer(customerId));
  const { toReceiveCents, overdueCents } = selectCustomerBalance(useCustomerSales(customerId), useToday());
  const isCompact = useIsCompactLayout();
  const balanceText = toReceiveCents > 0 ? `${formatMoney(toReceiveCents)} em aberto` : 'Nada em aberto';
  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={overdueCents > 0 ? `${formatMoney(overdueCents)} em atraso` : balanceText}
      subtitleColor={overdueCents > 0 ? 'danger' : 'muted'}
      leading={!isCompact && <Avatar id={customerId} name={name} />}
    />
  );
}
