import { formatCount, formatInteger } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCollection } from '../../lib/account/syncHooks';
import { routes } from '../../lib/routes';
import { findLiveDocument } from '../../lib/selectors/liveDocuments';
import { SyncBanner } from '../sync/SyncBanner';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ScreenLayout } from '../ui/ScreenLayout';
import { StatsCard } from '../ui/StatsCard';

interface ImportSummaryScreenProps {
  customerIds: readonly string[];
  /** Contacts that were merged into another of the same person. */
  duplicateCount: number;
}

/** Its figures are live, so a customer leaves the list once she has a phone. */
export function ImportSummaryScreen({ customerIds, duplicateCount }: ImportSummaryScreenProps): ReactElement {
  const storedCustomers = useCollection('customers');
  const liveCustomers = customerIds.flatMap((id) => findLiveDocument(storedCustomers, id) ?? []);
  const customersWithoutPhone = liveCustomers.filter((customer) => customer.phone === null);
  const birthdayCount = liveCustomers.filter((customer) => customer.birthDay !== null).length;

  const header = (
    <>
      <EmptyState
        icon="check"
        title={formatCount(customerIds.length, 'cliente nova', 'clientes novas')}
        message="Alguém deve no caderninho? Abra a cliente e anote o saldo anterior."
      />
      <SyncBanner />
      <StatsCard
        stats={[
          { label: 'Com telefone', value: formatInteger(liveCustomers.length - customersWithoutPhone.length) },
          { label: 'Sem telefone', value: formatInteger(customersWithoutPhone.length) },
          { label: 'Aniversários', value: formatInteger(birthdayCount) },
        ]}
      />
      {duplicateCount > 0 && (
        <Notice
          icon="users"
          message={`${formatCount(duplicateCount, 'contato repetido entrou', 'contatos repetidos entraram')} uma vez só.`}
        />
      )}
    </>
  );

  return (
    <ScreenLayout footer={<Button label="Ver clientes" onPress={() => router.dismissTo(routes.customers)} />}>
      <GroupedList
        header={header}
        groups={[{ title: 'Falta o telefone', items: customersWithoutPhone }]}
        getKey={(customer) => customer.id}
        renderRow={({ id, name, notes }) => (
          <ListRow
            title={name}
            subtitle={notes ?? 'Sem número na agenda'}
            leading={<Avatar id={id} name={name} />}
            onPress={() => router.navigate(routes.editCustomer(id))}
          />
        )}
      />
    </ScreenLayout>
  );
}
