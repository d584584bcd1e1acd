import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import { runMemorySimulation } from './memorySimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);

function removeAppliedMutationsCheck(transport: SyncTransport): SyncTransport {
  return {
    ...transport,
    runTransaction: (update) =>
      transport.runTransaction((transaction) => update({ ...transaction, isMutationApplied: async () => false })),
  };
}

test(`two phones under faults lose and double nothing in ${SEED_COUNT} seeds`, async (context) => {
  const actionCounts = { confirmed: 0, discarded: 0, rejected: 0, unknown: 0 };

  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
    const { actions, violations } = await runMemorySimulation(seed);
    assert.deepEqual(violations, [], `Seed ${seed}: ${violations.join('; ')}`);
    for (const { status } of actions) actionCounts[status] += 1;
  }

  context.diagnostic(`Actions by status: ${JSON.stringify(actionCounts)}`);
  assert.ok(actionCounts.confirmed > SEED_COUNT);
});

test('runMemorySimulation repeats the same run for the same seed', async () => {
  assert.deepEqual(await runMemorySimulation(7), await runMemorySimulation(7));
});

test('runMemorySimulation finds a doubled payment without the appliedMutations check', async () => {
  const violations: string[] = [];

  for (let seed = 1; seed <= 50; seed++) {
    violations.push(...(await runMemorySimulation(seed, removeAppliedMutationsCheck)).violations);
  }

  assert.match(violations.join('\n'), /is doubled on the server/);
});
