import type { CallableName, CallableRequest, CallableResponse } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import { runWithTimeout } from '../lib/runWithTimeout';
import type { CallFunction } from '../lib/services';

/** Allows for a cold start on a slow mobile connection. */
const DEFAULT_TIMEOUT_MS = 20_000;
const TIMEOUT_OVERRIDES_MS: Partial<Record<CallableName, number>> = { assist: 45_000, deleteAccount: 70_000 };

const refusalSchema = z.object({
  details: z.object({ errorCode: z.string() }).catchall(z.union([z.string(), z.number()])),
});

function toCodedError(name: CallableName, error: unknown): CodedError {
  const message = `callable ${name} failed: ${String(error)}`;
  const refusal = refusalSchema.safeParse(error);
  if (!refusal.success) return new CodedError('unreachable', message);

  const { errorCode, ...details } = refusal.data.details;
  return new CodedError(errorCode, message, details);
}

export function createCallFunction(functions: Functions): CallFunction {
  return async <Name extends CallableName>(name: Name, request: CallableRequest<Name>) => {
    const timeoutMs = TIMEOUT_OVERRIDES_MS[name] ?? DEFAULT_TIMEOUT_MS;
    const sendRequest = httpsCallable<unknown, CallableResponse<Name>>(functions, name, { timeout: timeoutMs });
    try {
      // The SDK's timeout starts only after the ID token refresh, which can stall too.
      const response = await runWithTimeout(sendRequest(request), timeoutMs);
      return response.data;
    } catch (error) {
      throw toCodedError(name, error);
    }
  };
}
