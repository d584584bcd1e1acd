import { addDays, splitCalendarDate, toCalendarDate } from '@freguesia/domain/calendarDate';
import {
  createAccountFixture,
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createRepurchasePreferenceFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPastSaleFixture, createStateFixture, TODAY } from '../repurchase/repurchaseFixtures';
import type { AlertToggles } from './alertEvents';
import { buildAlertSchedule } from './alertSchedule';

type Documents = Parameters<typeof createStateFixture>[0];
interface Options {
  localTime?: string;
  toggles?: Partial<AlertToggles>;
}

function buildSchedule(documents: Documents, { localTime = '08:00', toggles }: Options = {}) {
  const source = { ...createStateFixture(documents), toggles: createAccountFixture(toggles) };
  return buildAlertSchedule(source, Date.parse(`${TODAY}T${localTime}`));
}

function listAlertDates(documents: Documents, options?: Options) {
  return buildSchedule(documents, options).map(({ timestamp }) => toCalendarDate(timestamp));
}

function createBirthdayCustomer(date: string, name = 'Ana') {
  const { day, month } = splitCalendarDate(date);
  return createCustomerFixture({ id: name, name, birthDay: day, birthMonth: month });
}

const BIRTHDAY_DOCUMENTS = { customers: [createBirthdayCustomer(TODAY)] };
const INSTALMENT_DOCUMENTS = { sales: [createOpeningBalanceFixture()] };
const REPURCHASE_DOCUMENTS = { sales: [createPastSaleFixture(20, { payments: [createPaymentFixture()] })] };

test('buildAlertSchedule names the customer and opens her record for a single birthday', () => {
  assert.deepEqual(buildSchedule(BIRTHDAY_DOCUMENTS), [
    {
      id: 'digest-2027-01-12',
      timestamp: Date.parse('2027-01-12T09:00'),
      title: 'Dia de dar parabéns',
      body: 'Aniversário de Ana.',
      route: '/customers/Ana',
    },
  ]);
});

test("buildAlertSchedule moves today's birthday to next year from 9:00 on", () => {
  assert.deepEqual(listAlertDates(BIRTHDAY_DOCUMENTS, { localTime: '09:00' }), ['2028-01-12']);
});

test('buildAlertSchedule alerts a 29 February birthday on 28 February of a common year', () => {
  assert.deepEqual(listAlertDates({ customers: [createBirthdayCustomer('2000-02-29')] }), ['2027-02-28']);
});

test('buildAlertSchedule alerts an instalment the day before and on the day', () => {
  assert.deepEqual(listAlertDates(INSTALMENT_DOCUMENTS), ['2027-01-30', '2027-01-31']);
});

test('buildAlertSchedule has no alert for a paid instalment', () => {
  assert.deepEqual(
    listAlertDates({ sales: [createOpeningBalanceFixture({ payments: [createPaymentFixture()] })] }),
    [],
  );
});

test('buildAlertSchedule alerts a repurchase on the day it enters the list', () => {
  assert.deepEqual(listAlertDates(REPURCHASE_DOCUMENTS), [addDays(TODAY, 7)]);
});

test('buildAlertSchedule alerts a snoozed repurchase when the snooze ends', () => {
  const preference = createRepurchasePreferenceFixture({ snoozedSaleId: 'sale-20', snoozedUntilDate: '2027-02-10' });

  assert.deepEqual(listAlertDates({ ...REPURCHASE_DOCUMENTS, repurchasePreferences: [preference] }), ['2027-02-10']);
});

test('buildAlertSchedule has no alert for a dismissed product', () => {
  const preference = createRepurchasePreferenceFixture({ dismissedSaleId: 'sale-20' });

  assert.deepEqual(listAlertDates({ ...REPURCHASE_DOCUMENTS, repurchasePreferences: [preference] }), []);
});

const DOCUMENTS_BY_TOGGLE = {
  birthdayAlertsEnabled: BIRTHDAY_DOCUMENTS,
  instalmentAlertsEnabled: INSTALMENT_DOCUMENTS,
  repurchaseAlertsEnabled: REPURCHASE_DOCUMENTS,
};

for (const [toggleName, documents] of Object.entries(DOCUMENTS_BY_TOGGLE)) {
  test(`buildAlertSchedule leaves out its kind when ${toggleName} is false`, () => {
    assert.deepEqual(listAlertDates(documents, { toggles: { [toggleName]: false } }), []);
  });
}

test("buildAlertSchedule joins a day's events in one digest that opens Today", () => {
  const customers = ['Eva', 'Dora', 'Carla', 'Bia', 'Ana'].map((name) => createBirthdayCustomer(TODAY, name));
  const sales = [createOpeningBalanceFixture({ customerId: 'Eva', plan: { instalmentCount: 1, firstDueDate: TODAY } })];

  assert.deepEqual(
    buildSchedule({ customers, sales }).map(({ body, route }) => ({ body, route })),
    [{ body: 'Aniversário de Ana, Bia, Carla e mais 2.\nParcela de Eva vence hoje.', route: '/' }],
  );
});

test('buildAlertSchedule keeps the first 48 days that have events', () => {
  const dates = Array.from({ length: 60 }, (_, index) => addDays(TODAY, index * 2));
  const customers = dates.map((date) => createBirthdayCustomer(date, date)).reverse();

  assert.deepEqual(listAlertDates({ customers }), dates.slice(0, 48));
});

for (const [timeZone, utcOffset] of [
  ['America/Sao_Paulo', '-03:00'],
  ['America/Rio_Branco', '-05:00'],
]) {
  test(`buildAlertSchedule at 23:30 in ${timeZone} schedules tomorrow's alert for 9:00 local time`, () => {
    process.env.TZ = timeZone;

    const [digest] = buildSchedule({ customers: [createBirthdayCustomer('2027-01-13')] }, { localTime: '23:30' });

    assert.equal(digest?.timestamp, Date.parse(`2027-01-13T09:00${utcOffset}`));
  });
}
