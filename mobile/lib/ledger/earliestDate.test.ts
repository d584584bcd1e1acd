import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOpeningBalanceFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { findEarliestDate } from './earliestDate';

test('findEarliestDate returns the date of the oldest sale', () => {
  assert.equal(findEarliestDate([createSaleFixture(), createSaleFixture({ date: '2026-12-01' })]), '2026-12-01');
});

test('findEarliestDate sets no limit when there is an opening balance', () => {
  assert.equal(findEarliestDate([createSaleFixture(), createOpeningBalanceFixture()]), undefined);
});
