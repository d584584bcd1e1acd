import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents } from '@freguesia/domain/sales/ledgerTotals';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildCharge } from '../../lib/ledger/charge';
import { listDueReceivables, type DebtTarget } from '../../lib/ledger/debts';
import { useDebt } from '../../lib/ledger/ledgerHooks';
import type { PixDetails } from '../../lib/pix/pixDetails';
import { useSharing } from '../../lib/useSharing';
import { useToday } from '../../lib/useToday';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { AmountChips } from './AmountChips';
import { ChargeHeader } from './ChargeHeader';
import { NoDebtState } from './NoDebtState';
import { PixCodeBar } from './PixCodeBar';

interface ChargeSheetProps {
  target: DebtTarget;
  pixDetails: PixDetails;
}

/** Stays open after WhatsApp opens, because the message and the code are sent one after the other. */
export function ChargeSheet({ target, pixDetails }: ChargeSheetProps): ReactElement {
  const { customer, receivables } = useDebt(target);
  const { openWhatsapp } = useSharing();
  const today = useToday();
  const [isFullBalance, setIsFullBalance] = useState(false);
  const [editedMessage, setEditedMessage] = useState<string | null>(null);
  const [sentMessage, setSentMessage] = useState<string | null>(null);

  if (receivables.length === 0) {
    return (
      <Sheet>
        <NoDebtState />
      </Sheet>
    );
  }

  const chargedDebt = { customer, receivables: isFullBalance ? receivables : listDueReceivables(receivables, today) };
  const charge = buildCharge(chargedDebt, pixDetails, today);
  const message = editedMessage ?? charge.message;
  const isMessageSent = message === sentMessage;
  const phone = customer?.phone ?? null;

  function changeAmount(amountCents: number): void {
    setIsFullBalance(amountCents === calculateToReceiveCents(receivables));
    setEditedMessage(editedMessage?.replaceAll(formatMoney(charge.amountCents), formatMoney(amountCents)) ?? null);
  }

  async function sendMessage(): Promise<void> {
    if (await openWhatsapp(phone, message)) setSentMessage(message);
  }

  return (
    <Sheet hasChanges={message !== charge.message && !isMessageSent}>
      <ChargeHeader debt={chargedDebt} charge={charge} pixDetails={pixDetails} />
      <AmountChips receivables={receivables} amountCents={charge.amountCents} onChange={changeAmount} />
      <TextField
        label="Mensagem"
        multiline
        value={message}
        onChangeText={setEditedMessage}
        style={styles.message}
        hint={phone ? undefined : 'Cliente sem telefone: você escolhe a conversa no WhatsApp.'}
      />
      <Button
        variant={isMessageSent ? 'secondary' : 'primary'}
        icon={isMessageSent ? 'check' : 'message-circle'}
        label="1. Enviar mensagem"
        disabled={message.trim() === ''}
        onPress={sendMessage}
      />
      <Button
        variant={isMessageSent ? 'primary' : 'secondary'}
        icon="send"
        label="2. Enviar código Pix"
        onPress={() => openWhatsapp(phone, charge.pixCode)}
      />
      <PixCodeBar pixCode={charge.pixCode} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 118 } });
