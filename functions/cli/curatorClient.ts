import { emailSchema, type CallableResponse } from '@freguesia/domain/callableApi';
import { z } from 'zod';
import { CommandError } from './commandError';

const REQUEST_TIMEOUT_MS = 300_000;

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const settingsSchema = z.object({
  CURATOR_EMAIL: emailSchema,
  FIREBASE_API_KEY: z.string().min(1),
  FUNCTIONS_BASE_URL: baseUrlSchema,
  AUTH_BASE_URL: baseUrlSchema,
});

export type CuratorSettings = z.infer<typeof settingsSchema>;

export function readCuratorSettings(environment: object): CuratorSettings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const variableNames = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new CommandError(`Missing or invalid environment variables: ${variableNames}. See docs/catalog-import.md.`);
}

/** E-mails a sign-in code, asks `promptForCode` for it, and returns the curator's ID token. */
export async function signInCurator(settings: CuratorSettings, promptForCode: () => Promise<string>): Promise<string> {
  const email = settings.CURATOR_EMAIL;
  await callFunction(settings, 'requestCode', { email });
  const code = (await promptForCode()).replace(/\D/g, '');
  const { token } = await callFunction<CallableResponse<'verifyCode'>>(settings, 'verifyCode', { email, code });

  const signInUrl = new URL(`${settings.AUTH_BASE_URL}/v1/accounts:signInWithCustomToken`);
  signInUrl.searchParams.set('key', settings.FIREBASE_API_KEY);
  const { idToken } = await postJson<{ idToken: string }>(signInUrl, { token, returnSecureToken: true });
  return idToken;
}

/** Calls a function over the documented HTTP protocol of callable functions. */
export async function callFunction<Result>(
  settings: CuratorSettings,
  functionName: string,
  data: object,
  idToken?: string,
): Promise<Result> {
  const url = new URL(`${settings.FUNCTIONS_BASE_URL}/${functionName}`);
  const { result } = await postJson<{ result: Result }>(url, { data }, idToken);
  return result;
}

async function postJson<ResponseBody>(url: URL, body: object, idToken?: string): Promise<ResponseBody> {
  const endpoint = url.origin + url.pathname;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: Error) => {
    throw new CommandError(`No response from ${endpoint}: ${error.message}. It is safe to run the command again.`);
  });

  const responseBody = await response.json().catch(() => null);
  if (!response.ok || responseBody === null) {
    const cause = responseBody?.error?.message ?? 'unexpected response body';
    throw new CommandError(`${endpoint} returned HTTP status ${response.status}: ${cause}`);
  }
  return responseBody;
}
