import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayLabel } from '@freguesia/domain/dateFormat';
import type { Customer } from '@freguesia/domain/documents/customer';
import { formatMoney } from '@freguesia/domain/money';
import { formatInteger } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { isWithinLeadTime, type CustomerProfile } from '../../lib/customers/customerProfile';
import { useSheets } from '../../lib/overlays/sheetContext';
import { useToday } from '../../lib/useToday';
import { SyncBanner } from '../sync/SyncBanner';
import { Notice } from '../ui/Notice';
import { StatsCard, type Stat } from '../ui/StatsCard';
import { BalanceCard } from './BalanceCard';
import { ContactButtons } from './ContactButtons';
import { CustomerNotes } from './CustomerNotes';
import { MergeSheet } from './MergeSheet';
import { ProfileIdentity } from './ProfileIdentity';

function buildRepurchaseStat(dueDate: CalendarDate | null, today: CalendarDate): Stat {
  if (dueDate === null) return { label: 'Próx. reposição', value: '—', color: 'subtle' };
  return {
    label: dueDate < today ? 'Repor desde' : 'Próx. reposição',
    value: formatDayLabel(dueDate, today),
    color: isWithinLeadTime(dueDate, today) ? 'warning' : 'text',
  };
}

function describeDuplicate(customer: Customer, duplicate: Customer): string {
  const hasSamePhone = customer.phone !== null && customer.phone === duplicate.phone;
  return hasSamePhone ? `${duplicate.name} tem o mesmo telefone.` : 'Há outro cadastro com esse nome.';
}

/** Everything above the profile's history. */
export function ProfileSummary({ profile }: { profile: CustomerProfile }): ReactElement {
  const { openSheet } = useSheets();
  const today = useToday();
  const { customer, totals, balance, nextRepurchaseDate, likelyDuplicate } = profile;

  return (
    <>
      <ProfileIdentity customer={customer} />
      <SyncBanner />
      <ContactButtons customer={customer} />
      {likelyDuplicate && (
        <Notice
          tone="warning"
          icon="users"
          message={describeDuplicate(customer, likelyDuplicate)}
          action={{
            label: 'Juntar',
            onPress: () => openSheet(<MergeSheet customerIds={[customer.id, likelyDuplicate.id]} />),
          }}
        />
      )}
      {totals.saleCount > 0 && (
        <StatsCard
          stats={[
            { label: 'Já comprou', value: formatMoney(totals.soldCents) },
            { label: 'Compras', value: formatInteger(totals.saleCount) },
            buildRepurchaseStat(nextRepurchaseDate, today),
          ]}
        />
      )}
      <BalanceCard customerId={customer.id} balance={balance} />
      {customer.notes !== null && <CustomerNotes notes={customer.notes} />}
    </>
  );
}
