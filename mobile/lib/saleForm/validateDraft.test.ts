import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSaleLineFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { createEmptyDraft } from './saleDraft';
import { validateDraft } from './validateDraft';

const draft = { ...createEmptyDraft('2027-01-12'), customer: { id: 'customer-1' }, lines: [createSaleLineFixture()] };

test('validateDraft accepts a total of zero', () => {
  assert.deepEqual(validateDraft({ ...draft, discountCents: 10_000 }, 0), {});
});

test('validateDraft refuses a discount above the subtotal', () => {
  assert.match(validateDraft({ ...draft, discountCents: 10_001 }, 0).lines, /desconto/);
});

test('validateDraft refuses 51 lines and names the limit', () => {
  assert.match(validateDraft({ ...draft, lines: Array(51).fill(draft.lines[0]) }, 0).lines, /até 50/);
});

test('validateDraft refuses a total below the paid amount and names it', () => {
  assert.match(validateDraft(draft, 10_001).lines, /R\$\s100,01/);
});

test('validateDraft refuses a down payment above the total', () => {
  const downPayment = { amountCents: 10_001, method: 'pix' };

  assert.match(validateDraft({ ...draft, method: 'credit', downPayment }, 0).payment, /entrada/);
});
