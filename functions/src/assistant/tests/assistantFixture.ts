import { startModelServer } from '@freguesia/dev/model/modelServer';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import {
  createAccountFixture,
  createCustomerFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { createChatModel } from '../../adapters/chatModel';
import { getAccountReference } from '../../shared/accountDocuments';
import { assist } from '../assist';

/** 23:30 on 12 January in São Paulo, which is already 13 January in UTC. */
export const NOW = Date.parse('2027-01-13T02:30:00Z');
export const MESSAGE_REQUEST = { kind: 'message', customerId: 'customer-1' };
export const SUGGESTION_REQUEST = { kind: 'suggestion', customerId: 'customer-1' };
export const WEEKLY_REQUEST = { kind: 'weekly' };

/** Seeds an account with the assistant on, and points the real model adapter at a stand-in of the test's own. */
export async function createAssistantFixture(context, { accountFields, ...documents } = {}) {
  const modelServer = await startModelServer({ host: '127.0.0.1', port: 0 });
  context.after(() => modelServer.close());
  const dependencies = createTestDependencies({
    clock: { now: () => NOW },
    completeChat: createChatModel({ url: modelServer.url, apiKey: 'test-key', modelName: 'test', timeoutMs: 60_000 }),
  });
  const { accountId } = await seedAccount({
    account: [createAccountFixture({ aiEnabled: true, aiConsentAt: NOW, ...accountFields })],
    customers: [createCustomerFixture()],
    sales: [createSaleFixture()],
    ownProducts: [],
    networks: [],
    networkProducts: [],
    ...documents,
  });

  return {
    accountId,
    dependencies,
    accountReference: getAccountReference(dependencies.firestore, accountId),
    requestBodies: modelServer.requestBodies,
    getPromptData: () => JSON.parse(modelServer.requestBodies.at(-1).messages[1].content),
    callAssist: (request, overrides = {}) => assist({ ...dependencies, ...overrides }, accountId, request),
  };
}
