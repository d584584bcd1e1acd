import { useState, type ReactElement } from 'react';
import { describeCallableError } from '../../lib/callableMessages';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { useServices } from '../../lib/servicesContext';
import { useRequestOnMount } from '../../lib/useRequestOnMount';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { RetryNotice } from '../ui/RetryNotice';
import { Sheet } from '../ui/Sheet';

/** She can consent only once the provider's name is on the screen. */
export function ConsentSheet(): ReactElement {
  const { callFunction } = useServices();
  const { closeSheet } = useCurrentSheet();
  const { result: provider, retry } = useRequestOnMount(() =>
    callFunction('getAssistantProvider', {}).catch(() => null),
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function enableAssistant(): Promise<void> {
    try {
      await callFunction('enableAssistant', {});
      closeSheet();
    } catch (error) {
      setErrorMessage(describeCallableError(error));
    }
  }

  return (
    <Sheet
      title="Usar a assistente?"
      subtitle="Ela usa inteligência artificial para escrever mensagens, sugerir produtos e resumir a sua semana."
    >
      <RowGroup>
        <ListRow
          title="O que é enviado"
          subtitle="O primeiro nome da cliente, o que ela comprou e os nomes dos produtos, como você anotou."
          leading={<IconCircle icon="send" tone="accent" />}
        />
        <ListRow
          title="O que nunca é enviado"
          subtitle="Sobrenome, telefone, aniversário, suas anotações e sua chave Pix."
          leading={<IconCircle icon="lock" tone="accent" />}
        />
        {provider !== null && (
          <ListRow
            title="Quem recebe"
            subtitle={provider?.providerName ?? 'Carregando…'}
            leading={<IconCircle icon="server" tone="accent" />}
          />
        )}
      </RowGroup>
      {provider === null && <RetryNotice message="Não conseguimos ver quem recebe os dados." onRetry={retry} />}
      {errorMessage ? <RetryNotice message={errorMessage} onRetry={enableAssistant} /> : null}
      <ButtonRow>
        <Button variant="secondary" label="Agora não" onPress={closeSheet} />
        <Button label="Autorizar" disabled={!provider} onPress={enableAssistant} />
      </ButtonRow>
      <AppText variant="caption" color="muted" align="center">
        Você pode desligar quando quiser.
      </AppText>
    </Sheet>
  );
}
