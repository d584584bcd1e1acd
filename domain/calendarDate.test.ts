import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthPeriod,
  isInPeriod,
  splitCalendarDate,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';

for (const [timeZone, utcOffset] of [
  ['America/Sao_Paulo', '-03:00'],
  ['America/Rio_Branco', '-05:00'],
]) {
  describe(timeZone, () => {
    before(() => {
      process.env.TZ = timeZone;
    });

    test('toCalendarDate keeps the local date late in the evening', () => {
      assert.equal(toCalendarDate(Date.parse(`2026-12-31T23:59:59${utcOffset}`)), '2026-12-31');
    });

    test('toCalendarDate moves to the next date at local midnight', () => {
      assert.equal(toCalendarDate(Date.parse(`2027-01-01T00:00:00${utcOffset}`)), '2027-01-01');
    });

    test('toLocalDate returns local midnight', () => {
      assert.deepEqual(toLocalDate('2027-01-31'), new Date(`2027-01-31T00:00:00${utcOffset}`));
    });

    test('toLocalDate stays on a date whose midnight daylight saving skipped', () => {
      assert.equal(toCalendarDate(toLocalDate('2018-11-04')), '2018-11-04');
    });

    test('countDaysBetween counts whole days across a daylight saving change', () => {
      assert.equal(countDaysBetween('2018-11-01', '2018-11-08'), 7);
    });

    for (const [date, dayCount, expected] of [
      ['2026-12-31', 1, '2027-01-01'],
      ['2028-03-01', -1, '2028-02-29'],
    ]) {
      test(`addDays returns ${expected} for ${date} and ${dayCount}`, () => {
        assert.equal(addDays(date, dayCount), expected);
      });
    }

    for (const [date, monthCount, expected] of [
      ['2027-01-31', 1, '2027-02-28'],
      ['2028-01-31', 1, '2028-02-29'],
      ['2027-01-31', 2, '2027-03-31'],
      ['2027-01-01', -1, '2026-12-01'],
    ]) {
      test(`addMonths returns ${expected} for ${date} and ${monthCount}`, () => {
        assert.equal(addMonths(date, monthCount), expected);
      });
    }

    test('getMonthPeriod ends on 29 February in a leap year', () => {
      assert.deepEqual(getMonthPeriod('2028-02-10'), { startDate: '2028-02-01', endDate: '2028-02-29' });
    });
  });
}

test('countDaysBetween is negative when endDate is before startDate', () => {
  assert.equal(countDaysBetween('2027-01-12', '2027-01-09'), -3);
});

test('splitCalendarDate numbers months from 1', () => {
  assert.deepEqual(splitCalendarDate('2027-01-09'), { year: 2027, month: 1, day: 9 });
});

test('isInPeriod includes both ends and nothing past them', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];

  assert.deepEqual(
    dates.filter((date) => isInPeriod(date, getMonthPeriod('2027-01-12'))),
    ['2027-01-01', '2027-01-31'],
  );
});
