import type { CallableErrorCode, CallableResponse } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getAccountReference } from '../shared/accountDocuments';
import { compareAndSet } from '../shared/compareAndSet';

/** Records the consent and turns the assistant on. Compare-and-set keeps it from writing to a just-deleted account. */
export function enableAssistant(
  { firestore, clock }: Dependencies,
  accountId: string,
): Promise<CallableResponse<'enableAssistant'>> {
  return compareAndSet(getAccountReference(firestore, accountId), (account: DocumentData | undefined) => {
    if (account?.status !== 'active') {
      throw new CodedError<CallableErrorCode>('accountInactive', `Account status is ${account?.status ?? 'missing'}`);
    }
    const aiConsentAt = clock.now();
    return {
      fields: { aiEnabled: true, aiConsentAt, updatedAt: FieldValue.serverTimestamp() },
      result: { aiConsentAt },
    };
  });
}
