import type { ReactElement } from 'react';
import { buildAccountWrite } from '../../lib/account/accountWrites';
import { useAccount } from '../../lib/account/dataHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { IconButton } from '../ui/IconButton';

/** Hides or shows the cost and profit of every product. The choice is saved on the account. */
export function CostVisibilityButton(): ReactElement {
  const { costsHidden } = useAccount();
  const saveMutation = useSaveMutation();
  const label = costsHidden ? 'Mostrar custo e lucro' : 'Esconder custo e lucro';

  return (
    <IconButton
      icon={costsHidden ? 'eye-off' : 'eye'}
      color={costsHidden ? 'muted' : 'accent'}
      label={label}
      onPress={() => saveMutation({ description: label, writes: [buildAccountWrite({ costsHidden: !costsHidden })] })}
    />
  );
}
