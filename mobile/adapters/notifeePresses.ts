import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { NotificationService } from '../lib/services';

/** Starts listening for taps, and returns the function that subscribes to them. An early tap waits for a subscriber. */
export function listenForPresses(): NotificationService['subscribeToPresses'] {
  const listeners = new Set<(route: string) => void>();
  // The tap that starts the app arrives twice: as an event, and as the initial notification.
  const handledNotificationIds = new Set<Notification['id']>();
  let undeliveredRoute: string | null = null;

  function deliverRoute(route: string): void {
    undeliveredRoute = listeners.size === 0 ? route : null;
    listeners.forEach((listener) => listener(route));
  }

  function handlePress({ id, data }: Notification): void {
    if (handledNotificationIds.has(id) || typeof data?.route !== 'string') return;
    handledNotificationIds.add(id);
    deliverRoute(data.route);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    listeners.add(listener);
    if (undeliveredRoute !== null) deliverRoute(undeliveredRoute);
    void notifee.getInitialNotification().then((initial) => initial && handlePress(initial.notification));
    return () => listeners.delete(listener);
  };
}
