import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { findCustomer } from './customerSelectors';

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
