import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { useSharing } from '../../lib/useSharing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

/** A customer or a shopper. A customer's `id` lets her add a missing phone. */
interface Recipient {
  id?: string;
  phone: string | null;
}

interface MessageEditorProps {
  /** Null lets her pick the chat in WhatsApp. */
  recipient: Recipient | null;
  text: string;
  onChangeText(text: string): void;
  /** Called after WhatsApp opens or the text is copied. The sheet then closes. */
  onSent?(): unknown;
  /** Goes between the text and the send button. */
  children?: ReactNode;
}

/** An editable message with its send button, inside a `Sheet`. */
export function MessageEditor({ recipient, text, onChangeText, onSent, children }: MessageEditorProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const { openWhatsapp, copyText } = useSharing();
  const isPhoneMissing = recipient?.phone === null;

  async function sendMessage(): Promise<void> {
    const isSent = await (isPhoneMissing
      ? copyText(text, 'Texto copiado')
      : openWhatsapp(recipient?.phone ?? null, text));
    if (!isSent) return;
    await onSent?.();
    closeSheet();
  }

  function addPhone(): void {
    closeSheet();
    if (recipient?.id) router.navigate(routes.editCustomer(recipient.id));
  }

  return (
    <>
      <TextField
        label="Mensagem"
        isLabelHidden
        multiline
        value={text}
        onChangeText={onChangeText}
        style={styles.text}
      />
      {children}
      {isPhoneMissing && (
        <Notice
          tone="warning"
          icon="phone-off"
          message="Cliente sem telefone."
          action={{ label: 'Adicionar', onPress: addPhone }}
        />
      )}
      <Button
        icon={isPhoneMissing ? 'copy' : 'message-circle'}
        label={isPhoneMissing ? 'Copiar texto' : 'Abrir no WhatsApp'}
        disabled={text.trim() === ''}
        onPress={sendMessage}
      />
    </>
  );
}

interface MessageSheetProps extends Pick<MessageEditorProps, 'recipient' | 'onSent'> {
  title: string;
  initialText: string;
  footnote?: string;
  /** Renders a control that replaces the text, such as the assistant's button. */
  renderTextAction?(replaceText: (text: string) => void): ReactNode;
}

export function MessageSheet({
  title,
  initialText,
  footnote,
  renderTextAction,
  ...editorProps
}: MessageSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  return (
    <Sheet title={title} subtitle="Ajuste o texto como quiser antes de enviar." hasChanges={text !== initialText}>
      <MessageEditor {...editorProps} text={text} onChangeText={setText}>
        {renderTextAction?.(setText)}
      </MessageEditor>
      {footnote ? (
        <AppText variant="caption" color="muted" align="center">
          {footnote}
        </AppText>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 186 } });
