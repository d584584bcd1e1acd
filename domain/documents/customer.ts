import { z } from 'zod';
import { MAX_NOTES_LENGTH, MAX_REMINDER_DATE_COUNT } from '../limits';
import {
  calendarDateSchema,
  documentIdSchema,
  epochMsSchema,
  personNameSchema,
  phoneSchema,
  repurchaseDaysSchema,
  type WithId,
} from './fields';

export const customerSchema = z.object({
  name: personNameSchema,
  phone: phoneSchema.nullable(),
  birthDay: z.int().min(1).max(31).nullable(),
  birthMonth: z.int().min(1).max(12).nullable(),
  birthYear: z.int().min(1900).max(9999).nullable(),
  notes: z.string().min(1).max(MAX_NOTES_LENGTH).nullable(),
  createdAt: epochMsSchema,
});

/**
 * One customer's reminder settings for one product. Its id is `${customerId}_${productRef}`.
 * Each `...SaleId` is her latest sale of the product when the action was taken, so a new purchase resets the action.
 */
export const repurchasePreferenceSchema = z.object({
  customerId: documentIdSchema,
  productRef: documentIdSchema,
  intervalDays: repurchaseDaysSchema.nullable().default(null),
  snoozedSaleId: documentIdSchema.nullable().default(null),
  snoozedUntilDate: calendarDateSchema.nullable().default(null),
  dismissedSaleId: documentIdSchema.nullable().default(null),
  remindedSaleId: documentIdSchema.nullable().default(null),
  /** The latest reminders, oldest first. They outlast a new purchase, to attribute revenue. */
  reminderDates: z.array(calendarDateSchema).max(MAX_REMINDER_DATE_COUNT).default([]),
});

export type CustomerFields = z.infer<typeof customerSchema>;
export type Customer = WithId<CustomerFields>;
export type RepurchasePreferenceFields = z.infer<typeof repurchasePreferenceSchema>;
export type RepurchasePreference = WithId<RepurchasePreferenceFields>;

export function buildRepurchasePreferenceId(customerId: string, productRef: string): string {
  return `${customerId}_${productRef}`;
}

export function buildNewRepurchasePreference(fields: z.input<typeof repurchasePreferenceSchema>): RepurchasePreference {
  return {
    ...repurchasePreferenceSchema.parse(fields),
    id: buildRepurchasePreferenceId(fields.customerId, fields.productRef),
  };
}

export function buildNewCustomer(
  fields: Pick<CustomerFields, 'name' | 'createdAt'> & Partial<CustomerFields>,
): CustomerFields {
  return { phone: null, birthDay: null, birthMonth: null, birthYear: null, notes: null, ...fields };
}
