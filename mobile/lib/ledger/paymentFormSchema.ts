import { calendarDateSchema } from '@freguesia/domain/documents/fields';
import { paymentMethodSchema, type Payment } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { z } from 'zod';
import { positiveMoneyField } from '../forms/fieldSchemas';

export type PaymentDetails = Pick<Payment, 'paidDate' | 'method'>;
export type PaymentFormValues = PaymentDetails & { amount: string };
export type ReceivedAmount = PaymentDetails & Pick<Payment, 'amountCents'>;

/** Refuses an amount above `balanceCents`, and names the balance. */
export function createPaymentFormSchema(balanceCents: number): z.ZodType<ReceivedAmount, PaymentFormValues> {
  return z
    .object({
      amount: positiveMoneyField.refine(
        (amountCents) => amountCents <= balanceCents,
        `O valor passa do que falta pagar: ${formatMoney(balanceCents)}.`,
      ),
      paidDate: calendarDateSchema,
      method: paymentMethodSchema,
    })
    .transform(({ amount, ...details }) => ({ amountCents: amount, ...details }));
}
