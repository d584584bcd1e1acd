import { z } from 'zod';
import { MAX_LINE_COUNT, MAX_PAYMENT_COUNT, MAX_SALE_QUANTITY } from '../limits';
import {
  calendarDateSchema,
  centsSchema,
  documentIdSchema,
  epochMsSchema,
  positiveCentsSchema,
  productNameSchema,
  repurchaseDaysSchema,
  type WithId,
} from './fields';

export const DOWN_PAYMENT_INSTALMENT_NUMBER = 0;

export const paymentMethodSchema = z.enum(['cash', 'pix', 'card']);
const saleMethodSchema = z.enum([...paymentMethodSchema.options, 'credit']);

const saleLineSchema = z.object({
  /** Null for a line that is in no catalog. */
  productRef: documentIdSchema.nullable(),
  name: productNameSchema,
  quantity: z.int().min(1).max(MAX_SALE_QUANTITY),
  unitPriceCents: centsSchema,
  unitCostCents: centsSchema.nullable(),
  repurchaseDays: repurchaseDaysSchema.nullable(),
});

const instalmentSchema = z.object({
  instalmentNumber: z.int().min(0),
  amountCents: positiveCentsSchema,
  dueDate: calendarDateSchema,
});

const paymentSchema = z.object({
  /** Shared by the parts of one received amount that covers several instalments or sales. */
  paymentId: documentIdSchema,
  instalmentNumber: z.int().min(0),
  amountCents: positiveCentsSchema,
  paidDate: calendarDateSchema,
  method: paymentMethodSchema,
});

export const saleSchema = z.object({
  /** An opening balance is an old debt: it has no lines, and counts in neither sales nor profit. */
  kind: z.enum(['sale', 'openingBalance']),
  customerId: documentIdSchema,
  date: calendarDateSchema,
  method: saleMethodSchema,
  discountCents: centsSchema,
  totalCents: centsSchema,
  /** Equals the sale's own id when it was converted from an order. */
  orderId: documentIdSchema.nullable(),
  lines: z.array(saleLineSchema).max(MAX_LINE_COUNT),
  /** Edits keep the paid instalments and add new ones, so the count can pass `MAX_INSTALMENT_COUNT`. */
  instalments: z.array(instalmentSchema).max(MAX_PAYMENT_COUNT),
  payments: z.array(paymentSchema).max(MAX_PAYMENT_COUNT),
  createdAt: epochMsSchema,
});

export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
export type SaleMethod = z.infer<typeof saleMethodSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;
export type Instalment = z.infer<typeof instalmentSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type SaleFields = z.infer<typeof saleSchema>;
export type Sale = WithId<SaleFields>;
