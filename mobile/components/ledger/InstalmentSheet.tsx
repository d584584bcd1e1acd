import { formatMoney } from '@freguesia/domain/money';
import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';
import type { ReactElement } from 'react';
import { describeInstalmentStatus, describePayment, formatInstalmentTitle } from '../../lib/ledger/instalmentLabels';
import { useInstalmentActions } from '../../lib/ledger/useInstalmentActions';
import { useCurrentSheet, useSheets } from '../../lib/overlays/sheetContext';
import { useToday } from '../../lib/useToday';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { PaymentSheet } from './PaymentSheet';

/** A menu of one instalment's actions and payments. It closes before the chosen action runs. */
export function InstalmentSheet({ sale, instalment }: Receivable): ReactElement {
  const { togglePaid, moveDueDate } = useInstalmentActions({ sale, instalment });
  const { closeSheet } = useCurrentSheet();
  const { openSheet } = useSheets();
  const today = useToday();

  function runAction(action: () => unknown): unknown {
    closeSheet();
    return action();
  }

  return (
    <Sheet title={formatInstalmentTitle(sale, instalment)} subtitle={describeInstalmentStatus(instalment, today)}>
      {instalment.balanceCents > 0 && (
        <RowGroup>
          <ListRow
            title="Marcar como paga"
            leading={<IconCircle icon="check" tone="accent" size={36} />}
            trailing={null}
            onPress={() => runAction(togglePaid)}
          />
          <ListRow
            title="Mudar vencimento"
            leading={<IconCircle icon="calendar" size={36} />}
            trailing={null}
            onPress={() => runAction(moveDueDate)}
          />
        </RowGroup>
      )}
      {instalment.payments.length > 0 && (
        <Section title="Pagamentos">
          <RowGroup>
            {instalment.payments.map((payment, index) => (
              <ListRow
                key={index}
                title={formatMoney(payment.amountCents)}
                subtitle={`Recebido ${describePayment(payment, today)}`}
                leading={<IconCircle icon="arrow-down-left" tone="accent" size={36} />}
                onPress={() =>
                  runAction(() => openSheet(<PaymentSheet customerId={sale.customerId} payment={payment} />))
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
