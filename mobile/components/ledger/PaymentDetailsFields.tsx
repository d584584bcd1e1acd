import type { PaymentMethod } from '@freguesia/domain/documents/sale';
import type { ReactElement } from 'react';
import type { PaymentDetails } from '../../lib/ledger/paymentFormSchema';
import { METHOD_LABELS } from '../../lib/ledger/saleLabels';
import { useToday } from '../../lib/useToday';
import { ChipGroup } from '../ui/Chip';
import { DateField } from '../ui/DateField';

const PAYMENT_METHODS: readonly PaymentMethod[] = ['pix', 'cash', 'card'];
const METHOD_OPTIONS = PAYMENT_METHODS.map((method) => ({ value: method, label: METHOD_LABELS[method] }));

interface PaymentDetailsFieldsProps {
  details: PaymentDetails;
  onChange(details: PaymentDetails): void;
}

export function PaymentDetailsFields({ details, onChange }: PaymentDetailsFieldsProps): ReactElement {
  const today = useToday();
  return (
    <>
      <DateField
        label="Data do pagamento"
        value={details.paidDate}
        maximumDate={today}
        onChange={(paidDate) => onChange({ ...details, paidDate })}
      />
      <ChipGroup
        label="Forma de pagamento"
        options={METHOD_OPTIONS}
        value={details.method}
        onChange={(method) => onChange({ ...details, method })}
      />
    </>
  );
}
