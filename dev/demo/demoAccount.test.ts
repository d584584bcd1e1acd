import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { groupBy } from '@freguesia/domain/arrays';
import { addDays, countDaysBetween, splitCalendarDate } from '@freguesia/domain/calendarDate';
import { listReceivables } from '@freguesia/domain/sales/ledgerTotals';
import { buildDemoAccount } from './demoAccount';

const PHOTO_DIRECTORY = join(__dirname, '../public/demo-photos');

function buildAccountOn(today) {
  return buildDemoAccount({ now: Date.parse(`${today}T09:41:00`), photoBaseUrl: PHOTO_DIRECTORY });
}

/** Counts the customers whose latest purchase of a product runs out `minDays` to `maxDays` from today. */
function countRepurchaseCustomers(minDays, maxDays) {
  const today = '2027-01-12';
  const purchases = buildAccountOn(today).sales.flatMap(({ customerId, date, lines }) =>
    lines
      .filter((line) => line.repurchaseDays)
      .map(({ productRef, repurchaseDays }) => ({
        customerId,
        productRef,
        dueInDays: countDaysBetween(today, addDays(date, repurchaseDays)),
      })),
  );
  purchases.sort((left, right) => right.dueInDays - left.dueInDays);
  const customerIds = [...groupBy(purchases, ({ customerId, productRef }) => `${customerId}/${productRef}`).values()]
    .filter(([latest]) => latest.dueInDays >= minDays && latest.dueInDays <= maxDays)
    .map(([latest]) => latest.customerId);
  return new Set(customerIds).size;
}

for (const today of ['2027-01-12', '2027-03-08', '2027-04-03', '2027-12-31', '2028-02-29']) {
  const { customers, sales } = buildAccountOn(today);
  const dueDates = listReceivables(sales).map(({ instalment }) => instalment.dueDate);

  test(`buildDemoAccount has three overdue instalments on ${today}`, () => {
    assert.equal(dueDates.filter((dueDate) => dueDate < today).length, 3);
  });

  test(`buildDemoAccount has one instalment due on ${today}`, () => {
    assert.equal(dueDates.filter((dueDate) => dueDate === today).length, 1);
  });

  test(`buildDemoAccount has one birthday on ${today}`, () => {
    const { day, month } = splitCalendarDate(today);

    assert.equal(customers.filter(({ birthDay, birthMonth }) => birthDay === day && birthMonth === month).length, 1);
  });
}

test('buildDemoAccount has eight customers due for repurchase', () => {
  assert.equal(countRepurchaseCustomers(-60, 3), 8);
});

test('buildDemoAccount has five customers due for repurchase in the next 30 days', () => {
  assert.equal(countRepurchaseCustomers(4, 30), 5);
});

test('buildDemoAccount has three customers over 60 days late for repurchase', () => {
  assert.equal(countRepurchaseCustomers(-Infinity, -61), 3);
});

test('buildDemoAccount refers to existing sales in its repurchase preferences', () => {
  const { repurchasePreferences, sales } = buildAccountOn('2027-01-12');

  const saleIds = repurchasePreferences.flatMap(
    ({ snoozedSaleId, remindedSaleId }) => snoozedSaleId ?? remindedSaleId ?? [],
  );

  assert.equal(sales.filter(({ id }) => saleIds.includes(id)).length, 3);
});

test('buildDemoAccount refers to existing photo files', () => {
  const { networkProducts } = buildAccountOn('2027-01-12');

  assert.ok(networkProducts.every(({ photoUrl }) => existsSync(photoUrl)));
});
