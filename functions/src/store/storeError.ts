import type { ApiFailure } from '@freguesia/web/storeApi';
import { logError } from '../shared/logError';

export const STATUS_BY_ERROR_CODE: Record<ApiFailure['errorCode'], number> = {
  invalidRequest: 400,
  totalTooLarge: 400,
  storeUnavailable: 403,
  storeNotFound: 404,
  cartChanged: 409,
  orderDeleted: 410,
  bodyTooLarge: 413,
  tooManyOrders: 429,
  storeBusy: 429,
  internal: 500,
};

/** A refusal. `failure` is the API's response body, which unlike a `CodedError`'s details can hold a list. */
export class StoreError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`The store refused the request with errorCode ${failure.errorCode}`);
    this.name = 'StoreError';
    this.failure = failure;
  }
}

/** Returns the failure to answer `error` with, and logs the error when it is not a refusal. */
export function classifyError(error: unknown): ApiFailure {
  if (error instanceof StoreError) return error.failure;
  // Express and its body parser mark a client's error with its HTTP status.
  const { status } = Object(error);
  if (status === STATUS_BY_ERROR_CODE.bodyTooLarge) return { errorCode: 'bodyTooLarge' };
  if (status >= 400 && status < 500) return { errorCode: 'invalidRequest', message: 'The URL or body is malformed' };
  logError('Store request failed', error);
  return { errorCode: 'internal' };
}
