import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

export const SECRETS = [defineSecret('HASH_SECRET'), defineSecret('SMTP_PASSWORD'), defineSecret('MODEL_API_KEY')];

const PARAMETERS = [
  defineString('STORE_BASE_URL', { description: 'Public URL of the loja function' }),
  defineString('SMTP_HOST', { description: 'Host name of the SMTP server' }),
  defineInt('SMTP_PORT', { description: '465 for TLS, or 587 for STARTTLS', default: 587 }),
  defineString('SMTP_USER', { description: 'User name on the SMTP server' }),
  defineString('SMTP_FROM_ADDRESS', { description: 'Sender address of every e-mail' }),
  defineString('MODEL_URL', { description: 'Full URL of a chat-completions endpoint' }),
  defineString('MODEL_NAME', { description: 'Model name sent to MODEL_URL' }),
  defineString('MODEL_PROVIDER_NAME', { description: 'Provider name shown in the consent sheet' }),
];

const textSchema = z.string().trim().min(1, { error: 'is not set', abort: true });
const httpsUrlSchema = textSchema.pipe(z.url({ protocol: /^https$/, error: 'must be an https URL' }));

const settingsSchema = z.object({
  HASH_SECRET: textSchema.min(32, 'must have at least 32 characters'),
  SMTP_PASSWORD: textSchema,
  MODEL_API_KEY: textSchema,
  STORE_BASE_URL: httpsUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  SMTP_HOST: textSchema,
  SMTP_PORT: z.int().min(1, 'is not set'),
  SMTP_USER: textSchema,
  SMTP_FROM_ADDRESS: textSchema.pipe(z.email('must be an e-mail address')),
  MODEL_URL: httpsUrlSchema,
  MODEL_NAME: textSchema,
  MODEL_PROVIDER_NAME: textSchema,
});

/** Returns the production settings at run time, or throws an error that names each missing or invalid one. */
export function readSettings(): z.output<typeof settingsSchema> {
  const values = [...SECRETS, ...PARAMETERS].map((parameter) => [parameter.name, parameter.value()]);
  const result = settingsSchema.safeParse(Object.fromEntries(values));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid settings: ${problems.join('; ')}`);
  }
  return result.data;
}
