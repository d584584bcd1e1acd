import type { NotificationService, ScheduledNotification } from '../services';

interface AlertReconcilerOptions {
  notifications: NotificationService;
  /** Returns the schedule for the current data and time. */
  buildSchedule(): ScheduledNotification[];
  isSignedIn(): boolean;
}

/**
 * Returns a function that makes the phone's scheduled notifications equal to `buildSchedule()`.
 * Its calls run one at a time and never reject: the next call repairs what a failed one left undone.
 */
export function createAlertReconciler({
  notifications,
  buildSchedule,
  isSignedIn,
}: AlertReconcilerOptions): () => Promise<void> {
  async function reconcileAlerts(): Promise<void> {
    const [permission, scheduled] = await Promise.all([notifications.getPermission(), notifications.listScheduled()]);
    if (!isSignedIn()) return;

    const expected = permission === 'granted' ? buildSchedule() : [];
    const staleIds = scheduled.filter((digest) => !includesDigest(expected, digest)).map(({ id }) => id);
    if (staleIds.length > 0) await notifications.cancel(staleIds);
    // One rejection, as for a timestamp that has just passed, must not skip the other digests.
    await Promise.allSettled(
      expected.filter((digest) => !includesDigest(scheduled, digest)).map((digest) => notifications.schedule(digest)),
    );
    // A sign-out during the calls above has cancelled only what was scheduled before it.
    if (!isSignedIn()) await notifications.cancelAll();
  }

  let lastRun = Promise.resolve();
  return () => {
    lastRun = lastRun.then(reconcileAlerts).catch((error: unknown) => console.warn('reconcileAlerts failed', error));
    return lastRun;
  };
}

function includesDigest(digests: readonly ScheduledNotification[], digest: ScheduledNotification): boolean {
  const fieldNames = ['id', 'timestamp', 'title', 'body', 'route'] as const;
  return digests.some((other) => fieldNames.every((name) => other[name] === digest[name]));
}
