import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { findCustomer, findCustomerByPhone } from './customerSelectors';

test('findCustomer follows a chain of merges', () => {
  const collections = createCollectionsFixture({
    customers: [
      createTombstoneFixture({ id: 'a', mergedIntoCustomerId: 'b' }),
      createTombstoneFixture({ id: 'b', mergedIntoCustomerId: 'c' }),
      createCustomerFixture({ id: 'c' }),
    ],
  });

  assert.equal(findCustomer(collections, 'a').id, 'c');
});

test('findCustomer returns null for a cycle of merges', () => {
  const collections = createCollectionsFixture({
    customers: [
      createTombstoneFixture({ id: 'a', mergedIntoCustomerId: 'b' }),
      createTombstoneFixture({ id: 'b', mergedIntoCustomerId: 'a' }),
    ],
  });

  assert.equal(findCustomer(collections, 'a'), null);
});

const SHARED_PHONE = '5511900000142';
const HOUSEHOLD = createCollectionsFixture({
  customers: [
    createCustomerFixture({ id: 'daughter', name: 'Júlia Souza', phone: SHARED_PHONE, createdAt: 2 }),
    createCustomerFixture({ id: 'mother', name: 'Ana Souza', phone: SHARED_PHONE, createdAt: 1 }),
  ],
});

test('findCustomerByPhone prefers the owner with the same first name', () => {
  assert.equal(findCustomerByPhone(HOUSEHOLD, SHARED_PHONE, 'julia').id, 'daughter');
});

test('findCustomerByPhone returns the oldest owner when no first name matches', () => {
  assert.equal(findCustomerByPhone(HOUSEHOLD, SHARED_PHONE, 'Aninha').id, 'mother');
});
