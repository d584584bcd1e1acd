import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCollectionsFixture, createOpeningBalanceFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { listMonthlyDues } from './monthlyDues';

const TODAY = '2027-01-12';

test('listMonthlyDues omits an overdue instalment', () => {
  const sales = [createOpeningBalanceFixture({ plan: { instalmentCount: 1, firstDueDate: '2027-01-05' } })];

  assert.deepEqual(listMonthlyDues(createCollectionsFixture({ sales }), TODAY), []);
});

test('listMonthlyDues sums each coming month', () => {
  const sales = [
    createOpeningBalanceFixture({
      id: 'a',
      customerId: 'ana',
      totalCents: 200,
      plan: { instalmentCount: 2, firstDueDate: '2027-02-05' },
    }),
    createOpeningBalanceFixture({
      id: 'b',
      customerId: 'bia',
      totalCents: 40,
      plan: { instalmentCount: 2, firstDueDate: TODAY },
    }),
  ];

  assert.deepEqual(listMonthlyDues(createCollectionsFixture({ sales }), TODAY), [
    { monthDate: '2027-01-01', amountCents: 20 },
    { monthDate: '2027-02-01', amountCents: 120 },
    { monthDate: '2027-03-01', amountCents: 100 },
  ]);
});
