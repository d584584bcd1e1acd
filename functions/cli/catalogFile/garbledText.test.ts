import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTextNotGarbled } from './garbledText';

const GARBLED_TEXTS = [
  'LoÃ§Ã£o',
  'COLÃ”NIA',
  'Ã\u0081gua',
  'Kit â€“ 2',
  'NÂº 5',
  'Lo\uFFFDo',
  'Lo??o',
  'Lo‡Æo',
  'Col™nia',
  'Vela\0',
];
const VALID_TEXTS = [
  'MAÇÃ\u00a0VERDE',
  '“MAÇÃ”',
  'ROMÃ®',
  'ÂMBAR',
  'Aurora™ Nº 5',
  'Quem? Eu!',
  'Crème\nBrûlée',
  'https://example.com/foto?id=1',
];

for (const text of GARBLED_TEXTS) {
  test(`assertTextNotGarbled throws on ${JSON.stringify(text)}`, () => {
    assert.throws(() => assertTextNotGarbled([text], 7), { message: /^Row 7: / });
  });
}

for (const text of VALID_TEXTS) {
  test(`assertTextNotGarbled accepts ${JSON.stringify(text)}`, () => {
    assert.doesNotThrow(() => assertTextNotGarbled([text], 7));
  });
}
