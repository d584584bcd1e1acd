import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';
import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeNotifications } from '../../adapters/notifeeNotifications';

// Only the native half is replaced, so Notifee's own validation runs on every call.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const DIGEST = {
  id: 'digest',
  timestamp: Date.now() + 86_400_000,
  title: 'Hoje',
  body: 'Ana <3 & Bia',
  route: '/debtors',
};
const PRESSED_NOTIFICATION = { id: DIGEST.id, data: { route: DIGEST.route } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: PRESSED_NOTIFICATION } };

function createService({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  isChannelBlocked = false,
  initialNotification = null,
} = {}) {
  const triggerNotifications = [];
  const getSettings = async () => ({ authorizationStatus });
  Object.assign(jest.requireActual('react-native').NativeModules.NotifeeApiModule, {
    createChannel: async () => {},
    isChannelBlocked: async () => isChannelBlocked,
    createTriggerNotification: async (notification, trigger) => triggerNotifications.push({ notification, trigger }),
    getTriggerNotifications: async () => triggerNotifications,
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    getInitialNotification: async () => initialNotification,
  });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const foregroundSpy = jest.spyOn(notifee, 'onForegroundEvent');
  const backgroundSpy = jest.spyOn(notifee, 'onBackgroundEvent');
  const service = createNotifeeNotifications(createMemoryStorage());
  return {
    service,
    triggerNotifications,
    emitForegroundEvent: foregroundSpy.mock.lastCall[0],
    emitBackgroundEvent: backgroundSpy.mock.lastCall[0],
  };
}

test('listScheduled returns a notification as it was scheduled', async () => {
  const { service } = createService();

  await service.schedule(DIGEST);

  expect(await service.listScheduled()).toEqual([DIGEST]);
});

test('schedule uses an inexact alarm', async () => {
  const { service, triggerNotifications } = createService();

  await service.schedule(DIGEST);

  expect(triggerNotifications[0].trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

test('schedule escapes the body only where it is parsed as HTML', async () => {
  const { service, triggerNotifications } = createService();

  await service.schedule(DIGEST);

  expect(triggerNotifications[0].notification.body).toBe(
    Platform.select({ android: 'Ana &lt;3 &amp; Bia', ios: DIGEST.body }),
  );
});

test('getPermission returns undetermined before the first request', async () => {
  const authorizationStatus = Platform.select({
    android: AuthorizationStatus.DENIED,
    ios: AuthorizationStatus.NOT_DETERMINED,
  });
  const { service } = createService({ authorizationStatus });

  expect(await service.getPermission()).toBe('undetermined');
});

test('requestPermission returns denied after a refusal', async () => {
  const { service } = createService({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await service.requestPermission()).toBe('denied');
});

test('requestPermission returns granted after an approval', async () => {
  expect(await createService().service.requestPermission()).toBe('granted');
});

test('getPermission returns denied for a blocked channel, which only Android has', async () => {
  const { service } = createService({ isChannelBlocked: true });

  expect(await service.getPermission()).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
});

test('subscribeToPresses reports a tap in the foreground', () => {
  const { service, emitForegroundEvent } = createService();
  const listener = jest.fn();
  service.subscribeToPresses(listener);

  emitForegroundEvent(PRESS_EVENT);

  expect(listener.mock.calls).toEqual([[DIGEST.route]]);
});

test('subscribeToPresses ignores a delivery', () => {
  const { service, emitForegroundEvent } = createService();
  const listener = jest.fn();
  service.subscribeToPresses(listener);

  emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DELIVERED });

  expect(listener).not.toHaveBeenCalled();
});

test('subscribeToPresses reports a background tap that came before the subscription', async () => {
  const { service, emitBackgroundEvent } = createService();
  const listener = jest.fn();
  await emitBackgroundEvent(PRESS_EVENT);

  service.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[DIGEST.route]]);
});

test('subscribeToPresses reports the tap that started the app', async () => {
  const { service } = createService({ initialNotification: PRESS_EVENT.detail });

  expect(await new Promise(service.subscribeToPresses)).toBe(DIGEST.route);
});

test('subscribeToPresses ignores the event of a tap already reported as the initial notification', async () => {
  const { service, emitForegroundEvent } = createService({ initialNotification: PRESS_EVENT.detail });
  const listener = jest.fn();
  await new Promise(service.subscribeToPresses);
  service.subscribeToPresses(listener);

  emitForegroundEvent(PRESS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});
