import type { CallableResponse } from '@freguesia/domain/callableApi';
import type { Dependencies } from '../dependencies';
import { requireActiveAccount } from '../shared/accountDocuments';

/** Returns the provider name that the consent sheet shows. */
export async function getAssistantProvider(
  { firestore, settings }: Dependencies,
  accountId: string,
): Promise<CallableResponse<'getAssistantProvider'>> {
  await requireActiveAccount(firestore, accountId);
  return { providerName: settings.modelProviderName };
}
