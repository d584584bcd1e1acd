import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createSmtpMailer } from '@freguesia/functions/src/adapters/smtpMailer';
import { buildSignInEmail } from '@freguesia/functions/src/auth/signInEmail';
import { LOOPBACK_HOST } from '../devSettings';
import { extractSignInCode } from './inboxMessage';
import { startInboxServer } from './inboxServer';

let inbox;
let sendEmail;

before(async () => {
  inbox = await startInboxServer({ smtpPort: 0, httpPort: 0 });
  sendEmail = createSmtpMailer({ host: LOOPBACK_HOST, port: inbox.smtpPort, fromAddress: 'sender@example.com' });
});

after(() => inbox.close());

async function fetchMessages(address) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${inbox.httpPort}/messages?to=${address}`);
  return response.json();
}

test('startInboxServer lists only the messages sent to the requested address', async () => {
  await sendEmail({ to: 'ana@example.com', subject: 'Olá, Ana', text: 'Oi', html: '<p>Oi</p>' });
  await sendEmail({ to: 'bia@example.com', subject: 'Olá, Bia', text: 'Oi', html: '<p>Oi</p>' });

  const messages = await fetchMessages('ana@example.com');

  assert.deepEqual(
    messages.map((message) => message.subject),
    ['Olá, Ana'],
  );
});

test('extractSignInCode returns the code of a delivered sign-in e-mail', async () => {
  await sendEmail(buildSignInEmail('carla@example.com', '012345'));

  const [message] = await fetchMessages('carla@example.com');

  assert.equal(extractSignInCode(message), '012345');
});

test('extractSignInCode ignores the confirmation number of an order', () => {
  const message = { recipients: ['ana@example.com'], subject: 'Novo pedido 123456', text: '', html: '' };

  assert.equal(extractSignInCode(message), undefined);
});
