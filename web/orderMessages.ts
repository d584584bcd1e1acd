import { MAX_AMOUNT_CENTS } from '@freguesia/domain/limits';
import { formatMoney } from '@freguesia/domain/money';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import { formatCount } from '@freguesia/domain/text';
import type { CartLine } from './cart';
import type { ApiFailure, CartChange } from './storeApi';

/** `unreachable` means that no reply arrived, so the order may or may not exist. */
export type OrderFailure = ApiFailure | { errorCode: 'unreachable' };

export function describeOrderFailure(failure: OrderFailure): string {
  switch (failure.errorCode) {
    case 'unreachable':
      return 'Sem conexão com a loja. Seu carrinho e seus dados continuam aqui. Confira a internet e tente de novo.';
    case 'tooManyOrders':
      return `Você já enviou muitos pedidos. Seu carrinho fica guardado: tente de novo em ${formatWait(failure.retryAfterSeconds)}.`;
    case 'storeBusy':
      return `A loja recebeu muitos pedidos agora. Seu carrinho fica guardado: tente de novo em ${formatWait(failure.retryAfterSeconds)}.`;
    case 'storeNotFound':
    case 'storeUnavailable':
      return 'Loja indisponível. Ela não está recebendo pedidos agora.';
    case 'orderDeleted':
      return 'A loja já recebeu e apagou este pedido. Se você ainda quer os produtos, envie de novo.';
    case 'totalTooLarge':
      return `O valor máximo de um pedido é ${formatMoney(MAX_AMOUNT_CENTS)}. Tire alguns itens.`;
    default:
      return 'Não deu para enviar o pedido. Seu carrinho e seus dados continuam aqui. Tente de novo.';
  }
}

/** Returns one sentence for each of `lines` that `changes` affects. */
export function describeCartChanges(lines: readonly CartLine[], changes: readonly CartChange[]): string[] {
  return lines.flatMap(({ productRef, name, unitPriceCents }) => {
    const change = changes.find((candidate) => candidate.productRef === productRef);
    if (!change) return [];
    if (change.currentPriceCents === null) return `${name} saiu da loja e do seu carrinho.`;
    const verb = change.currentPriceCents > unitPriceCents ? 'subiu' : 'baixou';
    return `${name} ${verb} de ${formatMoney(unitPriceCents)} para ${formatMoney(change.currentPriceCents)}.`;
  });
}

/** Returns `lines` and their total as the body of a WhatsApp message. */
export function formatOrderLines(lines: readonly CartLine[]): string {
  const lineTexts = lines.map((line) => `${line.quantity} × ${line.name}`);
  return [...lineTexts, `Total: ${formatMoney(calculateSubtotalCents(lines))}`].join('\n');
}

function formatWait(seconds: number): string {
  return formatCount(Math.ceil(seconds / 60), 'minuto', 'minutos');
}
