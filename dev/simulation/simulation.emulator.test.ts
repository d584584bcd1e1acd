import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRandom } from '../demo/random';
import { createEmulatorBackend } from './emulatorBackend';
import { runSimulation } from './runSimulation';

describe('two phones under faults, with the real SDK and rules', { concurrency: true }, () => {
  for (const seed of [1, 2, 3]) {
    test(`seed ${seed} loses and doubles nothing`, async (context) => {
      const backend = await createEmulatorBackend(context);

      const { actions, violations } = await runSimulation({
        backend,
        random: createRandom(seed),
        stepCount: 60,
        maxPauseMs: 1000,
      });

      assert.deepEqual(violations, []);
      assert.ok(actions.some(({ status }) => status === 'confirmed'));
    });
  }
});
