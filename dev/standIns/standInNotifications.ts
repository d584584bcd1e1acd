import type { Clock, NotificationService, ScheduledNotification } from '@freguesia/mobile/lib/services';
import type { Permissions } from './standInPermissions';

export interface NotificationControls {
  /** Earliest first. */
  listScheduledNotifications(): ScheduledNotification[];
  /** Taps a notification that opens `route`. Before the app subscribes, it is the tap that started the app. */
  pressNotification(route: string): void;
}

export function createStandInNotifications(
  permissions: Permissions,
  clock: Clock,
): { service: NotificationService; controls: NotificationControls } {
  const notificationsById = new Map<string, ScheduledNotification>();
  const pressListeners = new Set<(route: string) => void>();
  let undeliveredRoute: string | null = null;

  const controls: NotificationControls = {
    listScheduledNotifications: () =>
      [...notificationsById.values()].sort((left, right) => left.timestamp - right.timestamp),
    pressNotification(route) {
      undeliveredRoute = pressListeners.size === 0 ? route : null;
      pressListeners.forEach((listener) => listener(route));
    },
  };

  const service: NotificationService = {
    getPermission: async () => permissions.notifications,
    async requestPermission() {
      if (permissions.notifications === 'undetermined') {
        permissions.notifications = permissions.notificationPromptAnswer;
      }
      return permissions.notifications;
    },
    listScheduled: async () => controls.listScheduledNotifications(),
    async schedule(notification) {
      // Notifee rejects a past timestamp too.
      if (notification.timestamp <= clock.now()) {
        throw new RangeError(`timestamp must be in the future, received ${notification.timestamp}`);
      }
      notificationsById.set(notification.id, notification);
    },
    cancel: async (notificationIds) => notificationIds.forEach((id) => notificationsById.delete(id)),
    cancelAll: async () => notificationsById.clear(),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      if (undeliveredRoute !== null) controls.pressNotification(undeliveredRoute);
      return () => pressListeners.delete(listener);
    },
  };

  return { service, controls };
}
