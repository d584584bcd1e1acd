import type { CallableRequest } from '@freguesia/domain/callableApi';
import type { Customer } from '@freguesia/domain/documents/customer';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAssistant } from '../../lib/assistant/useAssistant';
import { useRequestOnMount } from '../../lib/useRequestOnMount';
import { MessageEditor } from '../messages/MessageSheet';
import { Sheet } from '../ui/Sheet';
import { AssistantFailure } from './AssistantFailure';
import { AssistantLoading } from './AssistantLoading';

interface AssistantTextSheetProps {
  title: string;
  request: CallableRequest<'assist'> & { kind: 'message' | 'weekly' };
  /** Null lets her pick the chat in WhatsApp. */
  recipient: Customer | null;
  /** Goes under the text. */
  children?: ReactNode;
}

/** Asks the assistant for a text, and shows it ready to edit and send. */
export function AssistantTextSheet({ title, request, recipient, children }: AssistantTextSheetProps): ReactElement {
  const requestAssistance = useAssistant();
  const { result, retry } = useRequestOnMount(() => requestAssistance(request));
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = result && 'text' in result ? (editedText ?? result.text) : null;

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
    </Sheet>
  );
}
