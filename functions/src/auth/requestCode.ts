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
const HOUR_MS = 3_600_000;
const MAX_HOURLY_CODES_PER_EMAIL = 5;
/** A mobile carrier puts many subscribers behind one IPv4 address. */
export const MAX_HOURLY_CODES_PER_SUBNET = 100;

interface SendLimit extends RateLimit {
  errorCode: CallableErrorCode;
  errorMessage: string;
}

/** E-mails a new code. It never looks the address up, so neither its reply nor its timing reveals an account. */
export async function requestCode(
  dependencies: Dependencies,
  { email }: { email: string },
  callerSubnet: string,
): Promise<CallableResponse<'requestCode'>> {
  const entryId = randomUUID();
  const limits = buildSendLimits(email, callerSubnet);
  await consumeSendLimits(dependencies, limits, entryId);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await dependencies.sendEmail(buildSignInEmail(email, code));
  } catch (error) {
    logError('Sign-in e-mail was not sent', error);
    await releaseSendLimits(dependencies, limits, entryId);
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

/** The subnet's limit is first, so that a flood is refused after one read and no write. */
function buildSendLimits(email: string, callerSubnet: string): SendLimit[] {
  return [
    {
      key: ['signInBySubnet', callerSubnet],
      maxCount: MAX_HOURLY_CODES_PER_SUBNET,
      window: { type: 'sliding', durationMs: HOUR_MS },
      errorCode: 'tooManyCodes',
      errorMessage: `The limit is ${MAX_HOURLY_CODES_PER_SUBNET} codes an hour per IP address`,
    },
    {
      key: ['signInResend', email],
      maxCount: 1,
      window: { type: 'sliding', durationMs: RESEND_AFTER_SECONDS * 1000 },
      errorCode: 'resendTooSoon',
      errorMessage: `The last code is under ${RESEND_AFTER_SECONDS} s old`,
    },
    {
      key: ['signInHourly', email],
      maxCount: MAX_HOURLY_CODES_PER_EMAIL,
      window: { type: 'sliding', durationMs: HOUR_MS },
      errorCode: 'tooManyCodes',
      errorMessage: `The limit is ${MAX_HOURLY_CODES_PER_EMAIL} codes an hour per e-mail address`,
    },
  ];
}

/** Counts `entryId` against all of `limits`, or against none and throws the refusal of the first that is reached. */
async function consumeSendLimits(dependencies: Dependencies, limits: SendLimit[], entryId: string): Promise<void> {
  for (const [index, limit] of limits.entries()) {
    const result = await consumeRateLimit(dependencies, limit, entryId);
    if (!result.isAllowed) {
      await releaseSendLimits(dependencies, limits.slice(0, index), entryId);
      throw new CodedError(limit.errorCode, limit.errorMessage, { retryAfterSeconds: result.retryAfterSeconds });
    }
  }
}

async function releaseSendLimits(dependencies: Dependencies, limits: SendLimit[], entryId: string): Promise<void> {
  await Promise.all(limits.map((limit) => releaseRateLimit(dependencies, limit, entryId)));
}
