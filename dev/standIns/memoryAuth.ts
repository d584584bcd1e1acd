import type { AuthService } from '@freguesia/mobile/lib/services';
import { createStore } from 'zustand/vanilla';
import type { MemoryNetwork } from './memoryNetwork';

/** A token is the id of the account that it signs in to. */
export function createMemoryAuth(initialAccountId: string | null, network: MemoryNetwork): AuthService {
  const accountIdStore = createStore<string | null>(() => initialAccountId);
  return {
    async signInWithToken(token) {
      network.throwIfOffline();
      accountIdStore.setState(token);
      return token;
    },
    signOut: async () => accountIdStore.setState(null),
    subscribe(listener) {
      // Firebase Auth reports the restored user asynchronously too.
      void Promise.resolve().then(() => listener(accountIdStore.getState()));
      return accountIdStore.subscribe((accountId) => listener(accountId));
    },
  };
}
