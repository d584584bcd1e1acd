import { createSaleLineFixture, createStoreItemFixture } from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildReminderMessage } from './reminderMessage';
import { listRepurchaseCards } from './repurchaseCards';
import { createPastSaleFixture, createStateFixture, TODAY } from './repurchaseFixtures';

function buildMessage(documents: Parameters<typeof createStateFixture>[0]) {
  const { collections, catalog } = createStateFixture({ sales: [createPastSaleFixture(28)], ...documents });
  const [card] = listRepurchaseCards(collections, catalog, TODAY, 'due');
  assert.ok(card);
  return buildReminderMessage(card, 'https://loja.example.com/marcia');
}

test('buildReminderMessage has the first name, the product, the current price and the store link', () => {
  assert.equal(
    buildMessage({ storeItems: [createStoreItemFixture({ priceOverrideCents: 6490 })] }),
    'Oi, Ana! Tudo bem? Ainda tem Hidratante Castanha? Se estiver no finzinho, separo mais pra você. ' +
      'Está R$\u00a064,90.\n\nSe preferir, é só pedir por aqui:\nhttps://loja.example.com/marcia',
  );
});

test('buildReminderMessage puts each of several products on its own line', () => {
  const lines = [createSaleLineFixture(), createSaleLineFixture({ productRef: 'other', name: 'Sabonete' })];

  assert.match(
    buildMessage({ sales: [createPastSaleFixture(28, { lines })] }),
    /\n• Hidratante Castanha: R\$\s100,00\n• Sabonete\n/,
  );
});

test('buildReminderMessage quotes no price for a product that left the catalog', () => {
  assert.doesNotMatch(buildMessage({ networkProducts: [] }), /R\$/);
});
