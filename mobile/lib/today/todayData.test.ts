import { toCalendarDate } from '@freguesia/domain/calendarDate';
import {
  createCustomerFixture,
  createOrderFixture,
  createPaymentFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPastSaleFixture, createStateFixture, TODAY } from '../repurchase/repurchaseFixtures';
import { hasPendingItems, selectTodayData } from './todayData';

function selectData(documents: Parameters<typeof createStateFixture>[0], today = TODAY) {
  const { collections, catalog } = createStateFixture(documents);
  return selectTodayData(collections, catalog, today);
}

const PLAN_DUE_TODAY = { instalmentCount: 1, firstDueDate: TODAY };

test('hasPendingItems is false when the only instalment is due later', () => {
  assert.equal(hasPendingItems(selectData({ sales: [createSaleFixture()] })), false);
});

test('hasPendingItems is true with a new order', () => {
  assert.equal(hasPendingItems(selectData({ orders: [createOrderFixture()] })), true);
});

test("selectTodayData lists today's instalment before the overdue one, and no future one", () => {
  const sales = [createSaleFixture({ plan: { instalmentCount: 3, firstDueDate: '2026-12-12' } })];

  const dueDates = selectData({ sales }).dueReceivables.map(({ instalment }) => instalment.dueDate);

  assert.deepEqual(dueDates, ['2027-01-12', '2026-12-12']);
});

test('selectTodayData leaves out a paid instalment', () => {
  const sales = [createSaleFixture({ plan: PLAN_DUE_TODAY, payments: [createPaymentFixture()] })];

  assert.deepEqual(selectData({ sales }).dueReceivables, []);
});

test('selectTodayData keeps the instalment of a deleted customer', () => {
  const documents = { customers: [createTombstoneFixture()], sales: [createSaleFixture({ plan: PLAN_DUE_TODAY })] };

  assert.equal(selectData(documents).dueReceivables.length, 1);
});

test('selectTodayData leaves out a repurchase that is over 60 days late', () => {
  assert.deepEqual(selectData({ sales: [createPastSaleFixture(91)] }).repurchaseCards, []);
});

test('selectTodayData shows a 29 February birthday on 28 February only in a common year', () => {
  const customers = [createCustomerFixture({ birthDay: 29, birthMonth: 2 })];

  const counts = ['2027-02-28', '2028-02-28', '2028-02-29'].map(
    (date) => selectData({ customers }, date).birthdays.length,
  );

  assert.deepEqual(counts, [1, 0, 1]);
});

for (const [timeZone, utcOffset] of [
  ['America/Sao_Paulo', '-03:00'],
  ['America/Rio_Branco', '-05:00'],
]) {
  const lateEvening = Date.parse(`2027-01-31T23:30${utcOffset}`);

  test(`selectTodayData still shows the day's birthday at 23:30 in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    const customers = [createCustomerFixture({ birthDay: 31, birthMonth: 1 })];

    assert.equal(selectData({ customers }, toCalendarDate(lateEvening)).birthdays.length, 1);
  });

  test(`selectTodayData still totals the month at 23:30 of its last day in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    const sales = [createSaleFixture({ payments: [createPaymentFixture()] })];

    assert.equal(selectData({ sales }, toCalendarDate(lateEvening)).totals.receivedCents, 10_000);
  });
}
