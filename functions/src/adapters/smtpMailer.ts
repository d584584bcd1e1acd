import type { Dependencies } from '../dependencies';

/** Each stage of a send fails before the app's own timeout on the call. */
const SMTP_TIMEOUT_MS = 8000;
const IMPLICIT_TLS_PORT = 465;

export interface SmtpSettings {
  host: string;
  port: number;
  /** The sender's address, without a display name. */
  fromAddress: string;
  /** With credentials the connection must be encrypted. */
  credentials?: { user: string; password: string };
}

/** Returns the `sendEmail` dependency. */
export function createSmtpMailer({ host, port, fromAddress, credentials }: SmtpSettings): Dependencies['sendEmail'] {
  return async (message) => {
    // Loaded on first use, to keep it out of the cold start of the functions that send nothing.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      host,
      port,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: credentials !== undefined,
      auth: credentials && { user: credentials.user, pass: credentials.password },
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ ...message, from: { name: 'Freguesia', address: fromAddress } });
  };
}
