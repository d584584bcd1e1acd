import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  collapseWhitespace,
  compareText,
  filterBySearchText,
  formatCount,
  formatInteger,
  formatList,
  insertNonBreakingSpaces,
  normalizeSearchText,
  slugifyText,
} from './text';

for (const [formatInput, input, expected] of [
  [collapseWhitespace, ' Ana \u00a0 Souza ', 'Ana Souza'],
  [normalizeSearchText, 'CONCEIÇÃO', 'conceicao'],
  [normalizeSearchText, 'Le\u0301ia', 'leia'],
  [normalizeSearchText, 'D’Ávila', "d'avila"],
  [insertNonBreakingSpaces, 'Kit 2 loções 400 ml', 'Kit 2 loções 400\u00a0ml'],
  [insertNonBreakingSpaces, 'COLÔNIA 100 ML', 'COLÔNIA 100\u00a0ML'],
  [slugifyText, ' Márcia & Cia. 💄', 'marcia-cia'],
  [formatInteger, 999, '999'],
  [formatInteger, 1_234_567, '1.234.567'],
  [formatInteger, -123_456, '-123.456'],
]) {
  test(`${formatInput.name} returns "${expected}" for "${input}"`, () => {
    assert.equal(formatInput(input), expected);
  });
}

for (const [query, expected] of [
  [' SOUZA  âna', true],
  ['', true],
  ['ana lima', false],
]) {
  test(`filterBySearchText ${expected ? 'keeps' : 'omits'} a full name for the query "${query}"`, () => {
    assert.equal(filterBySearchText([{ searchText: 'ana beatriz souza' }], query).length, expected ? 1 : 0);
  });
}

test('filterBySearchText matches a size typed without its space', () => {
  const entries = [{ searchText: 'locao 400 ml' }, { searchText: 'oleo 400ml' }, { searchText: 'creme 400 g' }];

  assert.deepEqual(filterBySearchText(entries, '400ML'), entries.slice(0, 2));
});

test('compareText sorts in ascending order', () => {
  assert.deepEqual(['bia', 'ana', 'bia', 'ana lu'].sort(compareText), ['ana', 'ana lu', 'bia', 'bia']);
});

for (const [count, expected] of [
  [0, '0 clientes'],
  [1, '1 cliente'],
  [1200, '1.200 clientes'],
]) {
  test(`formatCount returns "${expected}"`, () => {
    assert.equal(formatCount(count, 'cliente', 'clientes'), expected);
  });
}

for (const [items, expected] of [
  [[], ''],
  [['Ana'], 'Ana'],
  [['Ana', 'Bia', 'Carla'], 'Ana, Bia e Carla'],
]) {
  test(`formatList returns "${expected}" for ${items.length} items`, () => {
    assert.equal(formatList(items), expected);
  });
}

test('formatList counts the items past maxItemCount', () => {
  assert.equal(formatList(['Ana', 'Bia', 'Carla', 'Denise'], 2), 'Ana, Bia e mais 2');
});
