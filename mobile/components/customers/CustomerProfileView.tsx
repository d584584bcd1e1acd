import { getShortName } from '@freguesia/domain/personName';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { HistoryEntry } from '../../lib/customers/customerHistory';
import type { CustomerProfile } from '../../lib/customers/customerProfile';
import type { ProductUsage } from '../../lib/repurchase/repurchaseSelectors';
import { routes } from '../../lib/routes';
import { AssistantSuggestion } from '../assistant/AssistantSuggestion';
import { Button } from '../ui/Button';
import { ChipGroup, type Option } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { IconButton } from '../ui/IconButton';
import { NavigationBar } from '../ui/NavigationBar';
import { ScreenLayout } from '../ui/ScreenLayout';
import { HistoryRow } from './HistoryRow';
import { ProductUsageRow } from './ProductUsageRow';
import { ProfileSummary } from './ProfileSummary';
import { useProfileActions } from './useProfileActions';

type ProfileTab = 'history' | 'products';

const TAB_OPTIONS: Option<ProfileTab>[] = [
  { value: 'history', label: 'Histórico' },
  { value: 'products', label: 'Produtos que usa' },
];

export function CustomerProfileView({ profile }: { profile: CustomerProfile }): ReactElement {
  const [tab, setTab] = useState<ProfileTab>('history');
  const { openMenu, addOpeningBalance } = useProfileActions(profile);
  const customerId = profile.customer.id;
  const shortName = getShortName(profile.customer.name);

  const barActions = (
    <>
      <Button variant="link" label="Editar" onPress={() => router.navigate(routes.editCustomer(customerId))} />
      <IconButton icon="more-horizontal" color="accent" label="Mais opções" onPress={openMenu} />
    </>
  );
  const emptyState =
    tab === 'history' ? (
      <EmptyState
        icon="shopping-bag"
        title="Ainda não comprou"
        message="Ficou alguma conta no caderninho? Anote aqui para cobrar depois."
      >
        <Button variant="soft" icon="book-open" label="Anotar saldo anterior" onPress={addOpeningBalance} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="package"
        title="Nenhum produto ainda"
        message="O que ela comprar do seu catálogo aparece aqui, com a data de repor."
      />
    );

  return (
    <ScreenLayout
      header={<NavigationBar trailing={barActions} />}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={shortName ? `Nova venda para ${shortName}` : 'Nova venda'}
          onPress={() => router.navigate(routes.newSale({ customerId }))}
        />
      }
    >
      <GroupedList<HistoryEntry | ProductUsage>
        groups={tab === 'history' ? profile.history : [{ title: '', items: profile.productUsages }]}
        getKey={(item) => ('productRef' in item ? item.productRef : item.key)}
        renderRow={(item) =>
          'productRef' in item ? <ProductUsageRow customerId={customerId} usage={item} /> : <HistoryRow entry={item} />
        }
        emptyState={emptyState}
        header={
          <>
            <ProfileSummary profile={profile} />
            <ChipGroup label="Mostrar" options={TAB_OPTIONS} value={tab} onChange={setTab} />
            {tab === 'products' && <AssistantSuggestion customerId={customerId} />}
          </>
        }
      />
    </ScreenLayout>
  );
}
