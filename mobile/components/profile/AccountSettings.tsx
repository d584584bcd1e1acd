import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { useSyncState } from '../../lib/account/syncHooks';
import { routes } from '../../lib/routes';
import { useConfirmedSignOut } from '../../lib/session/useConfirmedSignOut';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SettingsLink } from './SettingsLink';

export function AccountSettings(): ReactElement {
  const unsentCount = useSyncState((state) => state.unsentMutations.length);
  const signOut = useConfirmedSignOut();
  const syncText =
    unsentCount > 0 ? `${formatCount(unsentCount, 'alteração', 'alterações')} para enviar` : 'Tudo salvo';

  return (
    <>
      <RowGroup>
        <SettingsLink icon="cloud" title="Envio dos dados" subtitle={syncText} route={routes.syncStatus} />
        <SettingsLink
          icon="download"
          title="Exportar planilhas"
          subtitle="Clientes, vendas e parcelas"
          route={routes.dataExport}
        />
        <SettingsLink icon="info" title="Sobre e privacidade" route={routes.about} />
      </RowGroup>
      <RowGroup>
        <ListRow title="Sair da conta" leading={<IconCircle icon="log-out" />} trailing={null} onPress={signOut} />
        <SettingsLink isDestructive icon="trash-2" title="Excluir conta" route={routes.accountDeletion} />
      </RowGroup>
    </>
  );
}
