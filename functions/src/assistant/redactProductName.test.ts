import assert from 'node:assert/strict';
import { test } from 'node:test';
import { redactProductName } from './redactProductName';

const PERSON_NAMES = ['Ana Rosa de Araújo 11987650012'];

const EXPECTED_NAMES = {
  'Kit (11) 98765-0012': 'Kit',
  'Kit +55 11 9 8765 - 0012 azul': 'Kit azul',
  Kit987650012: 'Kit',
  'Kit 123.456.789-09': 'Kit',
  'Kit 12.ABC.345/01DE-35': 'Kit',
  'Kit ana@example.com': 'Kit',
  'Kit wa.me/5511987650012': 'Kit',
  'Kit 123e4567-e89b-12d3-a456-426614174000': 'Kit',
  'Kit niver 08/03': 'Kit niver',
  'Kit da Ana ARAUJO': 'Kit da Ana',
  'Batom fiado R$ 20,00': 'Batom',
  '11987650012': 'Produto',
  'Creme de Mãos FPS 50 200 ml': 'Creme de Mãos FPS 50 200 ml',
};

for (const [name, expectedName] of Object.entries(EXPECTED_NAMES)) {
  test(`redactProductName returns "${expectedName}" for the own product "${name}"`, () => {
    assert.equal(redactProductName({ productRef: 'own-1', name }, PERSON_NAMES), expectedName);
  });
}

test("redactProductName keeps a network product's word that is also a surname", () => {
  assert.equal(redactProductName({ productRef: 'aurora_1', name: 'Sabonete Rosa' }, PERSON_NAMES), 'Sabonete Rosa');
});

test('redactProductName returns no word of a free-text line', () => {
  assert.equal(redactProductName({ productRef: null, name: 'Kit para Joana Pereira' }, PERSON_NAMES), 'Produto');
});
