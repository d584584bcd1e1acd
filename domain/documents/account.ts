import { z } from 'zod';
import {
  MAX_CITY_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PIX_KEY_LENGTH,
  MAX_STORE_SLUG_LENGTH,
  MIN_STORE_SLUG_LENGTH,
} from '../limits';
import { documentIdSchema, epochMsSchema, personNameSchema, phoneSchema } from './fields';

export const pixKeyTypeSchema = z.enum(['cpf', 'cnpj', 'email', 'phone', 'random']);
export const storeSlugSchema = z
  .string()
  .min(MIN_STORE_SLUG_LENGTH)
  .max(MAX_STORE_SLUG_LENGTH)
  .regex(/^[a-z0-9-]+$/);

/** The account fields that the owner writes. */
export const accountProfileSchema = z.object({
  displayName: personNameSchema,
  whatsappPhone: phoneSchema.nullable(),
  pixKey: z.string().min(1).max(MAX_PIX_KEY_LENGTH).nullable(),
  pixKeyType: pixKeyTypeSchema.nullable(),
  city: z.string().min(1).max(MAX_CITY_LENGTH).nullable(),
  /** A new random value on each change to the store's listing. The store function caches by it. */
  storeVersion: documentIdSchema,
  onboardingCompleted: z.boolean(),
  setupChecklistDismissed: z.boolean(),
  costsHidden: z.boolean(),
  birthdayAlertsEnabled: z.boolean(),
  instalmentAlertsEnabled: z.boolean(),
  repurchaseAlertsEnabled: z.boolean(),
  orderEmailsEnabled: z.boolean(),
});

/** The profile plus the fields that only the server writes. The owner may also set `aiEnabled` to false. */
export const accountSchema = accountProfileSchema.extend({
  email: z.string().max(MAX_EMAIL_LENGTH),
  storeSlug: storeSlugSchema,
  status: z.enum(['active', 'suspended']),
  aiEnabled: z.boolean(),
  aiConsentAt: epochMsSchema.nullable(),
  createdAt: epochMsSchema,
});

export const deletedAccountSchema = z.object({ status: z.literal('deleted'), storeSlug: storeSlugSchema });

export type PixKeyType = z.infer<typeof pixKeyTypeSchema>;
export type AccountProfile = z.infer<typeof accountProfileSchema>;
export type Account = z.infer<typeof accountSchema>;
export type DeletedAccount = z.infer<typeof deletedAccountSchema>;

type NewAccountFields = Pick<Account, 'email' | 'displayName' | 'storeSlug' | 'storeVersion' | 'createdAt'>;

export function buildNewAccount(fields: NewAccountFields): Account {
  return {
    ...fields,
    status: 'active',
    whatsappPhone: null,
    pixKey: null,
    pixKeyType: null,
    city: null,
    aiEnabled: false,
    aiConsentAt: null,
    onboardingCompleted: false,
    setupChecklistDismissed: false,
    costsHidden: false,
    birthdayAlertsEnabled: true,
    instalmentAlertsEnabled: true,
    repurchaseAlertsEnabled: true,
    orderEmailsEnabled: true,
  };
}
