import type { CallableErrorCode } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import type { Response } from 'express';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/https';
import type { z } from 'zod';
import { findBodyFault } from './bodyFault';
import { describeIssue } from './describeIssue';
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

/** Returns a callable function that checks the body, runs `handleRequest`, and sends what it throws as a refusal. */
export function defineCallable(
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
  maxRequestBytes = DEFAULT_MAX_REQUEST_BYTES,
): HttpsFunction {
  const callable = onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });

  async function handleHttpRequest(request: Request, response: Response): Promise<void> {
    const requestFault = findRequestFault(request, maxRequestBytes);
    if (!requestFault) return callable(request, response);
    const error = convertToHttpsError(createRefusal('invalidRequest', requestFault));
    response.status(error.httpErrorCode.status).json({ error });
  }

  // The CLI reads a function's trigger and options from its properties.
  return Object.assign(handleHttpRequest, callable);
}

/** Returns the request's data as `schema` parses it, or throws `invalidRequest`. */
export function parseRequest<Schema extends z.ZodType>(
  request: CallableRequest<unknown>,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(request.data);
  if (!result.success) throw createRefusal('invalidRequest', describeIssue(result.error, 'data'));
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

/** `rawBody` is undefined in a request without a body, such as a CORS preflight. */
function findRequestFault({ rawBody, body }: Request, maxRequestBytes: number): string | null {
  if (!rawBody) return null;
  if (rawBody.length > maxRequestBytes) {
    return `Request must be at most ${maxRequestBytes} bytes, received ${rawBody.length}`;
  }
  // The SDK refuses a binary body by its content type, so its bytes need no check.
  return Buffer.isBuffer(body) ? null : findBodyFault(body);
}

/** Logs `error` when it is not a refusal. */
function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof CodedError) {
    const { errorCode, message, details } = error;
    return new HttpsError(STATUS_BY_ERROR_CODE[errorCode] ?? 'failed-precondition', message, { ...details, errorCode });
  }
  logError('Callable failed', error);
  return new HttpsError('internal', 'Internal error');
}

function createRefusal(errorCode: CallableErrorCode, message: string): CodedError {
  return new CodedError(errorCode, message);
}
