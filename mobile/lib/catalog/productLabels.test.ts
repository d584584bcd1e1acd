import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProductFixture } from './catalogFixtures';
import { listProductFigures } from './productLabels';

function getMarginFigure(priceCents, costCents) {
  return listProductFigures(createProductFixture({ priceCents, costCents }), false).at(-1);
}

test('listProductFigures rounds the margin percentage to one decimal', () => {
  assert.deepEqual(getMarginFigure(3000, 2000), { label: 'Lucro · 33,3%', value: 'R$\u00a010,00', color: 'accent' });
});

test('listProductFigures names a negative margin as a loss', () => {
  assert.deepEqual(getMarginFigure(5000, 7000), { label: 'Prejuízo · 40%', value: 'R$\u00a020,00', color: 'danger' });
});

test('listProductFigures shows a dash as the margin without a cost', () => {
  assert.deepEqual(getMarginFigure(5000, null), { label: 'Lucro', value: '—' });
});

test('listProductFigures treats a zero cost as known', () => {
  assert.equal(getMarginFigure(5000, 0).label, 'Lucro · 100%');
});
