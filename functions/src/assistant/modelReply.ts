import type { CallableErrorCode } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { z } from 'zod';

/** The reseller's word for a sale on credit, which would offend a customer. */
export const CREDIT_WORD_PATTERN = /\bfiad(?:inh)?[oa]s?\b/iu;
/** The model receives no amounts, so any that it writes is invented. */
export const MONEY_PATTERN = /R\$\s*[\d.,]*|\d[\d.,]*\s*reais\b/iu;

const MAX_TEXT_LENGTH = 1500;

const suggestionSchema = z.object({ productName: z.string(), reason: z.string().trim().min(1) });

/** Returns `text`, or throws `assistantFailed` when it must not be shown. */
export function validateReplyText(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) {
    throw createReplyError(`must be at most ${MAX_TEXT_LENGTH} characters, received ${text.length}`);
  }
  if (CREDIT_WORD_PATTERN.test(text)) throw createReplyError('contains the word "fiado"');
  if (MONEY_PATTERN.test(text)) throw createReplyError('contains a money amount');
  return text;
}

/** Parses the JSON object in `reply`, which models often wrap in a code fence, or throws `assistantFailed`. */
export function parseSuggestionReply(reply: string): z.infer<typeof suggestionSchema> {
  try {
    return suggestionSchema.parse(JSON.parse(reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1)));
  } catch {
    throw createReplyError('is not a JSON object with productName and reason');
  }
}

export function createReplyError(cause: string): CodedError {
  return new CodedError<CallableErrorCode>('assistantFailed', `Model reply ${cause}`);
}
