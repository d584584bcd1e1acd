import { CodedError } from '@freguesia/domain/codedError';

/** Settles as `promise` does, or rejects with the `CodedError` `unreachable` after `timeoutMs`. It cancels nothing. */
export function runWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new CodedError('unreachable', `No reply within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
