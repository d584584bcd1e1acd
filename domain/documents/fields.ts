import { z } from 'zod';
import {
  MAX_AMOUNT_CENTS,
  MAX_CATEGORY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_REPURCHASE_DAYS,
} from '../limits';

// An absent value is stored as null, never as a missing field.

export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$/);
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const positiveCentsSchema = centsSchema.min(1);
export const calendarDateSchema = z.iso.date();
/** Milliseconds since the Unix epoch. */
export const epochMsSchema = z.int().min(0);
/** E.164 digits, as `parsePhone` returns them. */
export const phoneSchema = z.string().regex(/^55\d{10,11}$/);
export const personNameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const productNameSchema = z.string().min(1).max(MAX_PRODUCT_NAME_LENGTH);
export const categorySchema = z.string().min(1).max(MAX_CATEGORY_LENGTH);
export const repurchaseDaysSchema = z.int().min(1).max(MAX_REPURCHASE_DAYS);

/** A document's fields with its id. Firestore keeps the id in the path, not in the fields. */
export type WithId<Fields> = Fields & { id: string };
