import { setTimeout as delay } from 'node:timers/promises';
import { DEV_PORTS, LOOPBACK_HOST } from '../devSettings';
import { extractSignInCode, type InboxMessage } from './inboxMessage';

export const INBOX_ORIGIN = `http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}`;

const EMAIL_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Polls the messages to `address`, oldest first, until `selectValue` returns a value. */
async function pollInbox<Value>(
  address: string,
  selectValue: (messages: InboxMessage[]) => Value | undefined,
): Promise<Value> {
  const deadline = Date.now() + EMAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${INBOX_ORIGIN}/messages?${new URLSearchParams({ to: address })}`);
    const value = selectValue(await response.json());
    if (value !== undefined) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${address} did not receive the expected e-mail within ${EMAIL_TIMEOUT_MS} ms`);
}

/** Returns the newest message whose subject includes `subjectText`. Each seeded order sends an e-mail too. */
export function waitForEmail(address: string, subjectText = ''): Promise<InboxMessage> {
  return pollInbox(address, (messages) => messages.filter(({ subject }) => subject.includes(subjectText)).at(-1));
}

/** Returns the first code sent to `address` or, with a `codeIndex` of 1, the code of the first resend. */
export function waitForSignInCode(address: string, codeIndex = 0): Promise<string> {
  return pollInbox(address, (messages) => messages.flatMap((message) => extractSignInCode(message) ?? [])[codeIndex]);
}
