import { storeSlugSchema } from '@freguesia/domain/documents/account';
import { normalizeSearchText } from '@freguesia/domain/text';
import type { StoreProfile } from '@freguesia/web/storeApi';
import type { Listing } from './listing';
import { StoreError } from './storeError';
import type { StoreServices } from './storeServices';

export interface Store {
  accountId: string;
  profile: StoreProfile;
  listing: Listing;
}

/**
 * Returns the store at `slugText`, or rejects with the `StoreError` `storeNotFound` or `storeUnavailable`.
 * With its slug and listing cached it costs two reads: the account and the sum of the catalog versions.
 */
export async function getStore({ repository, listingCache }: StoreServices, slugText: string): Promise<Store> {
  const storeSlug = parseStoreSlug(slugText);
  const accountId = storeSlug && (await repository.findAccountId(storeSlug));
  if (!storeSlug || !accountId) throw new StoreError({ errorCode: 'storeNotFound' });

  const [account, catalogVersionSum] = await Promise.all([
    repository.readAccount(accountId),
    repository.readCatalogVersionSum(),
  ]);
  if (account?.status !== 'active') throw new StoreError({ errorCode: 'storeUnavailable' });

  const { displayName, whatsappPhone, storeVersion } = account;
  const listing = await listingCache.getListing({ accountId, storeVersion, catalogVersionSum });
  return { accountId, profile: { storeSlug, displayName, whatsappPhone }, listing };
}

/** Ignores letter case, accents, and the spaces and punctuation that a link picks up from the sentence around it. */
function parseStoreSlug(slugText: string): string | undefined {
  return storeSlugSchema.safeParse(normalizeSearchText(slugText).replace(/[\s\p{Cf}.,;:!)*]/gu, '')).data;
}
