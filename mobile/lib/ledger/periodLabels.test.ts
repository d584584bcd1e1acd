import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDayHeading, formatMonthLabel } from './periodLabels';

test('formatMonthLabel adds the year only for another year', () => {
  assert.deepEqual(
    ['2027-01-01', '2026-12-01'].map((date) => formatMonthLabel(date, '2027-01-12')),
    ['Janeiro', 'Dez 2026'],
  );
});

test('formatDayHeading distinguishes the same day of two years', () => {
  assert.deepEqual(
    ['2027-12-20', '2026-12-20'].map((date) => formatDayHeading(date, '2027-01-12')),
    ['20 de dez', '20 de dez de 2026'],
  );
});
