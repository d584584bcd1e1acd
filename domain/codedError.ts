export type ErrorDetails = Readonly<Record<string, string | number>>;

/** An expected failure. `message` is for developers; screens map `errorCode` and `details` to Portuguese. */
export class CodedError<ErrorCode extends string = string> extends Error {
  readonly errorCode: ErrorCode;
  readonly details: ErrorDetails;

  constructor(errorCode: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'CodedError';
    this.errorCode = errorCode;
    this.details = details;
  }
}

/** Returns the `errorCode` of a `CodedError`, or null for any other thrown value. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof CodedError ? error.errorCode : null;
}
