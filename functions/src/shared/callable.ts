import type { CallableErrorCode } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import type { z } from 'zod';
import { logError } from './logError';

/** Any other `errorCode` is a `failed-precondition`. None maps to HTTP 500, which is left for defects. */
const STATUS_BY_ERROR_CODE: Record<string, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  accountInactive: 'permission-denied',
  resendTooSoon: 'resource-exhausted',
  tooManyCodes: 'resource-exhausted',
  assistantLimitReached: 'resource-exhausted',
  emailNotSent: 'unavailable',
  assistantFailed: 'unavailable',
  slugTaken: 'already-exists',
  customerMissing: 'not-found',
} satisfies Partial<Record<CallableErrorCode, FunctionsErrorCode>>;

const DEFAULT_MAX_REQUEST_BYTES = 4096;

/** Runs a callable's body, and converts what it throws to an `HttpsError`. */
export async function runCallable<Response>(handleRequest: () => Promise<Response>): Promise<Response> {
  try {
    return await handleRequest();
  } catch (error) {
    if (error instanceof CodedError) {
      const { errorCode, message, details } = error;
      const status = STATUS_BY_ERROR_CODE[errorCode] ?? 'failed-precondition';
      throw new HttpsError(status, message, { ...details, errorCode });
    }
    logError('Callable failed', error);
    throw new HttpsError('internal', 'Internal error');
  }
}

/** Returns the request's data as `schema` parses it, or throws `invalidRequest`. */
export function parseRequest<Schema extends z.ZodType>(
  request: CallableRequest<unknown>,
  schema: Schema,
  maxRequestBytes = DEFAULT_MAX_REQUEST_BYTES,
): z.output<Schema> {
  const requestBytes = request.rawRequest.rawBody.length;
  if (requestBytes > maxRequestBytes) {
    throw createRefusal('invalidRequest', `Request must be at most ${maxRequestBytes} bytes, received ${requestBytes}`);
  }
  const result = schema.safeParse(request.data);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createRefusal('invalidRequest', `${['data', ...(issue?.path ?? [])].join('.')}: ${issue?.message}`);
  }
  return result.data;
}

/** Returns the caller's user id, which is also her account id, or throws `unauthenticated`. */
export function requireCallerId({ auth }: CallableRequest<unknown>): string {
  if (!auth?.uid) throw createRefusal('unauthenticated', 'The request has no valid ID token');
  return auth.uid;
}

/** Returns the caller's user id, or throws unless her token has the `curator` claim. */
export function requireCuratorId(request: CallableRequest<unknown>): string {
  const callerId = requireCallerId(request);
  if (request.auth?.token.curator !== true) throw createRefusal('permissionDenied', 'The curator claim is required');
  return callerId;
}

function createRefusal(errorCode: CallableErrorCode, message: string): CodedError {
  return new CodedError(errorCode, message);
}
