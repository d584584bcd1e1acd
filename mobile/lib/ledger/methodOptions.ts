import { METHOD_LABELS } from './saleLabels';

export const PAYMENT_METHOD_OPTIONS = (['pix', 'cash', 'card'] as const).map((value) => ({
  value,
  label: METHOD_LABELS[value],
}));
export const SALE_METHOD_OPTIONS = [
  ...PAYMENT_METHOD_OPTIONS,
  { value: 'credit', label: METHOD_LABELS.credit },
] as const;
