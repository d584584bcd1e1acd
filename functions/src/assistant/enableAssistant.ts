import type { CallableResponse } from '@freguesia/domain/callableApi';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { assertAccountActive, getAccountReference } from '../shared/accountDocuments';
import { compareAndSet } from '../shared/compareAndSet';

/** Records the consent and turns the assistant on. Compare-and-set keeps it from writing to a just-deleted account. */
export function enableAssistant(
  { firestore, clock }: Dependencies,
  accountId: string,
): Promise<CallableResponse<'enableAssistant'>> {
  return compareAndSet(getAccountReference(firestore, accountId), (account: DocumentData | undefined) => {
    assertAccountActive(account);
    const aiConsentAt = clock.now();
    return {
      fields: { aiEnabled: true, aiConsentAt, updatedAt: FieldValue.serverTimestamp() },
      result: { aiConsentAt },
    };
  });
}
