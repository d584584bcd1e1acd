import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAssistant } from '../../lib/assistant/useAssistant';
import { useIsAssistantEnabled } from '../../lib/assistant/useIsAssistantEnabled';
import { Button } from '../ui/Button';
import { AssistantFailure } from './AssistantFailure';

interface AssistantWriteButtonProps {
  customerId: string;
  onText(text: string): void;
}

/** Replaces the text of a message sheet with the assistant's. */
export function AssistantWriteButton({ customerId, onText }: AssistantWriteButtonProps): ReactElement | null {
  const requestAssistance = useAssistant();
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  if (!useIsAssistantEnabled()) return null;

  async function writeMessage(): Promise<void> {
    setErrorCode(null);
    setIsWriting(true);
    const result = await requestAssistance({ kind: 'message', customerId });
    setIsWriting(false);
    if ('errorCode' in result) setErrorCode(result.errorCode);
    else onText(result.text);
  }

  if (errorCode) return <AssistantFailure isInline errorCode={errorCode} onRetry={writeMessage} />;
  return (
    <Button
      size="small"
      variant="secondary"
      icon="zap"
      label="Escrever com IA"
      isBusy={isWriting}
      onPress={writeMessage}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
