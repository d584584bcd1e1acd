import { randomUUID } from 'node:crypto';
import type { CallableErrorCode, CallableRequest, CallableResponse } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { buildNewAccount } from '@freguesia/domain/documents/account';
import { collapseWhitespace } from '@freguesia/domain/text';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { findUser } from '../auth/authUsers';
import type { Dependencies } from '../dependencies';
import {
  assertAccountActive,
  getAccountReference,
  getStoreSlugReference,
  readAccount,
} from '../shared/accountDocuments';

/** Creates the caller's account and claims its slug in one commit. A repeated call returns the first one's slug. */
export async function createAccount(
  { auth, firestore, clock }: Dependencies,
  callerId: string,
  request: CallableRequest<'createAccount'>,
): Promise<CallableResponse<'createAccount'>> {
  const { storeSlug } = request;
  const displayName = collapseWhitespace(request.displayName);
  if (displayName === '') throw new CodedError<CallableErrorCode>('invalidRequest', 'displayName must not be blank');

  const user = await findUser(auth, { uid: callerId });
  if (!user?.email || !user.emailVerified) {
    throw new CodedError<CallableErrorCode>('unauthenticated', 'The caller has no verified e-mail address');
  }

  const account = buildNewAccount({
    email: user.email,
    displayName,
    storeSlug,
    storeVersion: randomUUID(),
    createdAt: clock.now(),
  });
  try {
    await firestore
      .batch()
      .create(getAccountReference(firestore, callerId), { ...account, updatedAt: FieldValue.serverTimestamp() })
      .create(getStoreSlugReference(firestore, storeSlug), { accountId: callerId })
      .commit();
    return { storeSlug };
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }

  const existingAccount = await readAccount(firestore, callerId);
  if (!existingAccount) throw new CodedError<CallableErrorCode>('slugTaken', `storeSlug ${storeSlug} is taken`);
  assertAccountActive(existingAccount);
  return { storeSlug: existingAccount.storeSlug };
}
