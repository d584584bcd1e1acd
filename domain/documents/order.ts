import { z } from 'zod';
import { MAX_LINE_COUNT, MAX_ORDER_NOTE_LENGTH, MAX_ORDER_QUANTITY } from '../limits';
import {
  centsSchema,
  documentIdSchema,
  epochMsSchema,
  personNameSchema,
  phoneSchema,
  productNameSchema,
  type WithId,
} from './fields';

export const orderLineSchema = z.object({
  productRef: documentIdSchema,
  name: productNameSchema,
  quantity: z.int().min(1).max(MAX_ORDER_QUANTITY),
  unitPriceCents: centsSchema,
});

export const orderSchema = z.object({
  confirmationNumber: z.string().regex(/^\d{6}$/),
  shopperName: personNameSchema,
  shopperPhone: phoneSchema,
  note: z.string().min(1).max(MAX_ORDER_NOTE_LENGTH).nullable(),
  lines: z.array(orderLineSchema).min(1).max(MAX_LINE_COUNT),
  totalCents: centsSchema,
  status: z.enum(['new', 'converted', 'rejected']),
  createdAt: epochMsSchema,
});

export type OrderLine = z.infer<typeof orderLineSchema>;
export type OrderFields = z.infer<typeof orderSchema>;
export type Order = WithId<OrderFields>;
export type OrderStatus = OrderFields['status'];
