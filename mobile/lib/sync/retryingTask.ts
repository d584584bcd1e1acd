import type { StopSignal } from './stopSignal';

const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;

/** An operation that never runs concurrently with itself, and is retried without limit after a rejection. */
export interface RetryingTask {
  /** Runs the operation after `delayMs`, after the current run, or when a delay in progress ends. */
  requestRun(delayMs?: number): void;
  /** Ends a delay in progress, and resets the backoff. */
  skipDelay(): void;
  /** Returns whether the latest finished run rejected. */
  hasFailed(): boolean;
  /** Resolves when the current run, if any, has settled. */
  waitForRun(): Promise<void>;
}

interface RetryingTaskOptions {
  run(): Promise<void>;
  onSettled?(): void;
  /** No run starts after it stops. */
  stopSignal: StopSignal;
}

export function createRetryingTask({ run, onSettled, stopSignal }: RetryingTaskOptions): RetryingTask {
  let currentRun: Promise<void> | undefined;
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_BACKOFF_MS;
  let isRerunRequested = false;
  let hasFailed = false;

  function requestRun(delayMs = 0): void {
    if (stopSignal.isStopped() || delayTimer !== undefined) return;
    if (currentRun) isRerunRequested = true;
    else if (delayMs > 0) delayTimer = setTimeout(startRun, delayMs);
    else startRun();
  }

  function cancelDelay(): void {
    clearTimeout(delayTimer);
    delayTimer = undefined;
  }

  function startRun(): void {
    cancelDelay();
    isRerunRequested = false;
    // Deferred, so that `currentRun` is set if `run` calls `requestRun`.
    currentRun = Promise.resolve().then(run).then(handleSuccess, handleFailure).then(onSettled);
  }

  function handleSuccess(): void {
    currentRun = undefined;
    hasFailed = false;
    backoffMs = INITIAL_BACKOFF_MS;
    if (isRerunRequested) requestRun();
  }

  function handleFailure(): void {
    currentRun = undefined;
    hasFailed = true;
    requestRun(backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  stopSignal.onStop(cancelDelay);
  return {
    requestRun,
    skipDelay() {
      backoffMs = INITIAL_BACKOFF_MS;
      if (delayTimer !== undefined) startRun();
    },
    hasFailed: () => hasFailed,
    waitForRun: async () => currentRun,
  };
}
