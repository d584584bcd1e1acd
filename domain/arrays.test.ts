import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupBy, splitIntoChunks, sumBy } from './arrays';

test('sumBy adds the value of each item', () => {
  assert.equal(
    sumBy(['a', 'bcd'], (text) => text.length),
    4,
  );
});

test('groupBy keeps the order of keys and items', () => {
  assert.deepEqual([...groupBy(['bia', 'ana', 'bruna'], (name) => name[0]).values()], [['bia', 'bruna'], ['ana']]);
});

test('splitIntoChunks puts the remainder in a shorter last chunk', () => {
  assert.deepEqual(splitIntoChunks([1, 2, 3], 2), [[1, 2], [3]]);
});

test('splitIntoChunks returns no chunk for no items', () => {
  assert.deepEqual(splitIntoChunks([], 2), []);
});
