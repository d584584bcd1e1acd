import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from '../shared/keyedHash';

export const CODE_VALIDITY_MINUTES = 10;

/** The latest code sent to one address. Neither the code nor the address is stored. */
export interface SignInCodeDocument {
  codeHash: string;
  failedAttemptCount: number;
  isUsed: boolean;
  /** Also the TTL field. Deletion can lag by a day, so expiry is checked in code. */
  expiresAt: Timestamp;
}

export function getSignInCodeReference({ firestore, settings }: Dependencies, email: string): DocumentReference {
  return firestore.collection('signInCodes').doc(computeKeyedHash(settings.hashSecret, ['signInAddress', email]));
}

export function hashSignInCode({ settings }: Dependencies, email: string, code: string): string {
  return computeKeyedHash(settings.hashSecret, ['signInCode', email, code]);
}
