import type { SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import { createRandom } from '../demo/random';
import { createMemoryServer } from '../standIns/memoryServer';
import { createFaultyNetwork } from './faultyNetwork';
import { runSimulation, type SimulationResult } from './runSimulation';
import { INITIAL_ACCOUNT_DATA, type SimulationBackend } from './simulationBackend';
import { runInVirtualTime, START_TIME } from './virtualTime';

const ACCOUNT_ID = 'account-1';
/** Makes the cursor's overlap last about one request, so that it cannot hide a cursor that was saved too early. */
const SERVER_CLOCK_SPEED = 1000;

/** Returns `transport` with a call of `onCommit` for each mutation that it commits. */
function observeCommits(transport: SyncTransport, onCommit: (mutationId: string) => void): SyncTransport {
  return {
    ...transport,
    async runTransaction(update) {
      const mutationIds: string[] = [];
      const result = await transport.runTransaction((transaction) =>
        update({
          ...transaction,
          markMutationApplied(mutationId) {
            mutationIds.push(mutationId);
            transaction.markMutationApplied(mutationId);
          },
        }),
      );
      mutationIds.forEach(onCommit);
      return result;
    },
  };
}

/** Runs the simulation on the memory server in virtual time. The same `seed` gives the same run. */
export function runMemorySimulation(
  seed: number,
  wrapTransport = (transport: SyncTransport): SyncTransport => transport,
): Promise<SimulationResult> {
  return runInVirtualTime(async (fakeClock) => {
    const random = createRandom(seed);
    const server = createMemoryServer({
      clock: { now: () => START_TIME + (fakeClock.now - START_TIME) * SERVER_CLOCK_SPEED },
    });
    const committedIds: string[] = [];
    const transport = observeCommits(server.createTransport(ACCOUNT_ID), (id) => committedIds.push(id));
    const backend: SimulationBackend = {
      accountId: ACCOUNT_ID,
      createNetwork: async () => createFaultyNetwork(wrapTransport(transport), random),
      writeDocument: async (collection, id, fields) => server.writeDocument(ACCOUNT_ID, collection, id, fields),
      listDocuments: async (collection) => server.listDocuments(ACCOUNT_ID, collection),
      isMutationApplied: (id) => transport.runTransaction((transaction) => transaction.isMutationApplied(id)),
    };
    server.loadAccount(ACCOUNT_ID, INITIAL_ACCOUNT_DATA);

    const { actions, violations } = await runSimulation({ backend, random, stepCount: 60, maxPauseMs: 10_000 });
    const repeatedIds = committedIds.filter((id, index) => committedIds.indexOf(id) !== index);
    return { actions, violations: [...violations, ...repeatedIds.map((id) => `mutation ${id} was committed twice`)] };
  });
}
