import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumBy } from './arrays';
import { buildInstalments } from './instalments';
import { MAX_AMOUNT_CENTS, MAX_INSTALMENT_COUNT } from './limits';

const PLAN = { totalCents: 10_000, instalmentCount: 3, firstDueDate: '2027-01-31' };

const planArbitrary = fc.record({
  totalCents: fc.oneof(fc.nat(MAX_INSTALMENT_COUNT), fc.nat(MAX_AMOUNT_CENTS)),
  instalmentCount: fc.integer({ min: 1, max: MAX_INSTALMENT_COUNT }),
  firstDueDate: fc.constant(PLAN.firstDueDate),
});

test('acceptance 3: 100.00 in 3 from 31 January is 33.34, 33.33 and 33.33, due at each month end', () => {
  assert.deepEqual(buildInstalments(PLAN), [
    { instalmentNumber: 1, amountCents: 3334, dueDate: '2027-01-31' },
    { instalmentNumber: 2, amountCents: 3333, dueDate: '2027-02-28' },
    { instalmentNumber: 3, amountCents: 3333, dueDate: '2027-03-31' },
  ]);
});

test('acceptance 3: the second instalment is due on 29 February in a leap year', () => {
  assert.equal(buildInstalments({ ...PLAN, firstDueDate: '2028-01-31' })[1].dueDate, '2028-02-29');
});

for (const [totalCents, expected] of [
  [10_001, [3335, 3333, 3333]],
  [2, [1, 1]],
  [0, []],
]) {
  test(`buildInstalments splits ${totalCents} cents in 3 as [${expected}]`, () => {
    assert.deepEqual(
      buildInstalments({ ...PLAN, totalCents }).map(({ amountCents }) => amountCents),
      expected,
    );
  });
}

for (const [parameterName, value] of [
  ['totalCents', -1],
  ['totalCents', 10.5],
  ['instalmentCount', 0],
  ['instalmentCount', 1.5],
  ['instalmentCount', 13],
]) {
  test(`buildInstalments throws when ${parameterName} is ${value}`, () => {
    assert.throws(
      () => buildInstalments({ ...PLAN, [parameterName]: value }),
      new RegExp(`RangeError: ${parameterName}`),
    );
  });
}

test('buildInstalments returns amounts that sum to the total', () => {
  const property = fc.property(planArbitrary, (plan) => {
    assert.equal(
      sumBy(buildInstalments(plan), ({ amountCents }) => amountCents),
      plan.totalCents,
    );
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('buildInstalments never returns an instalment of zero', () => {
  const property = fc.property(planArbitrary, (plan) => {
    assert.ok(buildInstalments(plan).every(({ amountCents }) => amountCents >= 1));
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
