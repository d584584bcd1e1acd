// The rules of the checkout form, for both the browser and the server.

import { MAX_NAME_LENGTH, MAX_ORDER_NOTE_LENGTH } from '@freguesia/domain/limits';
import { parsePhone, PHONE_ERROR_MESSAGES } from '@freguesia/domain/phone';
import { collapseWhitespace } from '@freguesia/domain/text';

export const CHECKOUT_FIELD_NAMES = ['shopperName', 'shopperPhone', 'note'] as const;
export type CheckoutFieldName = (typeof CHECKOUT_FIELD_NAMES)[number];
export type CheckoutValues = Record<CheckoutFieldName, string>;

/** `errorMessage` is shown under the field. */
type FieldResult = { value: string } | { errorCode: string; errorMessage: string };

export const CHECKOUT_FIELD_PARSERS: Record<CheckoutFieldName, (text: string) => FieldResult> = {
  shopperName: parseShopperName,
  shopperPhone: parseShopperPhone,
  note: parseNote,
};

function parseShopperName(text: string): FieldResult {
  const name = collapseWhitespace(removeControlCharacters(text));
  if (!/\p{L}/u.test(name)) return { errorCode: 'noLetters', errorMessage: 'Digite seu nome.' };
  return checkLength(name, MAX_NAME_LENGTH);
}

function parseShopperPhone(text: string): FieldResult {
  const result = parsePhone(text);
  return 'value' in result ? result : { ...result, errorMessage: PHONE_ERROR_MESSAGES[result.errorCode] };
}

function parseNote(text: string): FieldResult {
  return checkLength(removeControlCharacters(text).trim(), MAX_ORDER_NOTE_LENGTH);
}

function checkLength(value: string, maxLength: number): FieldResult {
  if (value.length <= maxLength) return { value };
  return { errorCode: 'tooLong', errorMessage: `Use até ${maxLength} letras. Você usou ${value.length}.` };
}

/** Removes control characters other than tab and line feed, lone surrogates and text direction overrides. */
function removeControlCharacters(text: string): string {
  return text.replace(/(?![\t\n])[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '');
}
