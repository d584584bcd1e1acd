import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents } from '@freguesia/domain/sales/ledgerTotals';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { usePaymentForm } from '../../lib/ledger/usePaymentForm';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { AmountChips } from './AmountChips';
import { NoDebtState } from './NoDebtState';
import { PaymentDetailsFields } from './PaymentDetailsFields';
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

  const balanceText = `${getCustomerName(customer)} deve ${formatMoney(calculateToReceiveCents(receivables))}`;
  return (
    <Sheet
      title="Receber"
      subtitle={'saleId' in target ? `${balanceText} nesta conta` : balanceText}
      hasChanges={hasChanges}
    >
      <FormTextField control={control} name="amount" kind="money" label="Valor recebido" />
      <AmountChips receivables={receivables} amountCents={amountCents} onChange={setAmountCents} />
      <PaymentPreview receivables={receivables} amountCents={amountCents ?? 0} />
      <Controller
        control={control}
        name="details"
        render={({ field }) => <PaymentDetailsFields details={field.value} onChange={field.onChange} />}
      />
      <Button
        icon="check"
        label={amountCents === null ? 'Confirmar' : `Confirmar ${formatMoney(amountCents)}`}
        onPress={savePayment}
      />
    </Sheet>
  );
}
