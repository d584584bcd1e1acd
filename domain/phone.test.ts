import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cases } from './fixtures/phone.json';
import { formatPhone, parsePhone } from './phone';

for (const { id, input, expected } of cases) {
  test(`parsePhone returns ${expected ?? 'an error'} for ${id}`, () => {
    assert.equal(parsePhone(input).value ?? null, expected);
  });
}

for (const input of [
  'https://api.whatsapp.com/send?phone=5511987650012&text=Oi%202',
  'wa.me/+5511987650012?text=1',
  '+55 (011) 98765-0012',
  '11.98765.0012',
  'tel:+551187650012',
  '１１ ９８７６５-００１２',
]) {
  test(`parsePhone normalizes "${input}"`, () => {
    assert.deepEqual(parsePhone(input), { value: '5511987650012' });
  });
}

for (const [input, errorCode] of [
  ['98765-0012', 'missingAreaCode'],
  ['+55 99876-0012', 'missingAreaCode'],
  ['(20) 98765-0012', 'unknownAreaCode'],
  ['(11) 98765-001', 'tooShort'],
  ['(11) 98765-00123', 'tooLong'],
  ['11 98765-0012 / 11 3265-0012', 'multipleNumbers'],
  ['+351 912 345 678', 'foreignNumber'],
  ['0800 765 0012', 'serviceNumber'],
]) {
  test(`parsePhone returns ${errorCode} for "${input}"`, () => {
    assert.deepEqual(parsePhone(input), { errorCode });
  });
}

test('formatPhone formats a mobile number', () => {
  assert.equal(formatPhone('5511987650012'), '(11) 98765-0012');
});

test('formatPhone formats a landline', () => {
  assert.equal(formatPhone('551132650012'), '(11) 3265-0012');
});
