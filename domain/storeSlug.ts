import { MAX_STORE_SLUG_LENGTH, MIN_STORE_SLUG_LENGTH } from './limits';
import type { ParseResult } from './parseResult';
import { slugifyText } from './text';

type StoreSlugErrorCode = 'tooShort' | 'tooLong';

export const STORE_SLUG_ERROR_MESSAGES: Record<StoreSlugErrorCode, string> = {
  tooShort: `Use pelo menos ${MIN_STORE_SLUG_LENGTH} letras ou números.`,
  tooLong: `Use até ${MAX_STORE_SLUG_LENGTH} letras ou números.`,
};

/** Accepts capitals, accents and spaces, and returns the slug that they stand for. */
export function parseStoreSlug(text: string): ParseResult<string, StoreSlugErrorCode> {
  const storeSlug = slugifyText(text);
  if (storeSlug.length < MIN_STORE_SLUG_LENGTH) return { errorCode: 'tooShort' };
  return storeSlug.length > MAX_STORE_SLUG_LENGTH ? { errorCode: 'tooLong' } : { value: storeSlug };
}

/** Returns as many whole words of `displayName` as fit in a slug. */
export function suggestStoreSlug(displayName: string): string {
  const storeSlug = slugifyText(displayName);
  if (storeSlug.length <= MAX_STORE_SLUG_LENGTH) return storeSlug;
  const lastHyphenIndex = storeSlug.lastIndexOf('-', MAX_STORE_SLUG_LENGTH);
  return storeSlug.slice(0, lastHyphenIndex === -1 ? MAX_STORE_SLUG_LENGTH : lastHyphenIndex);
}
