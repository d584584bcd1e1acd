import { MAX_DISCOUNT_PCT } from './limits';
import type { ParseResult } from './parseResult';

type DiscountErrorCode = 'empty' | 'invalid' | 'outOfRange';

export const DISCOUNT_ERROR_MESSAGES: Record<DiscountErrorCode, string> = {
  empty: 'Digite o seu desconto. Se não tiver, digite 0.',
  invalid: 'Digite só o número, como 30 ou 27,5.',
  outOfRange: `O desconto vai de 0 a ${MAX_DISCOUNT_PCT}%.`,
};

/** Reads a percentage with up to two decimals, such as "30", "27,5" or "27.5 %". */
export function parseDiscountPct(text: string): ParseResult<number, DiscountErrorCode> {
  const numberText = text.replace('%', '').replace(',', '.').trim();
  if (numberText === '') return { errorCode: 'empty' };
  if (!/^-?(\d+\.?|\d*\.\d{1,2})$/.test(numberText)) return { errorCode: 'invalid' };

  const discountPct = Number(numberText);
  return numberText.startsWith('-') || discountPct > MAX_DISCOUNT_PCT
    ? { errorCode: 'outOfRange' }
    : { value: discountPct };
}

/** "27,5", without the percent sign. */
export function formatDiscountPct(discountPct: number): string {
  return String(discountPct).replace('.', ',');
}
