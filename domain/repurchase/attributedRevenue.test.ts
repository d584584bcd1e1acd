import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMonthPeriod } from '../calendarDate';
import type { RepurchasePreference } from '../documents/customer';
import type { Sale } from '../documents/sale';
import {
  createRepurchasePreferenceFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '../fixtures/documentFixtures';
import { calculateAttributedRevenueCents } from './attributedRevenue';

function calculateJanuaryRevenue(sale: Sale, preferenceFields: Partial<RepurchasePreference>) {
  const preference = createRepurchasePreferenceFixture(preferenceFields);
  const preferences = new Map([[preference.productRef, preference]]);
  return calculateAttributedRevenueCents([sale], preferences, getMonthPeriod('2027-01-01'));
}

const WINDOW_CASES = [
  ['the day before', '2027-01-04', 0],
  ['the day of', '2027-01-05', 10_000],
  ['14 days after', '2027-01-19', 10_000],
  ['15 days after', '2027-01-20', 0],
] as const;

for (const [description, date, expectedCents] of WINDOW_CASES) {
  test(`calculateAttributedRevenueCents returns ${expectedCents} for a sale ${description} the reminder`, () => {
    assert.equal(
      calculateJanuaryRevenue(createSaleFixture({ date }), { reminderDates: ['2027-01-05'] }),
      expectedCents,
    );
  });
}

test('calculateAttributedRevenueCents leaves out a sale of another month', () => {
  assert.equal(
    calculateJanuaryRevenue(createSaleFixture({ date: '2026-12-31' }), { reminderDates: ['2026-12-30'] }),
    0,
  );
});

test('calculateAttributedRevenueCents counts a sale once after two reminders', () => {
  assert.equal(calculateJanuaryRevenue(createSaleFixture(), { reminderDates: ['2027-01-03', '2027-01-10'] }), 10_000);
});

test('calculateAttributedRevenueCents counts only the reminded line, less its share of the discount', () => {
  const lines = [createSaleLineFixture(), createSaleLineFixture({ productRef: 'other', unitPriceCents: 30_000 })];
  const sale = createSaleFixture({ lines, discountCents: 4000 });

  assert.equal(calculateJanuaryRevenue(sale, { reminderDates: ['2027-01-10'] }), 9000);
});

test('calculateAttributedRevenueCents leaves out the sale that the reminder was about', () => {
  const sale = createSaleFixture();

  assert.equal(calculateJanuaryRevenue(sale, { reminderDates: [sale.date], remindedSaleId: sale.id }), 0);
});
