import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_REPURCHASE_DAYS } from '../limits';
import { calculateMedianIntervalDays } from './medianInterval';

test('calculateMedianIntervalDays returns null for three purchases on two days', () => {
  assert.equal(calculateMedianIntervalDays(['2027-01-01', '2027-01-01', '2027-01-31']), null);
});

test('calculateMedianIntervalDays rounds the mean of two gaps', () => {
  assert.equal(calculateMedianIntervalDays(['2027-01-01', '2027-01-11', '2027-01-26']), 13);
});

test('calculateMedianIntervalDays ignores one long gap, in dates of any order', () => {
  assert.equal(calculateMedianIntervalDays(['2027-01-21', '2026-01-01', '2027-01-01', '2027-01-10']), 11);
});

test('calculateMedianIntervalDays caps the result at MAX_REPURCHASE_DAYS', () => {
  assert.equal(calculateMedianIntervalDays(['2020-01-01', '2023-01-01', '2026-01-01']), MAX_REPURCHASE_DAYS);
});
