import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeBirthday } from './customerLabels';

test('describeBirthday gives her current age before the birthday', () => {
  assert.equal(
    describeBirthday({ birthDay: 8, birthMonth: 3, birthYear: 1985 }, '2027-03-07'),
    'Aniversário em 8 de mar · 41 anos',
  );
});

test('describeBirthday treats 28 February as the birthday of 29 February in a common year', () => {
  assert.equal(
    describeBirthday({ birthDay: 29, birthMonth: 2, birthYear: 1984 }, '2027-02-28'),
    'Aniversário hoje · 43 anos',
  );
});
