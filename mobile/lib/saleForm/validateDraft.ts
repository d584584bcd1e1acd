import { MAX_AMOUNT_CENTS, MAX_LINE_COUNT } from '@freguesia/domain/limits';
import { MONEY_ERROR_MESSAGES } from '@freguesia/domain/money';
import { describeMutationFailure } from '../account/failureMessages';
import { calculateDraftTotalCents, getInitialPayment, type SaleDraft } from './saleDraft';

/** A message for each part of the form that blocks saving. */
export interface DraftErrors {
  customer?: string;
  lines?: string;
  payment?: string;
}

/** `paidCents` is what the sale being edited has received, and 0 for a new sale. */
export function validateDraft(draft: SaleDraft, paidCents: number): DraftErrors {
  const totalCents = calculateDraftTotalCents(draft);
  const errors: DraftErrors = {};
  if (!draft.customer) errors.customer = 'Escolha a cliente.';

  if (draft.lines.length === 0) {
    errors.lines = 'Adicione pelo menos um produto.';
  } else if (draft.lines.length > MAX_LINE_COUNT) {
    errors.lines = `Uma venda pode ter até ${MAX_LINE_COUNT} produtos diferentes.`;
  } else if (totalCents < 0) {
    errors.lines = 'O desconto é maior que o valor dos produtos.';
  } else if (totalCents > MAX_AMOUNT_CENTS) {
    errors.lines = MONEY_ERROR_MESSAGES.tooLarge;
  } else if (totalCents < paidCents) {
    const reason = describeMutationFailure({ errorCode: 'totalBelowPaid', details: { paidCents } });
    errors.lines = `${reason} Para diminuir, corrija antes o pagamento.`;
  } else if ((getInitialPayment(draft)?.amountCents ?? 0) > totalCents) {
    errors.payment = 'A entrada é maior que o total da venda.';
  }
  return errors;
}
