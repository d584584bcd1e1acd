import { formatAmount } from '@freguesia/domain/money';
import { calculateToReceiveCents } from '@freguesia/domain/sales/ledgerTotals';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useSaveMutation } from '../account/useSaveMutation';
import { getCustomerName } from '../selectors/customerSelectors';
import { useServices } from '../servicesContext';
import { useToday } from '../useToday';
import { listDueReceivables, type Debt, type DebtTarget } from './debts';
import { useDebt } from './ledgerHooks';
import { createPaymentFormSchema, type PaymentFormValues, type ReceivedAmount } from './paymentFormSchema';
import { buildReceivePaymentChange, getDefaultPaymentMethod } from './paymentMutations';

interface PaymentForm {
  /** Live until the form is submitted, then fixed, so that the closing sheet does not preview the amount twice. */
  debt: Debt;
  control: Control<PaymentFormValues, unknown, ReceivedAmount>;
  hasChanges: boolean;
  /** Null while the typed amount is invalid or above the balance. */
  amountCents: number | null;
  setAmountCents(amountCents: number): void;
  savePayment(): Promise<void>;
}

/** The amount starts at what is due. */
export function usePaymentForm(target: DebtTarget, onSaved: () => void): PaymentForm {
  const { createId } = useServices();
  const saveMutation = useSaveMutation();
  const today = useToday();
  const liveDebt = useDebt(target);
  const [submittedDebt, setSubmittedDebt] = useState<Debt | null>(null);
  const debt = submittedDebt ?? liveDebt;
  const { customer, receivables } = debt;
  const balanceCents = calculateToReceiveCents(receivables);
  const schema = useMemo(() => createPaymentFormSchema(balanceCents), [balanceCents]);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      amount: formatAmount(calculateToReceiveCents(listDueReceivables(receivables, today))),
      paidDate: today,
      method: receivables[0] ? getDefaultPaymentMethod(receivables[0].sale) : 'pix',
    },
  });
  const values = useWatch({ control });

  async function recordPayment(receivedAmount: ReceivedAmount): Promise<void> {
    const payment = { ...receivedAmount, paymentId: createId() };
    const { drafts, ...feedback } = buildReceivePaymentChange(getCustomerName(customer), receivables, payment);
    setSubmittedDebt(debt);
    if (await saveMutation(drafts, feedback)) onSaved();
    else setSubmittedDebt(null);
  }

  return {
    debt,
    control,
    hasChanges: formState.isDirty,
    amountCents: schema.safeParse(values).data?.amountCents ?? null,
    setAmountCents: (amountCents) => setValue('amount', formatAmount(amountCents), { shouldValidate: true }),
    savePayment: handleSubmit(recordPayment),
  };
}
