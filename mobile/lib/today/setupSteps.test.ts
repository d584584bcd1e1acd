import type { Account } from '@freguesia/domain/documents/account';
import {
  createAccountFixture,
  createOpeningBalanceFixture,
  createSaleFixture,
  createStoreItemFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStateFixture } from '../repurchase/repurchaseFixtures';
import { listSetupSteps } from './setupSteps';

function listSteps(accountFields: Partial<Account>, documents: Parameters<typeof createStateFixture>[0] = {}) {
  const { collections, catalog } = createStateFixture(documents);
  return listSetupSteps(createAccountFixture(accountFields), collections, catalog);
}

test('listSetupSteps does not count an opening balance as the first sale', () => {
  const doneSteps = listSteps({}, { sales: [createOpeningBalanceFixture()] }).filter((step) => step.isDone);

  assert.deepEqual(
    doneSteps.map((step) => step.title),
    ['Trazer clientes da agenda'],
  );
});

test('listSetupSteps returns no steps once all are done', () => {
  const documents = { sales: [createSaleFixture()], storeItems: [createStoreItemFixture()] };

  assert.deepEqual(listSteps({ pixKey: 'marcia@example.com' }, documents), []);
});

test('listSetupSteps returns no steps once dismissed', () => {
  assert.deepEqual(listSteps({ setupChecklistDismissed: true }), []);
});
