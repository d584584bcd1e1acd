import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets } from '../../lib/overlays/sheetContext';
import type { RepurchaseCard } from '../../lib/repurchase/repurchaseCards';
import { useRepurchaseActions } from '../../lib/repurchase/useRepurchaseActions';
import { routes } from '../../lib/routes';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ReminderSheet } from './ReminderSheet';
import { SnoozeSheet } from './SnoozeSheet';

export function RepurchaseCardActions({ card }: { card: RepurchaseCard }): ReactElement {
  const { openSheet } = useSheets();
  const { restoreProducts } = useRepurchaseActions();
  const { customer, status, purchases } = card;
  const productRefs = purchases.map((purchase) => purchase.productRef);

  const sellButton = (
    <Button
      variant="secondary"
      size="small"
      label="Vender de novo"
      accessibilityLabel={`Vender de novo para ${customer.name}`}
      onPress={() => router.navigate(routes.newSale({ customerId: customer.id, productRefs }))}
    />
  );

  if (status === 'snoozed' || status === 'cooldown' || status === 'dismissed') {
    return (
      <ButtonRow>
        <Button
          variant="soft"
          size="small"
          icon="rotate-ccw"
          label="Voltar para a lista"
          accessibilityLabel={`Voltar para a lista: ${customer.name}`}
          onPress={() => restoreProducts(card)}
        />
        {sellButton}
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button
        size="small"
        icon="message-circle"
        label="Lembrar"
        accessibilityLabel={`Lembrar ${customer.name}`}
        onPress={() => openSheet(<ReminderSheet card={card} />)}
      />
      {/* On a narrow screen these two wrap together. */}
      <ButtonRow>
        {sellButton}
        <Button
          variant="secondary"
          size="small"
          label="Adiar"
          accessibilityLabel={`Adiar ${customer.name}`}
          onPress={() => openSheet(<SnoozeSheet card={card} />)}
        />
      </ButtonRow>
    </ButtonRow>
  );
}
