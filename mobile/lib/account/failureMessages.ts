import { CodedError } from '@freguesia/domain/codedError';
import { formatMoney } from '@freguesia/domain/money';
import type { MutationFailure } from '../sync/syncState';

/** Returns, in Portuguese, why `enqueueMutation` rejected with `error`. */
export function describeSaveError(error: unknown): string {
  return describeMutationFailure(error instanceof CodedError ? error : { errorCode: 'unknown', details: {} });
}

/** Returns, in Portuguese, why a mutation was refused on the phone or on the server. */
export function describeMutationFailure({ errorCode, details }: MutationFailure): string {
  switch (errorCode) {
    case 'paymentExceedsBalance':
      return details.balanceCents === 0
        ? 'Essa venda já está paga.'
        : `O valor passa do que falta pagar: ${formatMoney(Number(details.balanceCents))}.`;
    case 'totalBelowPaid':
      return `O total não pode ficar abaixo do que já foi pago: ${formatMoney(Number(details.paidCents))}.`;
    case 'orderAlreadyResolved':
      return 'Esse pedido já virou venda ou foi recusado.';
    case 'documentExists':
      return 'Isso já foi salvo em outro celular.';
    case 'documentDeleted':
    case 'documentMissing':
      return 'Esse registro não existe mais.';
    case 'customerChanged':
      return 'Um dos dois cadastros mudou. Descarte esta alteração e junte de novo, para não perder nada.';
    case 'instalmentMissing':
      return 'As parcelas dessa venda mudaram em outro celular.';
    case 'instalmentPaidElsewhere':
      return 'Essa parcela foi alterada e recebida em outro celular. Confira a venda.';
    case 'paymentMissing':
      return 'Esse pagamento foi desfeito em outro celular.';
    case 'paymentChanged':
      return 'Os pagamentos dessa venda mudaram em outro celular. Confira a venda.';
    case 'invalidDocument':
      return 'Algum valor não confere ou passa do limite. Confira os dados.';
    case 'permissionDenied':
      return 'Sua conta não tinha permissão para salvar isso.';
    case 'unreadableMutation':
      return 'O celular não conseguiu ler essa alteração. Confira suas últimas anotações e refaça a que faltar.';
    case 'storageFailed':
      return 'Não foi possível salvar no celular. Libere espaço e tente de novo.';
    default:
      return 'Não foi possível salvar. Tente de novo.';
  }
}
