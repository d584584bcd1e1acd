import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useSignedInAccount, useSyncState } from '../account/syncHooks';
import { selectCatalog } from '../selectors/catalogSelectors';
import { useServices } from '../servicesContext';
import { useSession } from '../session/sessionContext';
import { useToday } from '../useToday';
import { createAlertReconciler } from './alertReconciler';
import { buildAlertSchedule } from './alertSchedule';
import { useAlertPermission } from './useAlertPermission';

/** Keeps the schedule's cost out of a save and of the screen transition that follows it. */
const DEBOUNCE_MS = 1000;

/** Reconciles after each change of the data, the date or the permission, on resume, and on leaving the app. */
export function useAlertReconciliation(): void {
  const { notifications, clock } = useServices();
  const sessionStore = useSession().store;
  const signedInAccount = useSignedInAccount();
  const collections = useSyncState((state) => state.collections);
  const { permission } = useAlertPermission();
  const today = useToday();

  const reconcileAlerts = useMemo(
    () =>
      createAlertReconciler({
        notifications,
        isSignedIn: () => sessionStore.getState().signOutReason === null,
        buildSchedule() {
          const { collections } = signedInAccount.sync.store.getState();
          const account = collections.account.get(ACCOUNT_DOCUMENT_ID);
          if (account?.status !== 'active') return [];
          const catalog = selectCatalog(collections, signedInAccount.mediaStore);
          return buildAlertSchedule({ collections, catalog, toggles: account }, clock.now());
        },
      }),
    [notifications, clock, sessionStore, signedInAccount],
  );

  useEffect(() => {
    // Timers do not run in the background.
    if (AppState.currentState === 'background') return void reconcileAlerts();
    const timeoutId = setTimeout(reconcileAlerts, DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [reconcileAlerts, collections, permission, today]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', reconcileAlerts);
    return () => subscription.remove();
  }, [reconcileAlerts]);
}
