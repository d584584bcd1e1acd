import { normalizeSearchText } from '../text';

/** Matched in order against normalized text, so "sabonete facial" is a soap and "hidratante facial" is face care. */
const CATEGORY_DAYS: readonly { pattern: RegExp; repurchaseDays: number }[] = [
  { pattern: /\b(sabonete|banho)/, repurchaseDays: 30 },
  { pattern: /\b(perfume|perfumaria|parfum|colonia)/, repurchaseDays: 105 },
  { pattern: /\b(desodorante|antitranspirante)/, repurchaseDays: 40 },
  { pattern: /\b(shampoo|xampu|condicionador|cabelo)/, repurchaseDays: 45 },
  { pattern: /\bbato(m|ns)\b/, repurchaseDays: 150 },
  { pattern: /\b(rosto|facia(l|is)|serum|antissinais)/, repurchaseDays: 75 },
  { pattern: /\b(hidratante|locao|locoes|corpo)/, repurchaseDays: 45 },
];

/** Returns the usual repurchase days for `text`, a category or a product name, or null for an unknown kind. */
export function suggestRepurchaseDays(text: string): number | null {
  const searchText = normalizeSearchText(text);
  return CATEGORY_DAYS.find(({ pattern }) => pattern.test(searchText))?.repurchaseDays ?? null;
}
