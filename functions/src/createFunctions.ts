import { CALLABLE_REQUEST_SCHEMAS } from '@freguesia/domain/callableApi';
import { FUNCTIONS_REGION } from '@freguesia/domain/functionsRegion';
import type { Express } from 'express';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest, type CallableOptions, type HttpsFunction } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import type { z } from 'zod';
import { eraseAccount } from './account/accountDeletion';
import { createAccount } from './account/createAccount';
import { deleteAccount } from './account/deleteAccount';
import { assist } from './assistant/assist';
import { enableAssistant } from './assistant/enableAssistant';
import { getAssistantProvider } from './assistant/getAssistantProvider';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import { importCatalog } from './catalog/importCatalog';
import { importCatalogRequestSchema, MAX_IMPORT_REQUEST_BYTES } from './catalog/importCatalogApi';
import type { Dependencies } from './dependencies';
import { defineCallable, parseRequest, requireCallerId, requireCuratorId } from './shared/callable';
import { getCallerSubnet } from './shared/callerSubnet';
import { runRetriedTrigger } from './shared/trigger';
import { sendOrderEmail } from './store/sendOrderEmail';

/** For the functions that write or delete tens of thousands of documents. */
const BULK_OPTIONS = { timeoutSeconds: 540, memory: '1GiB' } as const;
/** A slow call must run to its end, to release its rate limit. */
const ASSIST_OPTIONS = { timeoutSeconds: 300 } as const;
const ORDER_EMAIL_RETRY_MS = 3_600_000;

/**
 * Returns every function by its deployed name, for an entry point to export.
 * `getDependencies` is called only while a function runs, since secrets do not exist before then.
 */
export function createFunctions(
  getDependencies: () => Dependencies,
  options: Pick<GlobalOptions, 'secrets' | 'maxInstances'> = {},
): Record<string, unknown> {
  const baseOptions = { ...options, region: FUNCTIONS_REGION, memory: '512MiB' } as const;
  let storeApp: Express | undefined;

  function definePublicCallable<Schema extends z.ZodType>(
    schema: Schema,
    handler: (dependencies: Dependencies, request: z.output<Schema>, callerSubnet: string) => Promise<unknown>,
  ): HttpsFunction {
    return defineCallable(baseOptions, (request) =>
      handler(getDependencies(), parseRequest(request, schema), getCallerSubnet(request.rawRequest.headers)),
    );
  }

  function defineSignedInCallable<Schema extends z.ZodType>(
    schema: Schema,
    handler: (dependencies: Dependencies, callerId: string, request: z.output<Schema>) => Promise<unknown>,
    optionOverrides: CallableOptions = {},
  ): HttpsFunction {
    return defineCallable({ ...baseOptions, ...optionOverrides }, (request) =>
      handler(getDependencies(), requireCallerId(request), parseRequest(request, schema)),
    );
  }

  return {
    requestCode: definePublicCallable(CALLABLE_REQUEST_SCHEMAS.requestCode, requestCode),
    verifyCode: definePublicCallable(CALLABLE_REQUEST_SCHEMAS.verifyCode, verifyCode),
    createAccount: defineSignedInCallable(CALLABLE_REQUEST_SCHEMAS.createAccount, createAccount),
    deleteAccount: defineSignedInCallable(CALLABLE_REQUEST_SCHEMAS.deleteAccount, deleteAccount),
    getAssistantProvider: defineSignedInCallable(CALLABLE_REQUEST_SCHEMAS.getAssistantProvider, getAssistantProvider),
    enableAssistant: defineSignedInCallable(CALLABLE_REQUEST_SCHEMAS.enableAssistant, enableAssistant),
    assist: defineSignedInCallable(CALLABLE_REQUEST_SCHEMAS.assist, assist, ASSIST_OPTIONS),

    importCatalog: defineCallable(
      { ...baseOptions, ...BULK_OPTIONS },
      (request) =>
        importCatalog(getDependencies(), requireCuratorId(request), parseRequest(request, importCatalogRequestSchema)),
      MAX_IMPORT_REQUEST_BYTES,
    ),

    // An explicit `invoker` is applied by every deploy, not only by the first.
    loja: onRequest({ ...baseOptions, invoker: 'public' }, async (request, response) => {
      // Loaded on first use, to keep the store's pages out of the cold start of every other function.
      const { createStoreApp } = await import('./store/createStoreApp');
      storeApp ??= createStoreApp(getDependencies);
      storeApp(request, response);
    }),

    sendOrderEmail: onDocumentCreated(
      { ...baseOptions, document: 'accounts/{accountId}/orders/{orderId}', retry: true },
      (event) => {
        const { accountId, orderId } = event.params;
        return runRetriedTrigger(
          event,
          () => sendOrderEmail(getDependencies(), accountId, orderId),
          ORDER_EMAIL_RETRY_MS,
        );
      },
    ),

    eraseAccount: onDocumentCreated(
      { ...baseOptions, ...BULK_OPTIONS, document: 'accountDeletions/{accountId}', retry: true },
      (event) => runRetriedTrigger(event, () => eraseAccount(getDependencies(), event.params.accountId)),
    ),
  };
}
