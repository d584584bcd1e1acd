import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { SupportButton } from '../components/profile/SupportButton';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { ScreenLayout, ScrollContent } from '../components/ui/ScreenLayout';
import { useSyncState } from '../lib/account/syncHooks';
import { useConfirmedSignOut } from '../lib/session/useConfirmedSignOut';

export default function SuspendedScreen(): ReactElement {
  const signOut = useConfirmedSignOut();
  const unsentCount = useSyncState((state) => state.unsentMutations.length);

  return (
    <ScreenLayout>
      <ScrollContent isCentered>
        <EmptyState
          icon="lock"
          tone="warning"
          title="Conta suspensa"
          message="O aplicativo e a sua loja ficam parados enquanto a conta estiver suspensa. Seus dados continuam guardados."
        >
          <SupportButton />
          <Button variant="secondary" label="Sair da conta" onPress={signOut} />
        </EmptyState>
        {unsentCount > 0 && (
          <Notice
            icon="smartphone"
            message={`${formatCount(unsentCount, 'alteração fica', 'alterações ficam')} neste celular até a conta voltar.`}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
