import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDiscountPct } from './discountPct';

for (const [input, expected] of [
  ['30', { value: 30 }],
  ['27,5', { value: 27.5 }],
  [' 27.55 %', { value: 27.55 }],
  ['0', { value: 0 }],
  ['60', { value: 60 }],
  ['60,01', { errorCode: 'outOfRange' }],
  ['-5', { errorCode: 'outOfRange' }],
  ['27,555', { errorCode: 'invalid' }],
  ['trinta', { errorCode: 'invalid' }],
  [' ', { errorCode: 'empty' }],
]) {
  test(`parseDiscountPct returns ${JSON.stringify(expected)} for "${input}"`, () => {
    assert.deepEqual(parseDiscountPct(input), expected);
  });
}
