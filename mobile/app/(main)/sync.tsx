import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { UnsentMutationCard } from '../../components/sync/UnsentMutationCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Notice } from '../../components/ui/Notice';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../components/ui/ScreenTitle';
import { CardSeparator, VirtualList } from '../../components/ui/VirtualList';
import { useSignedInAccount, useSyncState } from '../../lib/account/syncHooks';

export default function SyncStatusScreen(): ReactElement {
  const { sync } = useSignedInAccount();
  const mutations = useSyncState((state) => state.unsentMutations);
  const isDisconnected = useSyncState((state) => !state.isOnline || state.hasPullError);
  const subtitle =
    mutations.length > 0
      ? formatCount(mutations.length, 'alteração está só neste celular', 'alterações estão só neste celular')
      : undefined;

  return (
    <ScreenLayout header={<NavigationBar />}>
      <VirtualList
        data={[...mutations.filter(({ failure }) => failure), ...mutations.filter(({ failure }) => !failure)]}
        keyExtractor={(mutation) => mutation.id}
        renderItem={({ item }) => <UnsentMutationCard mutation={item} />}
        ItemSeparatorComponent={CardSeparator}
        header={
          <>
            <ScreenTitle title="Envio dos dados" subtitle={subtitle} />
            {isDisconnected && (
              <Notice
                tone="dark"
                icon="cloud-off"
                message="Sem internet. Enviamos tudo quando ela voltar."
                action={{ label: 'Tentar agora', onPress: sync.syncNow }}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="check"
            title="Tudo salvo"
            message="O que você anotou está guardado na sua conta, mesmo se trocar de celular."
          />
        }
      />
    </ScreenLayout>
  );
}
