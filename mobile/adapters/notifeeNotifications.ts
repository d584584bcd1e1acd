import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type TimestampTrigger,
  type TriggerNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  KeyValueStorage,
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '../lib/services';
import { colors } from '../lib/theme';
import { listenForPresses } from './notifeePresses';

const CHANNEL = { id: 'reminders', name: 'Avisos do dia', sound: 'default' };
/** The drawable that plugins/withNotificationIcon.ts adds. */
const SMALL_ICON_NAME = 'notification_icon';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
/** Android 13, the first version that asks for the notification permission. */
const PERMISSION_PROMPT_API_LEVEL = 33;

function toScheduledNotification({ notification, trigger }: TriggerNotification): ScheduledNotification {
  const { id = '', data } = notification;
  const { title, body, route } = data as Pick<ScheduledNotification, 'title' | 'body' | 'route'>;
  return { id, timestamp: (trigger as TimestampTrigger).timestamp, title, body, route };
}

/** On Android, Notifee parses a title and a body as HTML. */
function toDisplayText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

async function scheduleNotification({ id, timestamp, title, body, route }: ScheduledNotification): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: toDisplayText(title),
      body: toDisplayText(body),
      data: { title, body, route },
      android: {
        channelId: CHANNEL.id,
        smallIcon: SMALL_ICON_NAME,
        color: colors.accent,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: toDisplayText(body) },
      },
      ios: { sound: 'default' },
    },
    // Android 14 silently drops exact alarms, Notifee's default type.
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  );
}

export function createNotifeeNotifications(storage: KeyValueStorage): NotificationService {
  /** Android reports a permission that was never requested as denied. */
  async function isAndroidPromptPending(): Promise<boolean> {
    if (Platform.OS !== 'android' || Platform.Version < PERMISSION_PROMPT_API_LEVEL) return false;
    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null;
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    listScheduled: async () => (await notifee.getTriggerNotifications()).map(toScheduledNotification),
    schedule: scheduleNotification,
    cancel: (notificationIds) => notifee.cancelTriggerNotifications(notificationIds),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses: listenForPresses(),
  };
}
