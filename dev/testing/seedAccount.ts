import { randomBytes } from 'node:crypto';
import { getAccountReference, getStoreSlugReference } from '@freguesia/functions/src/shared/accountDocuments';
import type { AccountData } from '../demo/accountData';
import { getAdminServices } from './adminServices';
import { seedDocuments } from './seedDocuments';
import { seedNetworks } from './seedNetworks';

export interface SeededAccount {
  accountId: string;
  email: string;
  storeSlug: string;
}

/** Writes `accountData` to the emulators, with its Auth user and its slug. Identifiers not in `identity` are unique. */
export async function seedAccount(
  accountData: AccountData,
  identity: Partial<SeededAccount> = {},
): Promise<SeededAccount> {
  const uniqueSuffix = randomBytes(6).toString('hex');
  const {
    accountId = `account-${uniqueSuffix}`,
    email = `teste-${uniqueSuffix}@example.com`,
    storeSlug = `loja-${uniqueSuffix}`,
  } = identity;
  const { firestore, auth } = getAdminServices();
  const { account, networks, networkProducts, ...subcollections } = accountData;
  const accountReference = getAccountReference(firestore, accountId);

  await Promise.all([
    auth.createUser({ uid: accountId, email, emailVerified: true }),
    getStoreSlugReference(firestore, storeSlug).set({ accountId }),
    seedDocuments(accountReference.parent, [{ ...account[0], id: accountId, email, storeSlug }]),
    seedNetworks(networks, networkProducts),
    ...Object.entries(subcollections).map(([collectionName, documents]) =>
      seedDocuments<{ id: string }>(accountReference.collection(collectionName), documents),
    ),
  ]);
  return { accountId, email, storeSlug };
}
