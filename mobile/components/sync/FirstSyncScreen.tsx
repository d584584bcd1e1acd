import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { useIsOnline, useSignedInAccount, useSyncState } from '../../lib/account/syncHooks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';
import { ScreenTitle } from '../ui/ScreenTitle';
import { Skeleton } from '../ui/Skeleton';

/** Stands in for every screen until the account's data is on the phone, so that none shows a partial total. */
export function FirstSyncScreen(): ReactElement {
  const { sync } = useSignedInAccount();
  const isOnline = useIsOnline();
  const hasPullError = useSyncState((state) => state.hasPullError);
  const documentCount = useSyncState((state) => state.pulledDocumentCount);

  if (!isOnline || hasPullError) {
    return (
      <ScreenLayout>
        <ScrollContent isCentered>
          <EmptyState
            icon="cloud-off"
            tone="warning"
            title="Precisa de conexão"
            message="Vamos trazer seus dados para este celular. Depois disso, tudo funciona sem internet."
          >
            <Button label="Tentar de novo" onPress={sync.syncNow} />
          </EmptyState>
        </ScrollContent>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout>
      <ScrollContent>
        <ScreenTitle
          variant="smallTitle"
          title="Trazendo seus dados"
          subtitle={
            documentCount > 0
              ? formatCount(documentCount, 'registro recebido', 'registros recebidos')
              : 'Só um instante.'
          }
        />
        <Skeleton height={152} />
        <Skeleton height={64} />
        <Skeleton height={20} width="40%" />
        <Skeleton height={126} />
        <Skeleton height={20} width="40%" />
        <Skeleton height={126} />
      </ScrollContent>
    </ScreenLayout>
  );
}
