import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestRepurchaseDays } from './suggestedRepurchaseDays';

const CASES = [
  ['Sabonetes', 30],
  ['DESODORANTE', 40],
  ['Xampu', 45],
  ['Loção corporal', 45],
  ['Hidratante facial', 75],
  ['Desodorante Colônia', 105],
  ['Batom hidratante', 150],
  ['Vela perfumada', null],
] as const;

for (const [text, expectedDays] of CASES) {
  test(`suggestRepurchaseDays returns ${expectedDays} for "${text}"`, () => {
    assert.equal(suggestRepurchaseDays(text), expectedDays);
  });
}
