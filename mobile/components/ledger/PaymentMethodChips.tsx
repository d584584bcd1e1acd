import type { PaymentMethod } from '@freguesia/domain/documents/sale';
import type { ReactElement } from 'react';
import { METHOD_LABELS } from '../../lib/ledger/saleLabels';
import { ChipGroup, type OptionGroupProps } from '../ui/Chip';

const PAYMENT_METHODS: readonly PaymentMethod[] = ['pix', 'cash', 'card'];
const METHOD_OPTIONS = PAYMENT_METHODS.map((method) => ({ value: method, label: METHOD_LABELS[method] }));

export function PaymentMethodChips(props: Pick<OptionGroupProps<PaymentMethod>, 'value' | 'onChange'>): ReactElement {
  return <ChipGroup {...props} label="Forma de pagamento" options={METHOD_OPTIONS} />;
}
