import { SIGN_IN_CODE_LENGTH } from '@freguesia/domain/limits';

/** Returns the digits typed so far, or the code inside a pasted sentence that has other numbers too. */
export function extractSignInCode(text: string): string {
  const codeText = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
