import { MAX_NAME_LENGTH, MAX_PRODUCT_NAME_LENGTH, MAX_REPURCHASE_DAYS } from '@freguesia/domain/limits';
import { MONEY_ERROR_MESSAGES, parseMoney } from '@freguesia/domain/money';
import type { ParseResult } from '@freguesia/domain/parseResult';
import { parsePhone, PHONE_ERROR_MESSAGES } from '@freguesia/domain/phone';
import { collapseWhitespace, formatInteger } from '@freguesia/domain/text';
import { z } from 'zod';

/** Turns a text field's content into a stored value, or into the Portuguese message shown under the field. */
type FieldSchema<Value> = z.ZodType<Value, string>;

export function createParsedField<Value, ErrorCode extends string>(
  parse: (text: string) => ParseResult<Value, ErrorCode>,
  messages: Record<ErrorCode, string>,
): FieldSchema<Value> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if ('value' in result) return result.value;
    context.addIssue(messages[result.errorCode]);
    return z.NEVER;
  });
}

/** A single line of text. */
export function createTextField(maxLength: number, emptyMessage = 'Preencha este campo.'): FieldSchema<string> {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, emptyMessage)
    .max(maxLength, `Use até ${formatInteger(maxLength)} letras.`);
}

export function createIntegerField(minimum: number, maximum: number): FieldSchema<number> {
  const message = `Digite um número de ${minimum} a ${maximum}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(minimum, message).max(maximum, message));
}

/** Returns a field that gives null when blank, and otherwise follows `field`. */
export function makeFieldOptional<Value>(field: FieldSchema<Value>): FieldSchema<Value | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

export const personNameField = createTextField(MAX_NAME_LENGTH, 'Digite o nome.');
export const productNameField = createTextField(MAX_PRODUCT_NAME_LENGTH, 'Digite o nome do produto.');
export const phoneField = createParsedField(parsePhone, PHONE_ERROR_MESSAGES);
export const moneyField = createParsedField(parseMoney, MONEY_ERROR_MESSAGES);
export const positiveMoneyField = moneyField.refine(
  (amountCents) => amountCents > 0,
  'Digite um valor maior que zero.',
);

/** Accepts the unit too, as in "30 dias". */
export const repurchaseDaysField = z
  .string()
  .overwrite((text) => text.replace(/dias?\s*$/i, ''))
  .pipe(createIntegerField(1, MAX_REPURCHASE_DAYS));
