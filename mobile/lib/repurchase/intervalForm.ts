import { MAX_REPURCHASE_DAYS } from '@freguesia/domain/limits';
import { z } from 'zod';

const RANGE_MESSAGE = `Digite um número de 1 a ${MAX_REPURCHASE_DAYS}.`;

export const intervalFormSchema = z.object({
  intervalDays: z
    .string()
    .regex(/^\s*\d+\s*(dias?)?\s*$/i, RANGE_MESSAGE)
    .transform((text) => Number.parseInt(text, 10))
    .refine((dayCount) => dayCount >= 1 && dayCount <= MAX_REPURCHASE_DAYS, RANGE_MESSAGE),
});
