import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractSignInCode } from './extractSignInCode';

for (const [input, expected] of [
  ['012', '012'],
  ['012 345', '012345'],
  ['Vale por 10 minutos: 012345.', '012345'],
]) {
  test(`extractSignInCode returns ${expected} for "${input}"`, () => {
    assert.equal(extractSignInCode(input), expected);
  });
}
