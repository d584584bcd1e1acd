import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from './calendarDate';
import {
  formatDayLabel,
  formatMonthAndYear,
  formatNumericDate,
  formatRelativeDate,
  formatShortDate,
  formatWeekdayDate,
  getMonthName,
} from './dateFormat';

const TODAY = '2027-01-12';

test('getMonthName throws for month 0', () => {
  assert.throws(() => getMonthName(0), RangeError);
});

for (const [date, expected] of [
  ['2027-12-20', '20 de dez'],
  ['2026-12-20', '20 de dez'],
  ['2026-03-08', '8 de mar de 2026'],
  ['2028-01-12', '12 de jan de 2028'],
]) {
  test(`formatShortDate returns "${expected}" for ${date}`, () => {
    assert.equal(formatShortDate(date, TODAY), expected);
  });
}

test('formatNumericDate puts the day first', () => {
  assert.equal(formatNumericDate('2027-01-09'), '09/01/2027');
});

for (const timeZone of ['America/Sao_Paulo', 'America/Rio_Branco']) {
  test(`formatWeekdayDate names the weekday of the date in ${timeZone}`, () => {
    process.env.TZ = timeZone;

    assert.equal(formatWeekdayDate(TODAY), 'Terça, 12 de janeiro');
  });
}

test('formatMonthAndYear spells out the month', () => {
  assert.equal(formatMonthAndYear('2027-03-01'), 'março de 2027');
});

for (const [dayCount, expected] of [
  [0, 'Hoje'],
  [-1, 'Ontem'],
  [-2, '10 de jan'],
]) {
  test(`formatDayLabel returns "${expected}" at ${dayCount} days from today`, () => {
    assert.equal(formatDayLabel(addDays(TODAY, dayCount), TODAY), expected);
  });
}

for (const [dayCount, expected] of [
  [0, 'hoje'],
  [-1, 'ontem'],
  [1, 'amanhã'],
  [2, 'em 2 dias'],
  [-59, 'há 59 dias'],
  [-60, 'há 2 meses'],
  [-365, 'há 1 ano'],
  [730, 'em 2 anos'],
]) {
  test(`formatRelativeDate returns "${expected}" at ${dayCount} days from today`, () => {
    assert.equal(formatRelativeDate(addDays(TODAY, dayCount), TODAY), expected);
  });
}
