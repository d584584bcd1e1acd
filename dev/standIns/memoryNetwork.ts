import { CodedError } from '@freguesia/domain/codedError';
import type { ConnectivityService } from '@freguesia/mobile/lib/services';
import { createStore } from 'zustand/vanilla';

export interface MemoryNetwork extends ConnectivityService {
  setOnline(isOnline: boolean): void;
  /** Throws the `CodedError` `unreachable`. */
  throwIfOffline(): void;
}

export function createMemoryNetwork(): MemoryNetwork {
  const onlineStore = createStore<boolean>(() => true);
  return {
    subscribe(listener) {
      listener(onlineStore.getState());
      return onlineStore.subscribe((isOnline) => listener(isOnline));
    },
    setOnline: (isOnline) => onlineStore.setState(isOnline),
    throwIfOffline() {
      if (!onlineStore.getState()) throw new CodedError('unreachable', 'the stand-in network is offline');
    },
  };
}
