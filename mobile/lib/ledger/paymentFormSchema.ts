import { calendarDateSchema } from '@freguesia/domain/documents/fields';
import { paymentMethodSchema, type Payment } from '@freguesia/domain/documents/sale';
import { z } from 'zod';
import { describeMutationFailure } from '../account/failureMessages';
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
        describeMutationFailure({ errorCode: 'paymentExceedsBalance', details: { balanceCents } }),
      ),
      paidDate: calendarDateSchema,
      method: paymentMethodSchema,
    })
    .transform(({ amount, ...details }) => ({ amountCents: amount, ...details }));
}
