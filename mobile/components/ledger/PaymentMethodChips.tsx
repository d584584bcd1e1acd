import type { PaymentMethod } from '@freguesia/domain/documents/sale';
import type { ReactElement } from 'react';
import { PAYMENT_METHOD_OPTIONS } from '../../lib/ledger/methodOptions';
import { ChipGroup, type OptionGroupProps } from '../ui/Chip';

export function PaymentMethodChips(props: Pick<OptionGroupProps<PaymentMethod>, 'value' | 'onChange'>): ReactElement {
  return <ChipGroup {...props} isStretched label="Forma de pagamento" options={PAYMENT_METHOD_OPTIONS} />;
}
