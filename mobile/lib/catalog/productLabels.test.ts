import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeMargin } from './productLabels';

test('describeMargin rounds the percentage to one decimal', () => {
  assert.deepEqual(describeMargin(3000, 2000), { label: 'Lucro · 33,3%', value: 'R$\u00a010,00', color: 'accent' });
});

test('describeMargin names a negative margin as a loss', () => {
  assert.deepEqual(describeMargin(5000, 7000), { label: 'Prejuízo · 40%', value: 'R$\u00a020,00', color: 'danger' });
});

test('describeMargin shows a dash without a cost', () => {
  assert.deepEqual(describeMargin(5000, null), { label: 'Lucro', value: '—' });
});

test('describeMargin treats a zero cost as known', () => {
  assert.equal(describeMargin(5000, 0).label, 'Lucro · 100%');
});
