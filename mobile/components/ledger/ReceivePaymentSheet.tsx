import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents } from '@freguesia/domain/sales/ledgerTotals';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { findEarliestDate } from '../../lib/ledger/earliestDate';
import { usePaymentForm } from '../../lib/ledger/usePaymentForm';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ScreenTitle } from '../ui/ScreenTitle';
import { Sheet } from '../ui/Sheet';
import { AmountChips } from './AmountChips';
import { NoDebtState } from './NoDebtState';
import { PaymentDateButton } from './PaymentDateButton';
import { PaymentMethodChips } from './PaymentMethodChips';
import { PaymentPreview } from './PaymentPreview';

/** Receives any amount up to the balance of a customer or of one sale, oldest due date first. */
export function ReceivePaymentSheet(target: { customerId: string } | { saleId: string }): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const { debt, control, hasChanges, amountCents, setAmountCents, savePayment } = usePaymentForm(target, closeSheet);
  const { customer, receivables } = debt;

  if (receivables.length === 0) {
    return (
      <Sheet>
        <NoDebtState />
      </Sheet>
    );
  }

  return (
    <Sheet hasChanges={hasChanges}>
      <ScreenTitle
        variant="smallTitle"
        title="Receber"
        subtitle={`${getCustomerName(customer)} · falta\u00a0${formatMoney(calculateToReceiveCents(receivables))}`}
        action={
          <Controller
            control={control}
            name="paidDate"
            render={({ field }) => (
              <PaymentDateButton
                value={field.value}
                minimumDate={findEarliestDate(receivables.map(({ sale }) => sale))}
                onChange={field.onChange}
              />
            )}
          />
        }
      />
      <FormTextField control={control} name="amount" kind="money" label="Valor recebido" />
      <AmountChips receivables={receivables} amountCents={amountCents} onChange={setAmountCents} />
      {amountCents !== null && <PaymentPreview receivables={receivables} amountCents={amountCents} />}
      <Controller
        control={control}
        name="method"
        render={({ field }) => <PaymentMethodChips value={field.value} onChange={field.onChange} />}
      />
      <Button
        icon="check"
        label={amountCents === null ? 'Confirmar' : `Confirmar ${formatMoney(amountCents)}`}
        onPress={savePayment}
      />
    </Sheet>
  );
}
