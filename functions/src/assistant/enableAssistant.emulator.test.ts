import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enableAssistant } from './enableAssistant';
import { getAssistantProvider } from './getAssistantProvider';
import { createAssistantFixture, NOW } from './tests/assistantFixture';

test('enableAssistant stores aiEnabled and aiConsentAt with a new updatedAt', async (context) => {
  const accountFields = { aiEnabled: false, aiConsentAt: null };
  const { dependencies, accountId, accountReference } = await createAssistantFixture(context, { accountFields });
  const previousUpdatedAt = (await accountReference.get()).get('updatedAt');

  assert.deepEqual(await enableAssistant(dependencies, accountId), { aiConsentAt: NOW });

  const { aiEnabled, aiConsentAt, updatedAt } = (await accountReference.get()).data();
  assert.deepEqual({ aiEnabled, aiConsentAt }, { aiEnabled: true, aiConsentAt: NOW });
  assert.ok(updatedAt > previousUpdatedAt);
});

for (const status of ['suspended', 'deleted']) {
  test(`enableAssistant rejects with accountInactive for a ${status} account`, async (context) => {
    const { dependencies, accountId } = await createAssistantFixture(context, { accountFields: { status } });

    await assert.rejects(enableAssistant(dependencies, accountId), { errorCode: 'accountInactive' });
  });
}

test('getAssistantProvider returns the configured provider name', async (context) => {
  const { dependencies, accountId } = await createAssistantFixture(context, { accountFields: { aiEnabled: false } });

  const { providerName } = await getAssistantProvider(dependencies, accountId);

  assert.equal(providerName, dependencies.settings.modelProviderName);
});
