import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPixKey, parsePixKey } from './pixKey';

const RANDOM_KEY = '7c1f0a52-3b9e-4d68-a2f4-5e0b9c7d1a33';

for (const [pixKeyType, input, expected] of [
  ['cpf', '012 345 678 90', '01234567890'],
  ['cpf', '012,345,678/90', '01234567890'],
  ['cpf', 'CPF 012.345.678–90', '01234567890'],
  ['cpf', '\u202a012.345.678-90\u202c', '01234567890'],
  ['cnpj', 'CNPJ: 98.765.432/0001-98', '98765432000198'],
  ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35'],
  ['phone', '+55 81 9 9876-0012', '+5581998760012'],
  ['phone', '081998760012', '+5581998760012'],
  ['phone', '(55) 99876-0012', '+5555998760012'],
  ['email', 'Chave Pix (e-mail): Marta@Example.com', 'marta@example.com'],
  ['email', 'mailto:marta@example.com', 'marta@example.com'],
  ['email', 'cpf.marta@example.com', 'cpf.marta@example.com'],
  ['random', RANDOM_KEY.toUpperCase(), RANDOM_KEY],
  ['random', RANDOM_KEY.replaceAll('-', ''), RANDOM_KEY],
  ['random', `Chave aleatória: ${RANDOM_KEY} `, RANDOM_KEY],
]) {
  test(`parsePixKey normalizes the ${pixKeyType} key "${input}"`, () => {
    assert.deepEqual(parsePixKey(input, pixKeyType), { value: expected });
  });
}

for (const [pixKeyType, input, errorCode] of [
  ['cpf', '  ', 'empty'],
  ['cpf', '1234567890', 'invalidCpfFormat'],
  ['cpf', '98.765.432/0001-98', 'invalidCpfFormat'],
  ['cpf', '01234567890@example.com', 'invalidCpfFormat'],
  ['cpf', '012.345.678-80', 'invalidCpfCheckDigits'],
  ['cpf', '111.111.111-11', 'invalidCpfCheckDigits'],
  ['cnpj', '012.345.678-90', 'invalidCnpjFormat'],
  ['cnpj', '12.ABC.345/01DE-3A', 'invalidCnpjFormat'],
  ['cnpj', '12.ABD.345/01DE-35', 'invalidCnpjCheckDigits'],
  ['cnpj', '00.000.000/0000-00', 'invalidCnpjCheckDigits'],
  ['phone', '99876-0012', 'missingAreaCode'],
  ['phone', '(81) 3265-0012', 'landline'],
  ['phone', '8199876001', 'missingNinthDigit'],
  ['email', 'marta@example', 'invalidEmail'],
  ['email', 'márcia@example.com', 'invalidEmail'],
  ['email', `${'a'.repeat(66)}@example.com`, 'emailTooLong'],
  ['random', RANDOM_KEY.slice(1), 'invalidRandomKey'],
  ['random', RANDOM_KEY.replace('0', 'o'), 'invalidRandomKey'],
]) {
  test(`parsePixKey returns ${errorCode} for the ${pixKeyType} key "${input}"`, () => {
    assert.deepEqual(parsePixKey(input, pixKeyType), { errorCode });
  });
}

for (const [pixKeyType, pixKey, expected] of [
  ['cpf', '01234567890', '012.345.678-90'],
  ['cnpj', '12ABC34501DE35', '12.ABC.345/01DE-35'],
  ['phone', '+5581998760012', '(81) 99876-0012'],
  ['email', 'marta+pix@example.com', 'marta+pix@example.com'],
  ['random', RANDOM_KEY, RANDOM_KEY],
]) {
  test(`formatPixKey returns ${expected} for a ${pixKeyType} key`, () => {
    assert.equal(formatPixKey(pixKey, pixKeyType), expected);
  });
}
