import type { CallableRequest } from '@freguesia/domain/callableApi';
import type { Customer } from '@freguesia/domain/documents/customer';
import { joinParagraphs } from '@freguesia/domain/paragraphs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAssistant } from '../../lib/assistant/useAssistant';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { useRequestOnMount } from '../../lib/useRequestOnMount';
import { useSharing } from '../../lib/useSharing';
import { MessageEditor } from '../messages/MessageSheet';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { AssistantFailure } from './AssistantFailure';
import { AssistantLoading } from './AssistantLoading';

interface AssistantTextSheetProps {
  title: string;
  request: CallableRequest<'assist'> & { kind: 'message' | 'weekly' };
  /** Null lets her pick the chat in WhatsApp, or copy the text. */
  recipient: Customer | null;
  /** Goes before the assistant's reply, in the same editable text. */
  introduction?: string;
  /** Goes under the text. */
  children?: ReactNode;
}

/** Asks the assistant for a text, and shows it ready to edit and send. */
export function AssistantTextSheet({
  title,
  request,
  recipient,
  introduction = '',
  children,
}: AssistantTextSheetProps): ReactElement {
  const requestAssistance = useAssistant();
  const { closeSheet } = useCurrentSheet();
  const { copyText } = useSharing();
  const { result, retry } = useRequestOnMount(() => requestAssistance(request));
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = result && 'text' in result ? (editedText ?? joinParagraphs([introduction, result.text])) : null;

  async function copyAndClose(textToCopy: string): Promise<void> {
    if (await copyText(textToCopy, 'Texto copiado')) closeSheet();
  }

  if (result && 'errorCode' in result) {
    return (
      <Sheet>
        <AssistantFailure errorCode={result.errorCode} onRetry={retry} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={text === null ? undefined : 'A assistente pode errar. Leia e ajuste antes de enviar.'}
      hasChanges={editedText !== null}
    >
      {!result && <AssistantLoading />}
      {text !== null && (
        <MessageEditor recipient={recipient} text={text} onChangeText={setEditedText}>
          {children}
        </MessageEditor>
      )}
      {text !== null && recipient === null && (
        <Button
          variant="secondary"
          icon="copy"
          label="Copiar texto"
          disabled={text.trim() === ''}
          onPress={() => copyAndClose(text)}
        />
      )}
    </Sheet>
  );
}
