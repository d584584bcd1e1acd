import type { Sale } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculateBalanceCents } from '@freguesia/domain/sales/saleBalance';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCustomer } from '../../lib/account/dataHooks';
import { describeSaleLines, describeSaleMethod } from '../../lib/ledger/saleLabels';
import { routes } from '../../lib/routes';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { SyncMark } from '../sync/SyncMark';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';
import { SaleLinePhoto } from './SaleLinePhoto';
import { SaleStatusBadge } from './SaleStatusBadge';

function describeSale(sale: Sale): string {
  const linesText = sale.lines.length > 1 ? `${sale.lines.length} produtos` : describeSaleLines(sale);
  const balanceCents = calculateBalanceCents(sale);
  if (balanceCents > 0 && sale.payments.length > 0) return `${linesText} · falta\u00a0${formatMoney(balanceCents)}`;
  return sale.kind === 'sale' ? `${linesText} · ${describeSaleMethod(sale)}` : linesText;
}

export function SaleRow({ sale }: { sale: Sale }): ReactElement {
  const customer = useCustomer(sale.customerId);
  return (
    <ListRow
      title={getCustomerName(customer)}
      titleMark={<SyncMark collection="sales" documentId={sale.id} />}
      subtitle={describeSale(sale)}
      leading={<SaleLinePhoto line={sale.lines[0]} />}
      trailing={
        <>
          <MoneyText amountCents={sale.totalCents} />
          <SaleStatusBadge sale={sale} />
        </>
      }
      onPress={() => router.navigate(routes.sale(sale.id))}
    />
  );
}
