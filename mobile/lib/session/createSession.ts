import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaStore, Services, Unsubscribe } from '../services';
import { createAccountSync } from '../sync/createAccountSync';
import { listStoredAccountIds } from '../sync/storageKeys';
import type { AccountSync } from '../sync/syncState';
import { removeAccountIfDeleted } from './deletedAccounts';

const ACCOUNT_ID_STORAGE_KEY = 'session/accountId';

export interface SignedInAccount {
  accountId: string;
  sync: AccountSync;
  mediaStore: MediaStore;
}

export type SignOutReason = 'requested' | 'sessionExpired' | 'accountDeleted';

export interface SessionState {
  isRestoring: boolean;
  signedInAccount: SignedInAccount | null;
  signOutReason: SignOutReason | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored account, then follows `auth`. */
  start(): Unsubscribe;
  /** Removes the account's cache, queue and alerts from the phone. */
  signOut(reason: 'requested' | 'accountDeleted'): Promise<void>;
}

type SessionServices = Pick<
  Services,
  | 'auth'
  | 'storage'
  | 'clock'
  | 'createId'
  | 'connectivity'
  | 'notifications'
  | 'createSyncTransport'
  | 'createMediaStore'
>;

export function createSession(services: SessionServices): Session {
  const { auth, storage, clock, createId, connectivity, notifications } = services;
  const store = createStore<SessionState>(() => ({ isRestoring: true, signedInAccount: null, signOutReason: null }));

  function openAccount(accountId: string): void {
    const previousAccount = store.getState().signedInAccount;
    if (previousAccount?.accountId === accountId) return;
    void previousAccount?.sync.stop();

    const transport = services.createSyncTransport(accountId);
    const sync = createAccountSync({ accountId, storage, transport, clock, createId, connectivity, applyWrite });
    const unsubscribe = sync.store.subscribe(({ collections }) => {
      if (collections.account.get(ACCOUNT_DOCUMENT_ID)?.status !== 'deleted') return;
      unsubscribe();
      void closeAccount('accountDeleted');
    });
    const signedInAccount = { accountId, sync, mediaStore: services.createMediaStore(accountId) };
    store.setState({ isRestoring: false, signedInAccount, signOutReason: null });
  }

  async function closeAccount(signOutReason: SignOutReason): Promise<void> {
    const sync = store.getState().signedInAccount?.sync;
    if (!sync) return store.setState({ isRestoring: false });
    store.setState({ signedInAccount: null, signOutReason });

    // One step's failure must not skip the others.
    await Promise.allSettled([
      // After an involuntary sign-out, the queue waits for her next sign-in.
      signOutReason === 'sessionExpired' ? sync.stop() : sync.clearStorage(),
      storage.removeItem(ACCOUNT_ID_STORAGE_KEY),
      notifications.cancelAll(),
      auth.signOut(),
    ]);
  }

  /** Checks each account that an involuntary sign-out left in storage. If this fails, the next start checks again. */
  async function removeDeletedAccounts(previousAccountId: string | undefined): Promise<void> {
    const storedAccountIds = await listStoredAccountIds(storage).catch(() => []);
    const signedOutAccountIds = storedAccountIds.filter((id) => id !== store.getState().signedInAccount?.accountId);
    await Promise.allSettled(
      signedOutAccountIds.map(async (accountId) => {
        if (!(await removeAccountIfDeleted(services, accountId))) return;
        if (accountId === previousAccountId && store.getState().signOutReason === 'sessionExpired') {
          store.setState({ signOutReason: 'accountDeleted' });
        }
      }),
    );
  }

  async function handleAuthChange(accountId: string | null): Promise<void> {
    const previousAccountId = store.getState().signedInAccount?.accountId;
    if (accountId === null) {
      await closeAccount('sessionExpired');
    } else {
      openAccount(accountId);
      // If this write fails, the next start waits for `auth` instead.
      storage.setItem(ACCOUNT_ID_STORAGE_KEY, accountId).catch(() => undefined);
    }
    await removeDeletedAccounts(previousAccountId);
  }

  // `auth` can stay pending for a minute on a stalled network, so the stored account id opens the cache first.
  async function restoreAccount(): Promise<Unsubscribe> {
    const storedAccountId = await storage.getItem(ACCOUNT_ID_STORAGE_KEY).catch(() => null);
    if (storedAccountId) openAccount(storedAccountId);
    return auth.subscribe(handleAuthChange);
  }

  function start(): Unsubscribe {
    const subscription = restoreAccount();
    return () => {
      void subscription.then((unsubscribe) => unsubscribe());
      void store.getState().signedInAccount?.sync.stop();
      store.setState(store.getInitialState());
    };
  }

  return { store, start, signOut: closeAccount };
}
