import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { memoizeSelector } from '../selectors/memoizeSelector';
import type { NotificationPermission, NotificationService } from '../services';
import { useServices } from '../servicesContext';
import { useAppResume } from '../useAppResume';

interface AlertPermission {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Shows the system's permission dialog. */
  requestPermission(): Promise<void>;
}

/** One store for each service, so that an answer given on one screen reaches the others and the scheduler. */
const getPermissionStore = memoizeSelector((notifications: NotificationService) =>
  createStore<AlertPermission & { refreshPermission(): Promise<void> }>((setState) => ({
    permission: null,
    requestPermission: async () => setState({ permission: await notifications.requestPermission() }),
    refreshPermission: async () => setState({ permission: await notifications.getPermission() }),
  })),
);

/** Reads the permission again on resume, since she can change it in the system's settings. */
export function useAlertPermission(): AlertPermission {
  const { notifications } = useServices();
  const { permission, requestPermission, refreshPermission } = useStore(getPermissionStore(notifications));
  useEffect(() => void refreshPermission(), [refreshPermission]);
  useAppResume(refreshPermission);
  return { permission, requestPermission };
}
