import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from '@freguesia/domain/arrays';
import { patchMap } from '../patchedMap';
import { createDerivedMapSelector, createSortedListSelector, createTotalsSelector } from './incrementalSelector';

const BASE = new Map(Object.entries({ a: 10, b: 20, c: 30, d: 40, e: 50, f: 60 }));
const PATCHED_MAP = patchMap(BASE, new Map(Object.entries({ a: undefined, b: 45, g: 5 })));

test('createDerivedMapSelector derives only the entries that changed since its last call', (context) => {
  const deriveValue = context.mock.fn((value: number) => value * 2);
  const selectDoubles = createDerivedMapSelector(deriveValue);
  selectDoubles(BASE);
  deriveValue.mock.resetCalls();

  selectDoubles(PATCHED_MAP);

  assert.equal(deriveValue.mock.callCount(), 2);
});

test('createDerivedMapSelector drops an entry whose new value derives to undefined', () => {
  const selectSmallValues = createDerivedMapSelector((value: number) => (value < 40 ? value : undefined));
  selectSmallValues(BASE);

  assert.deepEqual([...selectSmallValues(PATCHED_MAP).keys()], ['c', 'g']);
});

test('createDerivedMapSelector derives every entry again for other arguments', () => {
  const selectProducts = createDerivedMapSelector((value: number, _key, factor: number) => value * factor);
  selectProducts(BASE, 2);

  assert.equal(selectProducts(PATCHED_MAP, 3).get('c'), 90);
});

test('createSortedListSelector removes, moves and inserts items', () => {
  const selectSortedValues = createSortedListSelector(
    (value: number) => [value],
    (left, right) => left - right,
  );
  selectSortedValues(BASE);

  assert.deepEqual(selectSortedValues(PATCHED_MAP), [5, 30, 40, 45, 50, 60]);
});

test('createTotalsSelector returns the totals of an older version after those of a newer one', () => {
  const selectTotals = createTotalsSelector((map: ReadonlyMap<string, number>) => ({
    sum: sumBy([...map.values()], Number),
  }));

  assert.deepEqual([selectTotals(PATCHED_MAP), selectTotals(BASE)], [{ sum: 230 }, { sum: 210 }]);
});
