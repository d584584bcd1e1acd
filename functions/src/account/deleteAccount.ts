import type { CallableErrorCode, CallableResponse } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import type { Dependencies } from '../dependencies';
import { readAccount } from '../shared/accountDocuments';
import { startAccountDeletion } from './accountDeletion';

/**
 * Deletes the caller's account. It returns in the same time at any account size, since a trigger erases the records.
 * Only an operator deletes a suspended account: its address could otherwise start afresh, without the suspension.
 */
export async function deleteAccount(
  dependencies: Dependencies,
  callerId: string,
): Promise<CallableResponse<'deleteAccount'>> {
  const account = await readAccount(dependencies.firestore, callerId);
  if (account?.status === 'suspended') {
    throw new CodedError<CallableErrorCode>('accountInactive', 'Only an operator can delete a suspended account');
  }
  await startAccountDeletion(dependencies, callerId);
  return null;
}
