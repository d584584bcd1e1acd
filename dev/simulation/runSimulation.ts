import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import { createOrderFixture } from '@freguesia/domain/fixtures/documentFixtures';
import type { MutationDraft, SyncState } from '@freguesia/mobile/lib/sync/syncState';
import type { Random } from '../demo/random';
import { createLoggedAction, type LoggedAction } from './actionLog';
import { waitForDelay, waitUntil } from './delay';
import { listDivergences, listServerViolations } from './finalInvariants';
import { generateChange } from './randomChanges';
import { generateContact } from './randomForms';
import { listScreenViolations } from './screenInvariants';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';
import type { NetworkMode, SimulationBackend } from './simulationBackend';
import { runWeightedChoice } from './weightedChoice';

const NETWORK_MODES: NetworkMode[] = ['online', 'online', 'online', 'offline', 'stalled', 'losingReplies'];
const UNDO_PROBABILITY = 0.25;

interface SimulationOptions {
  backend: SimulationBackend;
  random: Random;
  stepCount: number;
  /** The longest pause between two steps. Storage latency and polling scale with it. */
  maxPauseMs: number;
}

export interface SimulationResult {
  actions: LoggedAction[];
  violations: string[];
}

function getState(phone: SimulatedPhone): SyncState {
  return phone.getSync().store.getState();
}

/** Runs random actions and faults on two phones of one account, then ends the faults and checks the outcome. */
export async function runSimulation(options: SimulationOptions): Promise<SimulationResult> {
  const { backend, random, stepCount, maxPauseMs } = options;
  const actions: LoggedAction[] = [];
  const undoDraftsByPhone = new Map<SimulatedPhone, MutationDraft[]>();
  const violations = new Set<string>();
  const addViolations = (messages: string[]): void => messages.forEach((message) => violations.add(message));
  const polling = { intervalMs: maxPauseMs / 4, timeoutMs: maxPauseMs * 200 };
  const networks = [await backend.createNetwork(), await backend.createNetwork()];
  const phones = networks.map((network, phoneIndex) =>
    createSimulatedPhone({
      accountId: backend.accountId,
      network,
      random,
      maxStorageLatencyMs: maxPauseMs / 50,
      onState: (state) => addViolations(listScreenViolations(state, phoneIndex, actions)),
    }),
  );

  function saveDrafts(phone: SimulatedPhone, drafts: MutationDraft[], undo?: MutationDraft[]): void {
    const newActions = drafts.map((draft) => createLoggedAction(draft, random.nextUuid(), phones.indexOf(phone)));
    actions.push(...newActions);
    undoDraftsByPhone.delete(phone);
    phone.enqueueMutations(newActions).then(
      () => {
        newActions.forEach((action) => (action.status = 'confirmed'));
        if (undo) undoDraftsByPhone.set(phone, undo);
      },
      // Full storage can stop a bulk save halfway, so only its last mutation is certainly not stored.
      () => newActions.slice(-1).forEach((action) => (action.status = 'rejected')),
    );
  }

  function performAction(phone: SimulatedPhone): void {
    const { loadStatus, collections } = getState(phone);
    // A screen waits for one save before it offers the next.
    if (loadStatus !== 'ready' || phone.isSaving()) return;
    const undoDrafts = undoDraftsByPhone.get(phone);
    if (undoDrafts && random.nextBoolean(UNDO_PROBABILITY)) return saveDrafts(phone, undoDrafts);
    const { drafts, undo } = generateChange(random, collections);
    saveDrafts(phone, drafts, undo);
  }

  function resolveFailure(phone: SimulatedPhone, choice: 'retry' | 'discard'): void {
    const failedMutation = getState(phone).unsentMutations.find(({ failure }) => failure);
    const action = actions.find(({ id }) => id === failedMutation?.id);
    if (!action) return;
    if (choice === 'retry') {
      void Promise.allSettled([phone.getSync().retryMutation(action.id)]);
      return;
    }
    const sync = phone.getSync();
    action.status = 'unknown';
    const discard = sync.discardMutation(action.id).then(() => {
      // After a retry that came first, the discard does nothing and the mutation is pending again.
      if (!sync.store.getState().unsentMutations.some(({ id }) => id === action.id)) action.status = 'discarded';
    });
    void Promise.allSettled([discard]);
  }

  function placeOrder(): Promise<void> {
    const { id, ...fields } = createOrderFixture({
      id: random.nextUuid(),
      shopperPhone: generateContact(random).phone,
    });
    return backend.writeDocument('orders', id, fields);
  }

  async function suspendAccountBriefly(): Promise<void> {
    await backend.writeDocument('account', ACCOUNT_DOCUMENT_ID, { status: 'suspended' });
    phones.forEach(performAction);
    await waitForDelay(random.nextInteger(0, maxPauseMs));
    await backend.writeDocument('account', ACCOUNT_DOCUMENT_ID, { status: 'active' });
  }

  async function runStep(phone: SimulatedPhone): Promise<void> {
    await runWeightedChoice<unknown>(random, [
      [30, () => performAction(phone)],
      [8, () => phone.setNetworkMode(random.pickItem(NETWORK_MODES))],
      [3, () => phone.setStorageFailureProbability(random.pickItem([0, 0, 0, 0, 0.3, 0.3, 1]))],
      [3, () => phone.scheduleKill(random.nextInteger(1, 6))],
      [1, () => phone.restartProcess()],
      [3, () => resolveFailure(phone, random.pickItem(['retry', 'discard']))],
      [2, placeOrder],
      [1, suspendAccountBriefly],
    ]);
    // Mostly short pauses, so that steps overlap with requests and saves in flight.
    await waitForDelay(Math.round(random.nextFloat() ** 4 * maxPauseMs));
  }

  async function drainQueues(): Promise<boolean> {
    phones.forEach((phone) => resolveFailure(phone, 'discard'));
    if (phones.some((phone) => phone.isSaving() || getState(phone).unsentMutations.length > 0)) return false;
    return (await listDivergences(backend, phones.map(getState))).length === 0;
  }

  await waitUntil(() => phones.some((phone) => getState(phone).loadStatus === 'ready'), polling);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await runStep(random.pickItem(phones));

  for (const phone of phones) {
    phone.setNetworkMode('online');
    phone.setStorageFailureProbability(0);
    phone.scheduleKill(Infinity);
    phone.getSync().syncNow();
  }
  await waitUntil(drainQueues, polling).catch(() => addViolations(['the phones did not converge']));
  addViolations(await listDivergences(backend, phones.map(getState)));
  addViolations(await listServerViolations(backend, actions));
  await Promise.all(phones.map((phone) => phone.getSync().stop()));
  return { actions, violations: [...violations] };
}
