import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createPaymentFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { buildCustomerRows, buildInstalmentRows, buildSaleRows } from './exportRows';

const TODAY = '2027-02-01';
const collections = createCollectionsFixture({
  customers: [
    createCustomerFixture({ birthDay: 8, birthMonth: 3, notes: 'Pele seca' }),
    createTombstoneFixture({ id: 'deleted' }),
  ],
  sales: [
    createSaleFixture({
      plan: { instalmentCount: 2, firstDueDate: '2027-01-31' },
      payments: [createPaymentFixture({ amountCents: 2000 })],
    }),
  ],
});

const joinDataRows = (rows) => rows.slice(1).map((row) => row.join(';'));

test('buildCustomerRows lists each live customer with her totals', () => {
  assert.deepEqual(joinDataRows(buildCustomerRows(collections, TODAY)), [
    'Ana Beatriz Souza;(11) 90000-0142;8 de mar;;Pele seca;100,00;80,00',
  ]);
});

test('buildSaleRows lists each sale with its lines and amounts', () => {
  assert.deepEqual(joinDataRows(buildSaleRows(collections)), [
    '1;12/01/2027;Ana Beatriz Souza;venda;1 x Hidratante Castanha (100,00);Fiado;0,00;100,00;20,00;80,00;30,00',
  ]);
});

test('buildInstalmentRows lists each instalment with its status and payments', () => {
  assert.deepEqual(joinDataRows(buildInstalmentRows(collections, TODAY)), [
    '1;12/01/2027;Ana Beatriz Souza;1ª;31/01/2027;50,00;20,00;30,00;Em atraso;12/01/2027 Pix 20,00',
    '1;12/01/2027;Ana Beatriz Souza;2ª;28/02/2027;50,00;0,00;50,00;Em aberto;',
  ]);
});
