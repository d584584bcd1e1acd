import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findBodyFault } from './bodyFault';

test('findBodyFault accepts a list of products with null and numeric fields', () => {
  assert.equal(findBodyFault({ data: { products: [{ listPriceCents: 1, category: null }] } }), null);
});

test('findBodyFault accepts an emoji, which is a surrogate pair', () => {
  assert.equal(findBodyFault({ data: { displayName: 'Márcia 💄' } }), null);
});

test('findBodyFault accepts the name of a reserved key as a value', () => {
  assert.equal(findBodyFault({ data: { displayName: '@type' } }), null);
});

test('findBodyFault finds a reserved key in a later item of a list', () => {
  assert.equal(findBodyFault({ data: [{}, { '@type': 'unknown' }] }), 'data: must have no "@type" key');
});
