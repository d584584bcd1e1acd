import { CALLABLE_REQUEST_SCHEMAS } from '@freguesia/domain/callableApi';
import { FUNCTIONS_REGION } from '@freguesia/domain/functionsRegion';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, type CallableRequest, type HttpsFunction } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import type { z } from 'zod';
import { eraseAccount } from './account/accountDeletion';
import { createAccount } from './account/createAccount';
import { deleteAccount } from './account/deleteAccount';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import type { Dependencies } from './dependencies';
import { parseRequest, requireCallerId, runCallable } from './shared/callable';

/**
 * Returns every function by its deployed name, for an entry point to export.
 * `getDependencies` is called only while a function runs, since secrets do not exist before then.
 */
export function createFunctions(
  getDependencies: () => Dependencies,
  options: Pick<GlobalOptions, 'secrets' | 'maxInstances'> = {},
): Record<string, unknown> {
  const baseOptions = { ...options, region: FUNCTIONS_REGION };

  function defineCallable(handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>): HttpsFunction {
    return onCall(baseOptions, (request) => runCallable(() => handleRequest(request)));
  }

  function definePublicCallable<Schema extends z.ZodType>(
    schema: Schema,
    handler: (dependencies: Dependencies, request: z.output<Schema>) => Promise<unknown>,
  ): HttpsFunction {
    return defineCallable((request) => handler(getDependencies(), parseRequest(request, schema)));
  }

  function defineSignedInCallable<Schema extends z.ZodType>(
    schema: Schema,
    handler: (dependencies: Dependencies, callerId: string, request: z.output<Schema>) => Promise<unknown>,
  ): HttpsFunction {
    return defineCallable((request) =>
      handler(getDependencies(), requireCallerId(request), parseRequest(request, schema)),
    );
  }

  return {
    requestCode: definePublicCallable(CALLABLE_REQUEST_SCHEMAS.requestCode, requestCode),
    verifyCode: definePublicCallable(CALLABLE_REQUEST_SCHEMAS.verifyCode, verifyCode),
    createAccount: defineSignedInCallable(CALLABLE_REQUEST_SCHEMAS.createAccount, createAccount),
    deleteAccount: defineSignedInCallable(CALLABLE_REQUEST_SCHEMAS.deleteAccount, deleteAccount),

    eraseAccount: onDocumentCreated(
      { ...baseOptions, document: 'accountDeletions/{accountId}', retry: true, timeoutSeconds: 540 },
      ({ params }) => eraseAccount(getDependencies(), params.accountId),
    ),
  };
}
