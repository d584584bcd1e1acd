import { formatDiscountPct } from '@freguesia/domain/discountPct';
import { formatPhone } from '@freguesia/domain/phone';
import { formatPixKey } from '@freguesia/domain/pixKey';
import type { ReactElement } from 'react';
import { buildAccountWrite } from '../../lib/account/accountWrites';
import { useAccount } from '../../lib/account/dataHooks';
import { useSyncState } from '../../lib/account/syncHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { getPixDetails, PIX_KEY_TYPE_LABELS } from '../../lib/pix/pixDetails';
import { routes } from '../../lib/routes';
import { selectLinkedNetworks } from '../../lib/selectors/catalogSelectors';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { SwitchRow } from '../ui/SwitchRow';
import { SettingsLink } from './SettingsLink';

export function BusinessSettings(): ReactElement {
  const account = useAccount();
  const networks = useSyncState(({ collections }) => selectLinkedNetworks(collections));
  const saveMutation = useSaveMutation();
  const pix = getPixDetails(account);
  const pixText = pix && `${PIX_KEY_TYPE_LABELS[pix.pixKeyType]} · ${formatPixKey(pix.pixKey, pix.pixKeyType)}`;
  const networksText = networks
    .map(({ name, discountPct }) => `${name}\u00a0${formatDiscountPct(discountPct)}%`)
    .join(' · ');

  return (
    <RowGroup>
      <SettingsLink
        icon="key"
        title="Chave Pix"
        subtitle={pixText ?? 'Ainda não cadastrada'}
        route={routes.pixDetails}
      />
      <SettingsLink
        icon="percent"
        title="Marcas e descontos"
        subtitle={networksText || 'Nenhuma marca escolhida'}
        route={routes.networks}
      />
      <SettingsLink
        icon="user"
        title="Nome e WhatsApp"
        subtitle={account.whatsappPhone ? formatPhone(account.whatsappPhone) : 'Sem número na loja'}
        route={routes.accountDetails}
      />
      <SwitchRow
        title="Pedidos por e-mail"
        subtitle="Um aviso a cada pedido novo"
        leading={<IconCircle icon="mail" />}
        value={account.orderEmailsEnabled}
        onChange={(orderEmailsEnabled) =>
          saveMutation({ description: 'Pedidos por e-mail', writes: [buildAccountWrite({ orderEmailsEnabled })] })
        }
      />
    </RowGroup>
  );
}
