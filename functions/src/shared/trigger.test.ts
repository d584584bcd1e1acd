import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runRetriedTrigger } from './trigger';

const createEvent = (ageMs) => ({ id: 'event-1', time: new Date(Date.now() - ageMs).toISOString() });
const rejectEvent = () => Promise.reject(new Error('Mailbox marcia@example.com is full'));

test('runRetriedTrigger rejects without the original message while the event is recent', async () => {
  await assert.rejects(runRetriedTrigger(createEvent(0), rejectEvent, 60_000), {
    message: 'Event event-1 will be retried',
  });
});

test('runRetriedTrigger resolves after a failure once the event is maxEventAgeMs old', async () => {
  await assert.doesNotReject(runRetriedTrigger(createEvent(60_000), rejectEvent, 60_000));
});
