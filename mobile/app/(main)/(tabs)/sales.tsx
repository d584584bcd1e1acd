import { calendarDateSchema } from '@freguesia/domain/documents/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { SaleRow } from '../../../components/ledger/SaleRow';
import { SalesEmptyState } from '../../../components/ledger/SalesEmptyState';
import { SalesFilterBar } from '../../../components/ledger/SalesFilterBar';
import { SalesSummary } from '../../../components/ledger/SalesSummary';
import { AppText } from '../../../components/ui/AppText';
import { GroupedList } from '../../../components/ui/GroupedList';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { useHasSales, useSalesByDay } from '../../../lib/ledger/ledgerHooks';
import { formatDayHeading } from '../../../lib/ledger/periodLabels';
import { coversEveryMonth, type SaleStatusFilter } from '../../../lib/ledger/salesList';
import { useToday } from '../../../lib/useToday';

export default function SalesScreen(): ReactElement {
  const today = useToday();
  const [status, setStatus] = useState<SaleStatusFilter>('all');
  const monthDate = calendarDateSchema.safeParse(useLocalSearchParams().monthDate).data ?? today;
  const [query, setQuery] = useState<string | null>(null);
  const filter = { status, monthDate, query: query ?? '' };
  const hasSales = useHasSales();
  const days = useSalesByDay(filter);
  const groups = useMemo(
    () => days.map(({ date, sales }) => ({ title: formatDayHeading(date, today), items: sales })),
    [days, today],
  );

  return (
    <ScreenLayout isTab>
      <GroupedList
        groups={groups}
        getKey={(sale) => sale.id}
        renderRow={(sale) => <SaleRow sale={sale} />}
        emptyState={<SalesEmptyState filter={filter} hasSales={hasSales} onClearStatus={() => setStatus('all')} />}
        header={
          <>
            {query === null && (
              <SalesSummary
                monthDate={filter.monthDate}
                onChangeMonth={(date) => router.setParams({ monthDate: date })}
              />
            )}
            {(hasSales || query !== null) && (
              <SalesFilterBar status={status} onChangeStatus={setStatus} query={query} onChangeQuery={setQuery} />
            )}
            {coversEveryMonth(filter) && days.length > 0 && (
              <AppText variant="caption" color="muted">
                Mostrando todos os meses
              </AppText>
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
