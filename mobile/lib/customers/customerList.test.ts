import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPastSaleFixture, createStateFixture, TODAY } from '../repurchase/repurchaseFixtures';
import { countCustomersByFilter } from './customerFilters';
import { listCustomerGroups, type CustomerListOptions } from './customerList';

const PAID = { payments: [createPaymentFixture()] };
const { collections, catalog } = createStateFixture({
  customers: [
    createCustomerFixture({ id: 'erica', name: 'Érica', createdAt: Date.parse('2026-01-01') }),
    createCustomerFixture({ id: 'edna', name: 'edna', createdAt: Date.parse(TODAY), birthDay: 2, birthMonth: 1 }),
    createCustomerFixture({ id: 'carla', name: 'Carla', birthDay: 1, birthMonth: 2 }),
    createCustomerFixture({ id: 'bia', name: 'Bia' }),
    createCustomerFixture({ id: 'neighbor', name: '32 Vizinha' }),
  ],
  sales: [
    createPastSaleFixture(28, { customerId: 'carla', ...PAID }),
    createPastSaleFixture(89, { customerId: 'neighbor', lines: [], totalCents: 0 }),
    createPastSaleFixture(90, { customerId: 'bia', lines: [], totalCents: 0 }),
    createPastSaleFixture(200, { customerId: 'bia', ...PAID }),
    createPastSaleFixture(300, { customerId: 'bia' }),
    createOpeningBalanceFixture({ customerId: 'edna', date: TODAY, totalCents: 90_000 }),
  ],
});

function listGroups(options: Partial<CustomerListOptions>) {
  return listCustomerGroups(collections, catalog, TODAY, { filter: 'all', sort: 'name', query: '', ...options });
}

function listIds(options: Partial<CustomerListOptions>) {
  return listGroups(options).flatMap((group) => group.items.map((entry) => entry.customer.id));
}

test('listCustomerGroups makes one section for each initial, ignoring case and accents', () => {
  assert.deepEqual(
    listGroups({}).map((group) => group.title),
    ['#', 'B', 'C', 'E'],
  );
});

test('listCustomerGroups counts an opening balance as owing', () => {
  assert.deepEqual(listIds({ filter: 'owing' }), ['bia', 'edna']);
});

test('listCustomerGroups lists who is due for repurchase', () => {
  assert.deepEqual(listIds({ filter: 'repurchase' }), ['carla']);
});

test("listCustomerGroups lists this month's birthdays, past ones included", () => {
  assert.deepEqual(listIds({ filter: 'birthday' }), ['edna']);
});

test('listCustomerGroups lists as inactive 90 days after the last purchase, or after registration without one', () => {
  assert.deepEqual(listIds({ filter: 'inactive' }), ['bia', 'erica']);
});

test('listCustomerGroups sorts by latest purchase, ignoring opening balances', () => {
  assert.deepEqual(listIds({ sort: 'latestPurchase' }), ['carla', 'neighbor', 'bia', 'edna', 'erica']);
});

test('listCustomerGroups sorts by total bought, then by name', () => {
  assert.deepEqual(listIds({ sort: 'totalBought' }), ['bia', 'carla', 'neighbor', 'edna', 'erica']);
});

test('listCustomerGroups searches within the filter', () => {
  assert.deepEqual(listIds({ filter: 'owing', query: 'e' }), ['edna']);
});

test('countCustomersByFilter counts the customers that each filter lists', () => {
  assert.deepEqual(countCustomersByFilter(collections, catalog, TODAY), {
    all: 5,
    owing: 2,
    repurchase: 1,
    birthday: 1,
  });
});
