import type { ReactElement } from 'react';
import { useCustomer } from '../../lib/account/dataHooks';
import { useIsAssistantEnabled } from '../../lib/assistant/useIsAssistantEnabled';
import { useSheets } from '../../lib/overlays/sheetContext';
import { Button } from '../ui/Button';
import { AssistantTextSheet } from './AssistantTextSheet';

const LABEL = 'Mensagem IA';

export function AssistantMessageButton({ customerId }: { customerId: string }): ReactElement | null {
  const { openSheet } = useSheets();
  const customer = useCustomer(customerId);
  if (!useIsAssistantEnabled()) return null;

  return (
    <Button
      size="medium"
      variant="secondary"
      label={LABEL}
      onPress={() =>
        openSheet(<AssistantTextSheet title={LABEL} request={{ kind: 'message', customerId }} recipient={customer} />)
      }
    />
  );
}
