import type { Payment } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import { useState, type ReactElement } from 'react';
import { useCustomer, useCustomerSales } from '../../lib/account/dataHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import type { PaymentDetails } from '../../lib/ledger/paymentFormSchema';
import { findEarliestDate } from '../../lib/ledger/earliestDate';
import {
  buildEditPaymentMutations,
  buildRemovePaymentChange,
  listPaymentParts,
} from '../../lib/ledger/paymentMutations';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { useToday } from '../../lib/useToday';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { Sheet } from '../ui/Sheet';
import { PaymentMethodChips } from './PaymentMethodChips';

interface PaymentSheetProps {
  customerId: string;
  payment: Payment;
}

/** Edits or removes one received amount, in every instalment and sale of the customer that it covers. */
export function PaymentSheet({ customerId, payment }: PaymentSheetProps): ReactElement {
  const customerName = getCustomerName(useCustomer(customerId));
  const customerSales = useCustomerSales(customerId);
  const { closeSheet } = useCurrentSheet();
  const saveMutation = useSaveMutation();
  const today = useToday();
  // Fixed on opening, so that the closing sheet keeps its title after a removal.
  const [parts] = useState(() => listPaymentParts(customerSales, payment.paymentId));
  const paidSales = customerSales.filter((sale) => parts.some((part) => part.saleId === sale.id));
  const [paidDate, setPaidDate] = useState(payment.paidDate);
  const [method, setMethod] = useState(payment.method);

  const changedFields: Partial<PaymentDetails> = {};
  if (paidDate !== payment.paidDate) changedFields.paidDate = paidDate;
  if (method !== payment.method) changedFields.method = method;
  const hasChanges = Object.keys(changedFields).length > 0;

  async function savePayment(): Promise<void> {
    const drafts = buildEditPaymentMutations(customerName, parts, changedFields);
    if (!hasChanges || (await saveMutation(drafts, { successMessage: 'Pagamento alterado' }))) closeSheet();
  }

  async function removePayment(): Promise<void> {
    const { drafts, ...feedback } = buildRemovePaymentChange(customerName, parts);
    if (await saveMutation(drafts, feedback)) closeSheet();
  }

  return (
    <Sheet
      title={`Pagamento de ${formatMoney(calculatePaidCents({ payments: parts }))}`}
      subtitle={parts.length > 1 ? `Entrou em ${parts.length} parcelas. A mudança vale para todas.` : customerName}
      hasChanges={hasChanges}
    >
      <PaymentMethodChips value={method} onChange={setMethod} />
      <DateField
        label="Data do pagamento"
        value={paidDate}
        minimumDate={findEarliestDate(paidSales)}
        maximumDate={today}
        onChange={setPaidDate}
      />
      <Button label="Salvar" onPress={savePayment} />
      <Button variant="danger" label="Remover pagamento" onPress={removePayment} />
    </Sheet>
  );
}
