import type { CollectionName, Collections } from '@freguesia/domain/documents/collections';
import { useStore } from 'zustand';
import { useShowToast } from '../overlays/toastContext';
import type { SignedInAccount } from '../session/createSession';
import { useSession } from '../session/sessionContext';
import type { SyncState } from '../sync/syncState';

export function useSignedInAccount(): SignedInAccount {
  const { signedInAccount } = useSession();
  if (!signedInAccount) throw new Error('useSignedInAccount was called while signed out');
  return signedInAccount;
}

/** `selector` must return a primitive or a memoized value. */
export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSignedInAccount().sync.store, selector);
}

export function useCollection<Name extends CollectionName>(name: Name): Collections[Name] {
  return useSyncState((state) => state.collections[name]);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

/** Returns a check for actions that need the network. Offline, it shows "Precisa de conexão" and returns false. */
export function useRequireConnection(): () => boolean {
  const { sync } = useSignedInAccount();
  const showToast = useShowToast();
  return () => {
    const { isOnline } = sync.store.getState();
    if (!isOnline) showToast({ message: 'Precisa de conexão', isError: true });
    return isOnline;
  };
}
