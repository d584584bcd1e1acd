import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatGreeting, getFirstName, getInitials } from './personName';

for (const [formatName, name, expected] of [
  [getFirstName, '🌸 Érica Matos', 'Érica'],
  [getFirstName, 'Ana11900000142', 'Ana'],
  [getFirstName, '(11) 90000-0142', ''],
  [getInitials, 'Ana Beatriz Souza', 'AB'],
  [getInitials, 'érica', 'É'],
  [getInitials, 'Maria da Silva', 'MS'],
  [getInitials, 'MARIA DOS SANTOS', 'MS'],
  [getInitials, 'E. Matos', 'EM'],
  [getInitials, '🌸', ''],
  [formatGreeting, 'Ana Beatriz Souza', 'Oi, Ana!'],
  [formatGreeting, 'Dona Cida Ramos', 'Oi, Dona Cida!'],
  [formatGreeting, 'Tia', 'Oi, Tia!'],
  [formatGreeting, '🌸', 'Oi!'],
]) {
  test(`${formatName.name} returns "${expected}" for "${name}"`, () => {
    assert.equal(formatName(name), expected);
  });
}
