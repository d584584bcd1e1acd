import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseStoreSlug, suggestStoreSlug } from './storeSlug';

test('parseStoreSlug removes capitals, accents and spaces', () => {
  assert.deepEqual(parseStoreSlug(' Loja da Márcia! '), { value: 'loja-da-marcia' });
});

test('parseStoreSlug refuses 2 characters', () => {
  assert.deepEqual(parseStoreSlug('Lu'), { errorCode: 'tooShort' });
});

test('parseStoreSlug refuses 31 characters', () => {
  assert.deepEqual(parseStoreSlug('a'.repeat(31)), { errorCode: 'tooLong' });
});

test('suggestStoreSlug truncates a long name at a word boundary', () => {
  assert.equal(suggestStoreSlug('Maria Aparecida Quintela Bezerril'), 'maria-aparecida-quintela');
});
