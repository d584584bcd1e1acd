import type { ReactElement } from 'react';
import { AlertPermissionPrompt } from '../../../components/alerts/AlertPermissionPrompt';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { BirthdayRow } from '../../../components/today/BirthdayRow';
import { DueRepurchaseRow } from '../../../components/today/DueRepurchaseRow';
import { NewOrdersRow } from '../../../components/today/NewOrdersRow';
import { NothingPendingState } from '../../../components/today/NothingPendingState';
import { ReceivableRow } from '../../../components/today/ReceivableRow';
import { RepurchaseListLink } from '../../../components/today/RepurchaseListLink';
import { SetupChecklist } from '../../../components/today/SetupChecklist';
import { TodayHeader } from '../../../components/today/TodayHeader';
import { TodaySection } from '../../../components/today/TodaySection';
import { TotalsCard } from '../../../components/today/TotalsCard';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { routes } from '../../../lib/routes';
import { hasPendingItems } from '../../../lib/today/todayData';
import { useTodayData } from '../../../lib/today/useTodayData';

export default function TodayScreen(): ReactElement {
  const data = useTodayData();
  return (
    <ScreenLayout isTab>
      <ScrollContent>
        <TodayHeader newOrderCount={data.newOrders.length} />
        <SyncBanner />
        <TotalsCard totals={data.totals} />
        <NewOrdersRow orders={data.newOrders} />
        <AlertPermissionPrompt />
        <TodaySection
          title={data.birthdays.length > 1 ? 'Aniversários hoje' : 'Aniversário hoje'}
          items={data.birthdays}
          renderRow={(entry) => <BirthdayRow key={entry.customer.id} entry={entry} />}
        />
        <TodaySection
          title="Para cobrar"
          items={data.dueReceivables}
          listRoute={routes.debtors}
          renderRow={(receivable) => (
            <ReceivableRow
              key={`${receivable.sale.id}:${receivable.instalment.instalmentNumber}`}
              receivable={receivable}
            />
          )}
        />
        <TodaySection
          title="Hora de repor"
          items={data.repurchaseCards}
          listRoute={routes.repurchase}
          renderRow={(card) => <DueRepurchaseRow key={card.customer.id} card={card} />}
        />
        {!hasPendingItems(data) && <NothingPendingState />}
        {data.hasReminders && data.repurchaseCards.length === 0 && <RepurchaseListLink />}
        <SetupChecklist />
      </ScrollContent>
    </ScreenLayout>
  );
}
