import { splitCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayAndMonth } from '@freguesia/domain/dateFormat';
import { DOWN_PAYMENT_INSTALMENT_NUMBER, type Sale } from '@freguesia/domain/documents/sale';
import { getInstalmentStatus, listInstalmentBalances } from '@freguesia/domain/sales/saleBalance';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { HistoryEntry, PaymentEntry } from '../../lib/customers/customerHistory';
import { PAYMENT_METHOD_PHRASES } from '../../lib/ledger/instalmentLabels';
import { describeSaleLines, describeSaleMethod, formatSaleTitle } from '../../lib/ledger/saleLabels';
import { routes } from '../../lib/routes';
import { useToday } from '../../lib/useToday';
import { SaleLinePhoto } from '../ledger/SaleLinePhoto';
import { SaleStatusBadge } from '../ledger/SaleStatusBadge';
import { SyncMark } from '../sync/SyncMark';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  return entry.kind === 'sale' ? <PurchaseRow sale={entry.sale} /> : <PaymentRow entry={entry} />;
}

/** Omits the year, which the month's heading has. */
function formatEntryDate(date: CalendarDate): string {
  const { day, month } = splitCalendarDate(date);
  return formatDayAndMonth(day, month);
}

function PurchaseRow({ sale }: { sale: Sale }): ReactElement {
  const dateText = formatEntryDate(sale.date);

  return (
    <ListRow
      title={describeSaleLines(sale)}
      titleMark={<SyncMark collection="sales" documentId={sale.id} />}
      subtitle={sale.kind === 'sale' ? `${dateText} · ${describeSaleMethod(sale)}` : dateText}
      leading={<SaleLinePhoto line={sale.lines[0]} />}
      trailing={
        <>
          <MoneyText amountCents={sale.totalCents} />
          <InstalmentProgressBadge sale={sale} />
        </>
      }
      onPress={() => router.navigate(routes.sale(sale.id))}
    />
  );
}

/** "1 de 3 pagas" while a plan is being paid on time, and the sale's status otherwise. */
function InstalmentProgressBadge({ sale }: { sale: Sale }): ReactElement {
  const today = useToday();
  const instalments = listInstalmentBalances(sale);
  const isOverdue = instalments.some((instalment) => getInstalmentStatus(instalment, today) === 'overdue');
  const plan = instalments.filter(({ instalmentNumber }) => instalmentNumber !== DOWN_PAYMENT_INSTALMENT_NUMBER);
  const paidCount = plan.filter((instalment) => instalment.balanceCents === 0).length;

  if (isOverdue || paidCount === 0 || paidCount === plan.length) return <SaleStatusBadge sale={sale} />;
  return <Badge label={`${paidCount} de ${plan.length} pagas`} />;
}

function PaymentRow({ entry: { sale, date, amountCents, method } }: { entry: PaymentEntry }): ReactElement {
  const dateText = formatEntryDate(date);

  return (
    <ListRow
      title={`Pagou ${PAYMENT_METHOD_PHRASES[method]}`}
      subtitle={date === sale.date ? dateText : `${dateText} · ${formatSaleTitle(sale, date).toLowerCase()}`}
      leading={<IconCircle icon="arrow-down-left" tone="accent" size={44} isSquare />}
      trailing={<MoneyText amountCents={amountCents} prefix="+ " color="accent" />}
      onPress={() => router.navigate(routes.sale(sale.id))}
    />
  );
}
