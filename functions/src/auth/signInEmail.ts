import type { EmailMessage } from '../dependencies';
import { buildEmail } from '../shared/emailLayout';
import { CODE_VALIDITY_MINUTES } from './signInCodes';

/** The subject starts with `code`, so that she can read it in the notification without leaving the app. */
export function buildSignInEmail(email: string, code: string): EmailMessage {
  return buildEmail({
    to: email,
    subject: `${code} é o seu código do Freguesia`,
    title: 'Seu código para entrar',
    blocks: [
      { type: 'paragraph', text: 'Oi! Volte ao aplicativo e digite este código:' },
      { type: 'code', text: code },
      {
        type: 'paragraph',
        text:
          `Ele vale por ${CODE_VALIDITY_MINUTES} minutos e só funciona uma vez. ` +
          'Não passe para ninguém: nós nunca pedimos o seu código por WhatsApp ou telefone.',
      },
    ],
    footer: 'Não foi você que pediu? Pode ignorar este e-mail. Sem o código, ninguém entra com o seu endereço.',
  });
}
