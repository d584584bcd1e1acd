import type { ReactElement } from 'react';
import { buildAccountWrite } from '../../lib/account/accountWrites';
import { useAccount } from '../../lib/account/dataHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import type { AlertToggles } from '../../lib/alerts/alertEvents';
import { useAlertPermission } from '../../lib/alerts/useAlertPermission';
import { RowGroup } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

const TOGGLES: readonly { field: keyof AlertToggles; icon: IconName; title: string; subtitle: string }[] = [
  { field: 'birthdayAlertsEnabled', icon: 'gift', title: 'Aniversários', subtitle: 'No dia' },
  { field: 'instalmentAlertsEnabled', icon: 'calendar', title: 'Parcelas', subtitle: 'Na véspera e no dia' },
  { field: 'repurchaseAlertsEnabled', icon: 'repeat', title: 'Hora de repor', subtitle: 'Antes de o produto acabar' },
];

/** The content of Profile's "Avisos às 9h" section: a card with one switch for each kind of alert. */
export function AlertSettings(): ReactElement {
  const account = useAccount();
  const saveMutation = useSaveMutation();
  const { permission, requestPermission } = useAlertPermission();

  return (
    <>
      {permission === 'undetermined' && (
        <Notice
          icon="bell"
          message="Para avisar você às 9h, precisamos da sua permissão."
          action={{ label: 'Permitir', onPress: requestPermission }}
        />
      )}
      <RowGroup>
        {TOGGLES.map(({ field, icon, title, subtitle }) => (
          <SwitchRow
            key={field}
            title={title}
            subtitle={subtitle}
            leading={<IconCircle icon={icon} />}
            value={account[field]}
            onChange={(isEnabled) =>
              saveMutation({ description: `Avisos: ${title}`, writes: [buildAccountWrite({ [field]: isEnabled })] })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
