import type { AssistResponse, CallableErrorCode, CallableRequest } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import type { Account } from '@freguesia/domain/documents/account';
import { MAX_ASSISTANT_REQUESTS_PER_DAY } from '@freguesia/domain/limits';
import type { Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getAccountReference, requireActiveAccount } from '../shared/accountDocuments';
import { consumeRateLimit, releaseRateLimit, type RateLimit } from '../shared/rateLimit';
import { toSaoPauloDate } from '../shared/saoPauloTime';
import type { AssistantContext } from './assistantContext';
import { composeMessage } from './composeMessage';
import { suggestProduct } from './suggestProduct';
import { summarizeWeek } from './summarizeWeek';

type AssistRequest = CallableRequest<'assist'>;

/** The app's timeout is 45 s, which also covers a cold start and the network. */
const RESPONSE_TIMEOUT_MS = 35_000;

/** Answers one assistant request. Only an answered request is logged and counts toward the daily limit. */
export async function assist(
  dependencies: Dependencies,
  accountId: string,
  request: AssistRequest,
): Promise<AssistResponse> {
  const { firestore, clock } = dependencies;
  const deadline = clock.now() + RESPONSE_TIMEOUT_MS;
  const context = createContext(dependencies, accountId, await requireAssistantEnabled(firestore, accountId));

  const rateLimit: RateLimit = {
    key: ['assistantRequests', accountId],
    maxCount: MAX_ASSISTANT_REQUESTS_PER_DAY,
    window: { type: 'day' },
  };
  const reservation = await consumeRateLimit(dependencies, rateLimit);
  if (!reservation.isAllowed) {
    const message = `The limit of ${rateLimit.maxCount} requests per day is reached`;
    throw new CodedError<CallableErrorCode>('assistantLimitReached', message);
  }

  try {
    const response = await generateResponse(context, request);
    if (clock.now() > deadline) {
      throw new CodedError<CallableErrorCode>('assistantFailed', `The response took over ${RESPONSE_TIMEOUT_MS} ms`);
    }
    // Discards the reply if the assistant was turned off while the model was writing.
    await requireAssistantEnabled(firestore, accountId);
    await context.accountReference.collection('aiRequests').add({
      kind: request.kind,
      customerId: request.kind === 'weekly' ? null : request.customerId,
      createdAt: clock.now(),
    });
    return response;
  } catch (error) {
    await releaseRateLimit(dependencies, rateLimit, reservation.entryId);
    throw error;
  }
}

async function requireAssistantEnabled(firestore: Firestore, accountId: string): Promise<Account> {
  const account = await requireActiveAccount(firestore, accountId);
  if (!account.aiEnabled || account.aiConsentAt === null) {
    throw new CodedError<CallableErrorCode>('assistantDisabled', 'aiEnabled must be true and aiConsentAt must be set');
  }
  return account;
}

function createContext(dependencies: Dependencies, accountId: string, account: Account): AssistantContext {
  const { firestore, clock } = dependencies;
  return {
    account,
    accountReference: getAccountReference(firestore, accountId),
    today: toSaoPauloDate(clock.now()),
    async promptModel(instructions, data) {
      // Reading `data` can take seconds, and none of it may leave once the assistant is off.
      await requireAssistantEnabled(firestore, accountId);
      return dependencies.completeChat({ instructions, data });
    },
  };
}

async function generateResponse(context: AssistantContext, request: AssistRequest): Promise<AssistResponse> {
  switch (request.kind) {
    case 'message':
      return { kind: 'message', text: await composeMessage(context, request.customerId) };
    case 'suggestion':
      return { kind: 'suggestion', ...(await suggestProduct(context, request.customerId)) };
    case 'weekly':
      return { kind: 'weekly', text: await summarizeWeek(context) };
  }
}
