import type { Customer } from '@freguesia/domain/documents/customer';
import { createCollectionsFixture, createCustomerFixture } from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLikelyDuplicate } from './duplicateCustomers';

function findDuplicateId(fields: Partial<Customer>, otherFields: Partial<Customer>) {
  const customer = createCustomerFixture(fields);
  const customers = [customer, createCustomerFixture({ id: 'other', ...otherFields })];
  return findLikelyDuplicate(createCollectionsFixture({ customers }), customer)?.id;
}

test('findLikelyDuplicate finds a customer with the same phone', () => {
  assert.equal(findDuplicateId({ name: 'Ana' }, { name: 'Aninha' }), 'other');
});

test('findLikelyDuplicate finds the same name when one has no phone', () => {
  assert.equal(findDuplicateId({ name: 'Lúcia' }, { name: 'lucia', phone: null }), 'other');
});

test('findLikelyDuplicate ignores the same name with another phone', () => {
  assert.equal(findDuplicateId({}, { phone: '5521987650012' }), undefined);
});

test('findLikelyDuplicate ignores another name when neither has a phone', () => {
  assert.equal(findDuplicateId({ name: 'Ana', phone: null }, { name: 'Bia', phone: null }), undefined);
});
