import { COOLDOWN_DAYS } from '@freguesia/domain/repurchase/repurchaseStatus';
import { getShortName } from '@freguesia/domain/personName';
import type { ReactElement } from 'react';
import { useStoreUrl } from '../../lib/account/dataHooks';
import { buildReminderMessage } from '../../lib/repurchase/reminderMessage';
import type { RepurchaseCard } from '../../lib/repurchase/repurchaseCards';
import { useRepurchaseActions } from '../../lib/repurchase/useRepurchaseActions';
import { AssistantWriteButton } from '../assistant/AssistantWriteButton';
import { MessageSheet } from '../messages/MessageSheet';

export function ReminderSheet({ card }: { card: RepurchaseCard }): ReactElement {
  const { recordReminder } = useRepurchaseActions();
  const storeUrl = useStoreUrl();
  const { customer } = card;
  const returnText = card.status === 'upcoming' ? 'na hora de repor' : `em\u00a0${COOLDOWN_DAYS}\u00a0dias`;
  return (
    <MessageSheet
      title={`Lembrar ${getShortName(customer.name)}`}
      recipient={customer}
      initialText={buildReminderMessage(card, storeUrl)}
      footnote={`Se a venda não sair, lembramos você ${returnText}.`}
      renderTextAction={(replaceText) => <AssistantWriteButton customerId={customer.id} onText={replaceText} />}
      onSent={() => recordReminder(card)}
    />
  );
}
