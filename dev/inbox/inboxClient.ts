import { setTimeout as delay } from 'node:timers/promises';
import { DEV_PORTS, LOOPBACK_HOST } from '../devSettings';
import { extractSignInCode, type InboxMessage } from './inboxMessage';

export const INBOX_ORIGIN = `http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}`;

const EMAIL_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Returns the messages that the running inbox holds for `address`, oldest first. */
export async function listEmails(address: string): Promise<InboxMessage[]> {
  const response = await fetch(`${INBOX_ORIGIN}/messages?${new URLSearchParams({ to: address })}`);
  return response.json();
}

/** Waits until `address` has at least `minimumCount` messages, and returns the newest. */
export async function waitForEmail(address: string, minimumCount = 1): Promise<InboxMessage> {
  const deadline = Date.now() + EMAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const messages = await listEmails(address);
    const latestMessage = messages.at(-1);
    if (latestMessage && messages.length >= minimumCount) return latestMessage;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${address} did not receive ${minimumCount} e-mail(s) within ${EMAIL_TIMEOUT_MS} ms`);
}

/** Returns the code in the newest message. After a resend, pass a `minimumCount` of 2. */
export async function waitForSignInCode(address: string, minimumCount = 1): Promise<string> {
  const message = await waitForEmail(address, minimumCount);
  const code = extractSignInCode(message);
  if (!code) throw new Error(`The newest e-mail to ${address} has no sign-in code: "${message.subject}"`);
  return code;
}
