import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { DebtorRow } from '../../components/ledger/DebtorRow';
import { ReceivablesForecast } from '../../components/ledger/ReceivablesForecast';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { GroupedList } from '../../components/ui/GroupedList';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../components/ui/ScreenTitle';
import { describeDebtors } from '../../lib/ledger/debtors';
import { useDebtors } from '../../lib/ledger/ledgerHooks';
import { routes } from '../../lib/routes';

export default function DebtorsScreen(): ReactElement {
  const debtors = useDebtors();
  const groups = useMemo(
    () => [
      { title: 'Em atraso', items: debtors.overdue },
      { title: 'Em dia', items: debtors.onTime },
    ],
    [debtors],
  );
  const hasDebtors = groups.some(({ items }) => items.length > 0);

  return (
    <ScreenLayout header={<NavigationBar />}>
      <GroupedList
        groups={groups}
        getKey={(debtor) => debtor.customerId}
        renderRow={(debtor) => <DebtorRow {...debtor} />}
        header={
          <>
            <ScreenTitle title="Quem me deve" subtitle={hasDebtors ? describeDebtors(debtors) : undefined} />
            <SyncBanner />
            {hasDebtors && <ReceivablesForecast />}
          </>
        }
        emptyState={
          <EmptyState
            icon="check"
            title="Ninguém está devendo"
            message="Quando uma venda ficar em aberto, a cliente aparece aqui."
          >
            <Button icon="plus" label="Anotar uma venda" onPress={() => router.navigate(routes.newSale())} />
          </EmptyState>
        }
      />
    </ScreenLayout>
  );
}
