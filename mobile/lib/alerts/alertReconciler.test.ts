import { createStandInNotifications } from '@freguesia/dev/standIns/standInNotifications';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { NotificationPermission, ScheduledNotification } from '../services';
import { createAlertReconciler } from './alertReconciler';

const NOW = 1000;

function createDigestFixture(overrides: Partial<ScheduledNotification> = {}): ScheduledNotification {
  return { id: 'digest-1', timestamp: NOW + 1, title: 'Dia de receber', body: 'Ana', route: '/', ...overrides };
}

function createReconcilerFixture(schedule: ScheduledNotification[], permission: NotificationPermission = 'granted') {
  const { service, controls } = createStandInNotifications(
    { contacts: 'granted', camera: 'granted', notifications: permission, notificationPromptAnswer: 'granted' },
    { now: () => NOW },
  );
  const state = { schedule, isSignedIn: true };
  const reconcileAlerts = createAlertReconciler({
    notifications: service,
    buildSchedule: () => state.schedule,
    isSignedIn: () => state.isSignedIn,
  });
  return { service, state, reconcileAlerts, listScheduled: controls.listScheduledNotifications };
}

test('reconcileAlerts cancels a digest that left the schedule', async () => {
  const { state, reconcileAlerts, listScheduled } = createReconcilerFixture([createDigestFixture()]);
  await reconcileAlerts();

  state.schedule = [];
  await reconcileAlerts();

  assert.deepEqual(listScheduled(), []);
});

test('reconcileAlerts replaces a digest whose text changed', async () => {
  const { state, reconcileAlerts, listScheduled } = createReconcilerFixture([createDigestFixture()]);
  await reconcileAlerts();

  state.schedule = [createDigestFixture({ body: 'Bia' })];
  await reconcileAlerts();

  assert.deepEqual(listScheduled(), state.schedule);
});

test('reconcileAlerts schedules an unchanged digest once across overlapping calls', async (context) => {
  const { service, reconcileAlerts } = createReconcilerFixture([createDigestFixture()]);
  const schedule = context.mock.method(service, 'schedule');

  await Promise.all([reconcileAlerts(), reconcileAlerts()]);

  assert.equal(schedule.mock.callCount(), 1);
});

test('reconcileAlerts schedules the other digests when one is rejected', async () => {
  const pastDigest = createDigestFixture({ id: 'past', timestamp: NOW });
  const { reconcileAlerts, listScheduled } = createReconcilerFixture([pastDigest, createDigestFixture()]);

  await reconcileAlerts();

  assert.deepEqual(listScheduled(), [createDigestFixture()]);
});

test('reconcileAlerts schedules nothing when the permission is denied', async () => {
  const { reconcileAlerts, listScheduled } = createReconcilerFixture([createDigestFixture()], 'denied');

  await reconcileAlerts();

  assert.deepEqual(listScheduled(), []);
});

test('reconcileAlerts leaves nothing scheduled after a sign-out during its run', async (context) => {
  const { service, state, reconcileAlerts, listScheduled } = createReconcilerFixture([createDigestFixture()]);
  const { schedule } = service;
  context.mock.method(service, 'schedule', (digest: ScheduledNotification) => {
    state.isSignedIn = false;
    return schedule(digest);
  });

  await reconcileAlerts();

  assert.deepEqual(listScheduled(), []);
});
