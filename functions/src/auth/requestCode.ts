import { randomInt, randomUUID } from 'node:crypto';
import type { CallableErrorCode, CallableResponse } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { SIGN_IN_CODE_LENGTH } from '@freguesia/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { logError } from '../shared/logError';
import { consumeRateLimit, releaseRateLimit, type RateLimit } from '../shared/rateLimit';
import { CODE_VALIDITY_MINUTES, getSignInCodeReference, hashSignInCode, type SignInCodeDocument } from './signInCodes';
import { buildSignInEmail } from './signInEmail';

const RESEND_AFTER_SECONDS = 60;
const MAX_CODES_PER_HOUR = 5;

/** E-mails a new code. It never looks the address up, so neither its reply nor its timing reveals an account. */
export async function requestCode(
  dependencies: Dependencies,
  { email }: { email: string },
): Promise<CallableResponse<'requestCode'>> {
  const entryId = randomUUID();
  await consumeSendLimits(dependencies, email, entryId);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await dependencies.sendEmail(buildSignInEmail(email, code));
  } catch (error) {
    logError('Sign-in e-mail was not sent', error);
    await releaseRateLimit(dependencies, buildHourlyLimit(email), entryId);
    await releaseRateLimit(dependencies, buildResendLimit(email), entryId);
    throw new CodedError<CallableErrorCode>('emailNotSent', 'The SMTP server did not accept the message');
  }

  // Stored only once sent: a failed send, which no limit counts, must neither void the last code nor grant new tries.
  await getSignInCodeReference(dependencies, email).set({
    codeHash: hashSignInCode(dependencies, email, code),
    failedAttemptCount: 0,
    isUsed: false,
    expiresAt: Timestamp.fromMillis(dependencies.clock.now() + CODE_VALIDITY_MINUTES * 60_000),
  } satisfies SignInCodeDocument);
  return { resendAfterSeconds: RESEND_AFTER_SECONDS };
}

async function consumeSendLimits(dependencies: Dependencies, email: string, entryId: string): Promise<void> {
  const resend = await consumeRateLimit(dependencies, buildResendLimit(email), entryId);
  if (!resend.isAllowed) {
    throw new CodedError<CallableErrorCode>('resendTooSoon', `The last code is under ${RESEND_AFTER_SECONDS} s old`, {
      retryAfterSeconds: resend.retryAfterSeconds,
    });
  }
  const hourly = await consumeRateLimit(dependencies, buildHourlyLimit(email), entryId);
  if (!hourly.isAllowed) {
    await releaseRateLimit(dependencies, buildResendLimit(email), entryId);
    throw new CodedError<CallableErrorCode>('tooManyCodes', `The limit is ${MAX_CODES_PER_HOUR} codes an hour`, {
      retryAfterSeconds: hourly.retryAfterSeconds,
    });
  }
}

function buildResendLimit(email: string): RateLimit {
  const durationMs = RESEND_AFTER_SECONDS * 1000;
  return { key: ['signInResend', email], maxCount: 1, window: { type: 'sliding', durationMs } };
}

function buildHourlyLimit(email: string): RateLimit {
  const durationMs = 3_600_000;
  return { key: ['signInHourly', email], maxCount: MAX_CODES_PER_HOUR, window: { type: 'sliding', durationMs } };
}
