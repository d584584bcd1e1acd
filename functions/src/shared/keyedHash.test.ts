import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeKeyedHash } from './keyedHash';

test('computeKeyedHash depends on the secret', () => {
  assert.notEqual(computeKeyedHash('secret-1', ['a']), computeKeyedHash('secret-2', ['a']));
});

test('computeKeyedHash distinguishes parts with the same concatenation', () => {
  assert.notEqual(computeKeyedHash('secret', ['ab', 'c']), computeKeyedHash('secret', ['a', 'bc']));
});
