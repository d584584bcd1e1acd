import { getMonthPeriod, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatMoney } from '@freguesia/domain/money';
import { formatCount } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCollection } from '../../lib/account/syncHooks';
import { describeDebtors } from '../../lib/ledger/debtors';
import { useDebtors, useHasSales, useMonthTotals } from '../../lib/ledger/ledgerHooks';
import { formatMonthLabel, formatMonthTitle } from '../../lib/ledger/periodLabels';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { listActiveMonths } from '../../lib/selectors/monthSelectors';
import { useToday } from '../../lib/useToday';
import { SyncBanner } from '../sync/SyncBanner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { ScreenTitle } from '../ui/ScreenTitle';
import { StatsCard } from '../ui/StatsCard';

interface SalesSummaryProps {
  monthDate: CalendarDate;
  onChangeMonth(monthDate: CalendarDate): void;
}

/** The Sales tab's title, month picker, totals and link to the debtors. */
export function SalesSummary({ monthDate, onChangeMonth }: SalesSummaryProps): ReactElement {
  const { saleCount, receivedCents, toReceiveCents, profitCents } = useMonthTotals(monthDate);
  const sales = useCollection('sales');
  const hasSales = useHasSales();
  const debtors = useDebtors();
  const { openSheet } = useSheets();
  const today = useToday();
  const monthLabel = formatMonthLabel(monthDate, today);

  function openMonthPicker(): void {
    const options = listActiveMonths(sales, today).map((date) => ({
      value: date,
      label: formatMonthTitle(date),
    }));
    openSheet(
      <OptionSheet
        label="Escolha o mês"
        options={options}
        value={getMonthPeriod(monthDate).startDate}
        onChange={onChangeMonth}
      />,
    );
  }

  return (
    <>
      <ScreenTitle
        title="Vendas"
        subtitle={`${saleCount > 0 ? formatCount(saleCount, 'venda', 'vendas') : 'Nenhuma venda'} no mês`}
        action={
          <Button
            size="small"
            variant="secondary"
            icon="calendar"
            label={monthLabel}
            accessibilityLabel={`Mês: ${monthLabel}`}
            onPress={openMonthPicker}
          />
        }
      />
      <SyncBanner />
      <StatsCard
        stats={[
          { label: 'Recebido', value: formatMoney(receivedCents), color: 'accent' },
          { label: 'A receber', value: formatMoney(toReceiveCents) },
          { label: 'Lucro', value: formatMoney(profitCents), color: profitCents < 0 ? 'danger' : 'text' },
        ]}
      />
      {hasSales && (
        <RowGroup>
          <ListRow
            title="Quem me deve"
            subtitle={describeDebtors(debtors)}
            leading={<IconCircle icon="clock" />}
            onPress={() => router.navigate(routes.debtors)}
          />
        </RowGroup>
      )}
    </>
  );
}
