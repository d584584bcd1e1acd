import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cases } from './fixtures/money.json';
import { MAX_AMOUNT_CENTS } from './limits';
import { formatMoney, parseMoney } from './money';

for (const { id, input, expected } of cases) {
  test(`parseMoney returns ${expected ?? 'an error'} for ${id}`, () => {
    assert.equal(parseMoney(input).value ?? null, expected);
  });
}

for (const [input, expected] of [
  ['r$12,90', { value: 1290 }],
  ['12 reais', { value: 1200 }],
  ['1 234,56', { value: 123_456 }],
  ['12, 90', { value: 1290 }],
  [' 24.56', { value: 2456 }],
  ['1.234.567,89', { value: 123_456_789 }],
  ['12 90', { errorCode: 'invalid' }],
  [',', { errorCode: 'invalid' }],
  ['1e3', { errorCode: 'invalid' }],
  ['1,234', { errorCode: 'ambiguous' }],
  ['R$ -5', { errorCode: 'negative' }],
  ['10.000.000,00', { errorCode: 'tooLarge' }],
]) {
  test(`parseMoney returns ${JSON.stringify(expected)} for "${input}"`, () => {
    assert.deepEqual(parseMoney(input), expected);
  });
}

test('formatMoney groups thousands', () => {
  assert.equal(formatMoney(12_345_678), 'R$\u00a0123.456,78');
});

test('formatMoney pads the centavos', () => {
  assert.equal(formatMoney(107), 'R$\u00a01,07');
});

test('formatMoney puts the sign before the symbol', () => {
  assert.equal(formatMoney(-50), '-R$\u00a00,50');
});

test('parseMoney reads back every amount that formatMoney writes', () => {
  const property = fc.property(fc.nat(MAX_AMOUNT_CENTS), (amountCents) => {
    assert.deepEqual(parseMoney(formatMoney(amountCents)), { value: amountCents });
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
