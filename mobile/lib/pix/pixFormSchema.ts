import { pixKeyTypeSchema } from '@freguesia/domain/documents/account';
import { MAX_CITY_LENGTH } from '@freguesia/domain/limits';
import { normalizePixText } from '@freguesia/domain/pixCode';
import { parsePixKey, PIX_KEY_ERROR_MESSAGES } from '@freguesia/domain/pixKey';
import { z } from 'zod';
import { createTextField, personNameField } from '../forms/fieldSchemas';

// The name and the city go into every Pix code, so they are checked on save and a charge cannot fail later.
const isPixText = (text: string): boolean => normalizePixText(text) !== '';

export const displayNameField = personNameField.refine(isPixText, 'Escreva o nome com letras.');
const cityField = createTextField(MAX_CITY_LENGTH, 'Digite a sua cidade.').refine(
  isPixText,
  'Escreva a cidade com letras.',
);

export const pixFormSchema = z.object({
  key: z.object({ type: pixKeyTypeSchema, text: z.string() }).transform(({ type, text }, context) => {
    const result = parsePixKey(text, type);
    if ('value' in result) return { pixKeyType: type, pixKey: result.value };
    context.addIssue({ code: 'custom', path: ['text'], message: PIX_KEY_ERROR_MESSAGES[result.errorCode] });
    return z.NEVER;
  }),
  city: cityField,
});

export type PixFormValues = z.input<typeof pixFormSchema>;
export type PixFormOutput = z.output<typeof pixFormSchema>;
