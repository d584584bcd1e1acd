import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeOrderTime } from './orderLabels';

const NOW = new Date(2027, 0, 12, 9, 41).getTime();

test('describeOrderTime counts minutes within the hour', () => {
  assert.equal(describeOrderTime(NOW - 5 * 60_000, NOW), 'há 5 min');
});

test('describeOrderTime gives the day and time of an older order', () => {
  assert.equal(describeOrderTime(new Date(2027, 0, 11, 21, 4).getTime(), NOW), 'ontem, 21:04');
});

test('describeOrderTime returns "agora" when the phone clock is behind the server', () => {
  assert.equal(describeOrderTime(NOW + 120_000, NOW), 'agora');
});
