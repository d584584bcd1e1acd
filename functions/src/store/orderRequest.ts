import { documentIdSchema } from '@freguesia/domain/documents/fields';
import { orderLineSchema } from '@freguesia/domain/documents/order';
import { MAX_LINE_COUNT } from '@freguesia/domain/limits';
import { CHECKOUT_FIELD_PARSERS, type CheckoutFieldName } from '@freguesia/web/checkoutFields';
import type { OrderRequest } from '@freguesia/web/storeApi';
import { z } from 'zod';
import { describeIssue } from '../shared/describeIssue';
import { StoreError } from './storeError';

const MIN_IDEMPOTENCY_KEY_LENGTH = 20;

const orderRequestSchema = z.object({
  idempotencyKey: documentIdSchema.min(MIN_IDEMPOTENCY_KEY_LENGTH),
  shopperName: buildFieldSchema('shopperName'),
  shopperPhone: buildFieldSchema('shopperPhone'),
  note: z.preprocess((note) => note ?? '', buildFieldSchema('note')),
  lines: z
    .array(orderLineSchema.omit({ name: true }))
    .min(1)
    .max(MAX_LINE_COUNT)
    .refine(
      (lines) => new Set(lines.map((line) => line.productRef)).size === lines.length,
      'productRef must be unique',
    ),
});

/** Returns `body` with its fields normalized, or throws the `StoreError` `invalidRequest`. */
export function parseOrderRequest(body: unknown): OrderRequest {
  const result = orderRequestSchema.safeParse(body);
  if (result.success) return result.data;
  throw new StoreError({ errorCode: 'invalidRequest', message: describeIssue(result.error, 'body') });
}

function buildFieldSchema(fieldName: CheckoutFieldName): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = CHECKOUT_FIELD_PARSERS[fieldName](text);
    if ('value' in result) return result.value;
    context.addIssue(result.errorCode);
    return z.NEVER;
  });
}
