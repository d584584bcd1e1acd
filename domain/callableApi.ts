import { z } from 'zod';
import { storeSlugSchema } from './documents/account';
import { documentIdSchema, personNameSchema } from './documents/fields';
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';

/** Ignores letter case and whitespace, which phone keyboards insert after a period. */
export const emailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH)
  .transform((text) => text.replace(/[\s\p{Cf}]/gu, '').toLowerCase())
  .pipe(z.email());

/** The request of each callable function that the app uses. */
export const CALLABLE_REQUEST_SCHEMAS = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/) }),
  createAccount: z.object({ displayName: personNameSchema, storeSlug: storeSlugSchema }),
  deleteAccount: z.object({}),
  getAssistantProvider: z.object({}),
  enableAssistant: z.object({}),
  assist: z.discriminatedUnion('kind', [
    z.object({ kind: z.enum(['message', 'suggestion']), customerId: documentIdSchema }),
    z.object({ kind: z.literal('weekly') }),
  ]),
};

export type AssistResponse =
  | { kind: 'message'; text: string }
  | { kind: 'suggestion'; productRef: string; reason: string }
  | { kind: 'weekly'; text: string };

interface CallableResponses {
  requestCode: { resendAfterSeconds: number };
  verifyCode: { token: string };
  createAccount: { storeSlug: string };
  deleteAccount: null;
  getAssistantProvider: { providerName: string };
  enableAssistant: { aiConsentAt: number };
  assist: AssistResponse;
}

export type CallableName = keyof typeof CALLABLE_REQUEST_SCHEMAS;
export type CallableRequest<Name extends CallableName> = z.input<(typeof CALLABLE_REQUEST_SCHEMAS)[Name]>;
export type CallableResponse<Name extends CallableName> = CallableResponses[Name];

/** A function refuses with an `HttpsError` whose `details` are `{ errorCode, ...CodedError.details }`. */
export type CallableErrorCode =
  /** Set by the client when the call times out, gets no reply or fails without an `errorCode`. */
  | 'unreachable'
  | 'invalidRequest'
  | 'unauthenticated'
  | 'permissionDenied'
  | 'accountInactive'
  /** `details.retryAfterSeconds` is the remaining wait. */
  | 'resendTooSoon'
  /** `details.retryAfterSeconds` is the remaining wait. */
  | 'tooManyCodes'
  | 'emailNotSent'
  /** `details.remainingAttemptCount` is the number of tries left. */
  | 'codeIncorrect'
  | 'codeExpired'
  | 'codeLocked'
  | 'slugTaken'
  | 'assistantDisabled'
  | 'assistantLimitReached'
  | 'assistantFailed'
  | 'customerMissing'
  | 'noPurchases'
  | 'noSuggestion';
