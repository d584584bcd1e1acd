import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repurchaseDaysField } from './fieldSchemas';

for (const text of ['30', ' 30 ', '30 Dias ']) {
  test(`repurchaseDaysField reads "${text}" as 30`, () => {
    assert.equal(repurchaseDaysField.parse(text), 30);
  });
}

for (const text of ['', '0', '731', '1,5', '2 meses']) {
  test(`repurchaseDaysField refuses "${text}" and names the range`, () => {
    assert.equal(repurchaseDaysField.safeParse(text).error?.issues[0]?.message, 'Digite um número de 1 a 730.');
  });
}
