import { MAX_AMOUNT_CENTS } from './limits';
import type { ParseResult } from './parseResult';
import { formatInteger } from './text';

export type MoneyErrorCode = 'empty' | 'negative' | 'ambiguous' | 'invalid' | 'tooLarge';

export const MONEY_ERROR_MESSAGES: Record<MoneyErrorCode, string> = {
  empty: 'Digite o valor.',
  negative: 'O valor não pode ser negativo.',
  ambiguous: 'Use só dois números depois da vírgula, como 12,90.',
  invalid: 'Digite só o valor, como 12,90.',
  tooLarge: 'O valor máximo é R$ 9.999.999,99.',
};

/** Each captures the reais, then the centavos. A point is accepted as decimal because some keypads have no comma. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1234,56 or 1234.56
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{0,2}))?$/, // 1.234,56 or 1 234,56
  /^([1-9]\d{0,2}(?:[, ]\d{3})+)\.(\d{1,2})$/, // 1,234.56
];

/** Returns the amount in `text` as integer cents. */
export function parseMoney(text: string): ParseResult<number, MoneyErrorCode> {
  const amountText = text
    .replace(/\p{Cf}|r?\$|\bbrl|reais|real/giu, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  if (amountText === '') return { errorCode: 'empty' };
  if (!/\d/.test(amountText)) return { errorCode: 'invalid' };
  if (/^[-−–]/.test(amountText)) return { errorCode: 'negative' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return { errorCode: /^\d+[.,]\d{3,}$/.test(amountText) ? 'ambiguous' : 'invalid' };

  const [, reaisText = '', centavosText = ''] = match;
  const amountCents = Number(reaisText.replace(/\D/g, '') + centavosText.padEnd(2, '0'));
  return amountCents > MAX_AMOUNT_CENTS ? { errorCode: 'tooLarge' } : { value: amountCents };
}

/** "1.234,56", as an input field shows it. */
export function formatAmount(amountCents: number): string {
  const absoluteCents = Math.abs(amountCents);
  const centavosText = String(absoluteCents % 100).padStart(2, '0');
  return `${amountCents < 0 ? '-' : ''}${formatInteger(Math.floor(absoluteCents / 100))},${centavosText}`;
}

/** "R$ 1.234,56", with a no-break space. */
export function formatMoney(amountCents: number): string {
  return `${amountCents < 0 ? '-' : ''}R$\u00a0${formatAmount(Math.abs(amountCents))}`;
}
