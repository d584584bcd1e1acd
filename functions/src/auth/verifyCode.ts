import { timingSafeEqual } from 'node:crypto';
import type { CallableErrorCode, CallableResponse } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import type { Dependencies } from '../dependencies';
import { compareAndSet } from '../shared/compareAndSet';
import { findOrCreateUserId } from './authUsers';
import { getSignInCodeReference, hashSignInCode, type SignInCodeDocument } from './signInCodes';

const MAX_FAILED_ATTEMPT_COUNT = 5;

/** Exchanges a correct code for a custom token. The first sign-in of an address creates its Auth user. */
export async function verifyCode(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<CallableResponse<'verifyCode'>> {
  const { isUsed, failedAttemptCount } = await recordAttempt(dependencies, email, code);
  if (!isUsed) {
    requireUnlocked(failedAttemptCount);
    throw new CodedError<CallableErrorCode>('codeIncorrect', 'The code does not match', {
      remainingAttemptCount: MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount,
    });
  }
  return { token: await dependencies.auth.createCustomToken(await findOrCreateUserId(dependencies, email)) };
}

/** Returns the code's document after the attempt. No attempt is answered before it is counted. */
function recordAttempt(dependencies: Dependencies, email: string, code: string): Promise<SignInCodeDocument> {
  const codeHash = Buffer.from(hashSignInCode(dependencies, email, code));
  return compareAndSet(getSignInCodeReference(dependencies, email), (document?: SignInCodeDocument) => {
    if (!document || document.isUsed || document.expiresAt.toMillis() <= dependencies.clock.now()) {
      throw new CodedError<CallableErrorCode>('codeExpired', 'The address has no unused, unexpired code');
    }
    requireUnlocked(document.failedAttemptCount);
    const fields = timingSafeEqual(codeHash, Buffer.from(document.codeHash))
      ? { ...document, isUsed: true }
      : { ...document, failedAttemptCount: document.failedAttemptCount + 1 };
    return { fields, result: fields };
  });
}

function requireUnlocked(failedAttemptCount: number): void {
  if (failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
    throw new CodedError<CallableErrorCode>('codeLocked', `The code is locked after ${failedAttemptCount} wrong tries`);
  }
}
