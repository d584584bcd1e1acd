import { DEV_PORTS, LOOPBACK_HOST } from '../devSettings';
import { waitUntil } from '../testing/waitUntil';
import { extractSignInCode, type InboxMessage } from './inboxMessage';

export const INBOX_ORIGIN = `http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}`;

const EMAIL_TIMEOUT_MS = 60_000;

async function fetchMessages(address: string): Promise<InboxMessage[]> {
  const response = await fetch(`${INBOX_ORIGIN}/messages?${new URLSearchParams({ to: address })}`);
  return response.json();
}

/** Polls the messages to `address`, oldest first, until `selectValue` returns a value. */
function pollInbox<Value>(
  address: string,
  selectValue: (messages: InboxMessage[]) => Value | undefined,
): Promise<Value> {
  return waitUntil(async () => selectValue(await fetchMessages(address)), {
    description: `an e-mail to ${address}`,
    timeoutMs: EMAIL_TIMEOUT_MS,
  });
}

/** Returns the newest message whose subject includes `subjectText`. Each seeded `new` order sends an e-mail too. */
export function waitForEmail(address: string, subjectText = ''): Promise<InboxMessage> {
  return pollInbox(address, (messages) => messages.filter(({ subject }) => subject.includes(subjectText)).at(-1));
}

/** Returns the first code sent to `address` or, with a `codeIndex` of 1, the code of the first resend. */
export function waitForSignInCode(address: string, codeIndex = 0): Promise<string> {
  return pollInbox(address, (messages) => messages.flatMap((message) => extractSignInCode(message) ?? [])[codeIndex]);
}
