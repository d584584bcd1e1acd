/** Tells the parts of one running sync to end their timers, listeners and requests. */
export interface StopSignal {
  isStopped(): boolean;
  onStop(listener: () => void): void;
  stop(): void;
}

export function createStopSignal(): StopSignal {
  const listeners: (() => void)[] = [];
  let isStopped = false;
  return {
    isStopped: () => isStopped,
    onStop(listener) {
      listeners.push(listener);
    },
    stop() {
      isStopped = true;
      listeners.splice(0).forEach((listener) => listener());
    },
  };
}
