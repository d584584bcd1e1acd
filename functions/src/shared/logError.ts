import * as logger from 'firebase-functions/logger';

/** Logs the name, codes and stack frames of `error`. Its message is left out, since it can quote personal data. */
export function logError(summary: string, error: unknown): void {
  const { name, code, errorCode, responseCode, stack } = Object(error);
  const stackFrames = String(stack).match(/^ {4}at .+$/gm) ?? [];
  logger.write({ severity: 'ERROR', message: summary, errorName: name, code, errorCode, responseCode, stackFrames });
}
