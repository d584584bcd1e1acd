import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sumBy } from '@freguesia/domain/arrays';
import {
  createNetworkFixture,
  createNetworkLinkFixture,
  createNetworkProductFixture,
  createOpeningBalanceFixture,
  createOwnProductFixture,
  createSaleFixture,
  createSaleLineFixture,
  createStoreItemFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { Query } from 'firebase-admin/firestore';
import { createAssistantFixture, SUGGESTION_REQUEST } from './tests/assistantFixture';

/** A linked network with every product in the store. The customer has bought the first product. */
function createCatalogFixture(productFields, linkFields = {}) {
  const networkId = randomUUID();
  const networkProducts = productFields.map((fields, index) =>
    createNetworkProductFixture({ id: `${networkId}_${1000 + index}`, networkId, ...fields }),
  );
  return {
    networks: [createNetworkFixture({ id: networkId })],
    networkLinks: [createNetworkLinkFixture({ id: networkId, ...linkFields })],
    networkProducts,
    storeItems: networkProducts.map(({ id }) => createStoreItemFixture({ id })),
    sales: [createSaleFixture({ lines: [createSaleLineFixture({ productRef: networkProducts[0].id })] })],
  };
}

function createProductFields(productCount) {
  return Array.from({ length: productCount }, (_, index) => ({ name: `Creme ${index}` }));
}

function createChatOverride(productName) {
  return { completeChat: async () => JSON.stringify({ productName, reason: 'Combina com ela.' }) };
}

test('assist suggestion returns the productRef of the chosen name, in any letter case', async (context) => {
  const catalog = createCatalogFixture([{ name: 'Creme' }, { name: 'Batom' }, { name: 'Loção Maçã' }]);
  const { callAssist } = await createAssistantFixture(context, catalog);

  assert.deepEqual(await callAssist(SUGGESTION_REQUEST, createChatOverride('loção maçã')), {
    kind: 'suggestion',
    productRef: catalog.networkProducts[2].id,
    reason: 'Combina com ela.',
  });
});

test('assist suggestion rejects with assistantFailed when the model invents a product', async (context) => {
  const { callAssist } = await createAssistantFixture(context, { ownProducts: [createOwnProductFixture()] });

  await assert.rejects(callAssist(SUGGESTION_REQUEST, createChatOverride('Elixir')), { errorCode: 'assistantFailed' });
});

test('assist suggestion offers no purchased, retired or deleted product', async (context) => {
  const catalog = createCatalogFixture([{ name: 'Creme' }, { name: 'Batom' }, { name: 'Sérum', retired: true }]);
  const { callAssist, getPromptData } = await createAssistantFixture(context, {
    ...catalog,
    ownProducts: [createOwnProductFixture({ name: 'Vela' }), createTombstoneFixture({ id: 'deleted-product' })],
    storeItems: [...catalog.storeItems, createStoreItemFixture({ id: 'deleted-product' })],
  });

  await callAssist(SUGGESTION_REQUEST);

  assert.deepEqual(getPromptData().catalogNames, ['Batom', 'Vela']);
});

test('assist suggestion rejects with noSuggestion when her only network was removed', async (context) => {
  const catalog = createCatalogFixture(createProductFields(3), { enabled: false });
  const { callAssist } = await createAssistantFixture(context, catalog);

  await assert.rejects(callAssist(SUGGESTION_REQUEST), { errorCode: 'noSuggestion' });
});

test('assist suggestion rejects with noPurchases for a customer with only an opening balance', async (context) => {
  const { callAssist } = await createAssistantFixture(context, { sales: [createOpeningBalanceFixture()] });

  await assert.rejects(callAssist(SUGGESTION_REQUEST), { errorCode: 'noPurchases' });
});

test('assist suggestion offers a product of a purchased category from the end of the catalog', async (context) => {
  const productFields = [
    { name: 'Xampu', category: 'Cabelo' },
    ...createProductFields(100),
    { name: 'Máscara', category: 'Cabelo' },
  ];
  const { callAssist, getPromptData } = await createAssistantFixture(context, createCatalogFixture(productFields));

  await callAssist(SUGGESTION_REQUEST);

  assert.equal(getPromptData().catalogNames[0], 'Máscara');
});

test('assist suggestion queries as many documents for 600 products as for 100', async (context) => {
  async function countQueriedDocuments(productCount) {
    const { callAssist } = await createAssistantFixture(
      context,
      createCatalogFixture(createProductFields(productCount)),
    );
    const { mock } = context.mock.method(Query.prototype, 'get');
    await callAssist(SUGGESTION_REQUEST);
    mock.restore();
    return sumBy(await Promise.all(mock.calls.map(({ result }) => result)), ({ size }) => size);
  }

  const smallCatalogCount = await countQueriedDocuments(100);

  assert.ok(smallCatalogCount > 0);
  assert.equal(await countQueriedDocuments(600), smallCatalogCount);
});
