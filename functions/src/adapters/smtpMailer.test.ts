import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from './smtpMailer';

const MESSAGE = { to: 'marcia@example.com', subject: 'Seu código', text: 'Olá, Márcia', html: '<p>Olá, Márcia</p>' };

/** Starts an SMTP server without TLS on a free loopback port. */
async function startSmtpServer(context, serverOptions = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...serverOptions,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  context.after(() => new Promise((resolve) => server.close(resolve)));
  return { messages, settings: { host: '127.0.0.1', port: listener.address().port, fromAddress: 'oi@example.com' } };
}

test('createSmtpMailer delivers the sender, subject and both bodies with their accents', async (context) => {
  const { messages, settings } = await startSmtpServer(context);

  await createSmtpMailer(settings)(MESSAGE);

  const [{ from, to, subject, text, html }] = messages;
  assert.deepEqual(from.value, [{ name: 'Freguesia', address: 'oi@example.com' }]);
  assert.deepEqual({ to: to.text, subject, text, html }, MESSAGE);
});

test('createSmtpMailer adds no header for a line break in the subject', async (context) => {
  const { messages, settings } = await startSmtpServer(context);

  await createSmtpMailer(settings)({ ...MESSAGE, subject: 'Pedido\r\nCc: outra@example.com' });

  assert.equal(messages[0].cc, undefined);
});

test('createSmtpMailer rejects when the server refuses the recipient', async (context) => {
  const onRcptTo = (_address, _session, callback) => callback(new Error('Unknown user'));
  const { settings } = await startSmtpServer(context, { onRcptTo });

  await assert.rejects(createSmtpMailer(settings)(MESSAGE), { code: 'EENVELOPE' });
});

test('createSmtpMailer sends no credentials to a server without TLS', async (context) => {
  const onAuth = context.mock.fn((_auth, _session, callback) => callback(null, { user: 'user' }));
  const { settings } = await startSmtpServer(context, { onAuth, allowInsecureAuth: true });

  await assert.rejects(createSmtpMailer({ ...settings, credentials: { user: 'user', password: 'secret' } })(MESSAGE));

  assert.equal(onAuth.mock.callCount(), 0);
});
