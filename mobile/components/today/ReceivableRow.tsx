import { formatMoney } from '@freguesia/domain/money';
import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { getInstalmentStatus } from '@freguesia/domain/sales/saleBalance';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCustomer } from '../../lib/account/dataHooks';
import { describeDueDate } from '../../lib/ledger/saleLabels';
import { routes } from '../../lib/routes';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { useToday } from '../../lib/useToday';
import { useOpenCharge } from '../ledger/useOpenCharge';
import { SyncMark } from '../sync/SyncMark';
import { Avatar } from '../ui/Avatar';
import { TodayRow } from './TodayRow';

export function ReceivableRow({ receivable: { sale, instalment } }: { receivable: Receivable }): ReactElement {
  const today = useToday();
  const customer = useCustomer(sale.customerId);
  const openCharge = useOpenCharge();
  return (
    <TodayRow
      leading={<Avatar id={customer?.id ?? sale.customerId} name={customer?.name ?? ''} />}
      title={getCustomerName(customer)}
      titleMark={<SyncMark collection="sales" documentId={sale.id} />}
      subtitle={`${formatMoney(instalment.balanceCents)} · ${describeDueDate(instalment.dueDate, today)}`}
      subtitleColor={getInstalmentStatus(instalment, today) === 'overdue' ? 'danger' : 'muted'}
      onPress={() => router.navigate(routes.sale(sale.id))}
      actionLabel="Cobrar"
      onAction={() => openCharge({ saleId: sale.id, instalmentNumber: instalment.instalmentNumber })}
    />
  );
}
