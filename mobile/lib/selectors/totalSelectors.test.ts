import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { calculateMonthTotals } from './totalSelectors';

test("calculateMonthTotals counts a deleted customer's open sale as still to receive", () => {
  const collections = createCollectionsFixture({ customers: [createTombstoneFixture()], sales: [createSaleFixture()] });

  assert.equal(calculateMonthTotals(collections, '2027-03-01', '2027-03-01').toReceiveCents, 10_000);
});

test('calculateMonthTotals returns zeros for an account without sales', () => {
  assert.deepEqual(calculateMonthTotals(createCollectionsFixture(), '2027-03-01', '2027-03-01'), {
    saleCount: 0,
    soldCents: 0,
    profitCents: 0,
    receivedCents: 0,
    toReceiveCents: 0,
    overdueCents: 0,
  });
});
