import type { Customer } from '@freguesia/domain/documents/customer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsAssistantEnabled } from '../../lib/assistant/useIsAssistantEnabled';
import { routes } from '../../lib/routes';
import { useSharing } from '../../lib/useSharing';
import { AssistantMessageButton } from '../assistant/AssistantMessageButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';

export function ContactButtons({ customer: { id, phone } }: { customer: Customer }): ReactElement {
  const { openWhatsapp, callPhone } = useSharing();
  const isAssistantEnabled = useIsAssistantEnabled();

  return (
    <>
      <ButtonRow>
        <Button
          size="medium"
          icon="message-circle"
          label="WhatsApp"
          disabled={phone === null}
          onPress={() => openWhatsapp(phone)}
        />
        <Button
          size="medium"
          variant="secondary"
          icon="phone"
          label="Ligar"
          disabled={phone === null}
          onPress={() => phone && callPhone(phone)}
        />
        {isAssistantEnabled && <AssistantMessageButton customerId={id} />}
      </ButtonRow>
      {phone === null && (
        <Notice
          tone="warning"
          icon="phone-off"
          message="Cliente sem telefone."
          action={{ label: 'Adicionar', onPress: () => router.navigate(routes.editCustomer(id)) }}
        />
      )}
    </>
  );
}
