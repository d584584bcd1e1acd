import { CodedError } from '@freguesia/domain/codedError';
import { formatCount } from '@freguesia/domain/text';

/** Returns, in Portuguese, why a sign-in or account function failed. */
export function describeCallableError(error: unknown): string {
  const { errorCode, details } = error instanceof CodedError ? error : new CodedError('unreachable', String(error));
  switch (errorCode) {
    case 'resendTooSoon':
      return 'Acabamos de enviar um código. Espere um pouco para pedir outro.';
    case 'tooManyCodes': {
      const minuteCount = Math.ceil(Number(details.retryAfterSeconds) / 60);
      return `Recebemos muitos pedidos de código. Tente de novo em ${formatCount(minuteCount, 'minuto', 'minutos')}.`;
    }
    case 'emailNotSent':
      return 'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.';
    case 'codeIncorrect':
      return `Código errado. Você tem mais ${formatCount(Number(details.remainingAttemptCount), 'tentativa', 'tentativas')}.`;
    case 'codeExpired':
      return 'Esse código venceu ou já foi usado. Peça um novo.';
    case 'codeLocked':
      return 'Foram muitas tentativas erradas. Peça um código novo.';
    case 'slugTaken':
      return 'Esse link já é de outra loja. Tente outro.';
    case 'accountInactive':
      return 'Sua conta não está ativa.';
    default:
      return 'Não conseguimos conectar. Confira sua internet.';
  }
}
