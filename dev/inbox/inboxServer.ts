import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../devSettings';
import type { InboxMessage } from './inboxMessage';

interface InboxPorts {
  smtpPort: number;
  httpPort: number;
}

interface InboxOptions extends InboxPorts {
  onEmail?: (message: InboxMessage) => void;
}

interface InboxServer extends InboxPorts {
  close(): void;
}

function createSmtpServer(onEmail: (message: InboxMessage) => void): SMTPServer {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        onEmail({ recipients, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  // A sender that drops its connection emits `error`, which would otherwise end the script.
  return smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
}

function createInboxApp(messages: readonly InboxMessage[]): Express {
  return express()
    .get('/messages', ({ query: { to } }, response) => {
      response.json(messages.filter((message) => !to || message.recipients.includes(String(to))));
    })
    .get('/latest', (_request, response) => {
      response.send(messages.at(-1)?.html ?? 'No e-mail has arrived yet.');
    });
}

/**
 * Accepts any e-mail on loopback, keeps it in memory and delivers none. A port of 0 picks a free one.
 * `GET /messages[?to=ADDRESS]` lists the messages as JSON, oldest first, and `GET /latest` renders the newest.
 */
export async function startInboxServer({ smtpPort, httpPort, onEmail }: InboxOptions): Promise<InboxServer> {
  const messages: InboxMessage[] = [];
  const smtpListener = createSmtpServer((message) => {
    messages.push(message);
    onEmail?.(message);
  }).listen(smtpPort, LOOPBACK_HOST);
  const httpListener = createInboxApp(messages).listen(httpPort, LOOPBACK_HOST);
  await Promise.all([once(smtpListener, 'listening'), once(httpListener, 'listening')]);

  return {
    smtpPort: (smtpListener.address() as AddressInfo).port,
    httpPort: (httpListener.address() as AddressInfo).port,
    close() {
      smtpListener.close();
      httpListener.close();
    },
  };
}
