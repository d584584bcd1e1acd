import { randomBytes } from 'node:crypto';
import { getAccountReference, getStoreSlugReference } from '@freguesia/functions/src/shared/accountDocuments';
import type { AccountData } from '../demo/accountData';
import { getAdminServices } from './adminServices';
import { seedDocuments } from './seedDocuments';
import { seedNetworks } from './seedNetworks';
import { seedPhotos } from './seedPhotos';

export interface SeededAccount {
  accountId: string;
  email: string;
  storeSlug: string;
}

/** Returns identifiers that no other test uses, since all tests share one database. */
export function createUniqueIdentity(): SeededAccount {
  const suffix = randomBytes(6).toString('hex');
  return { accountId: `account-${suffix}`, email: `teste-${suffix}@example.com`, storeSlug: `loja-${suffix}` };
}

/** Writes `accountData` to the emulators, with its Auth user and its slug. Identifiers not in `identity` are unique. */
export async function seedAccount(
  accountData: AccountData,
  identity: Partial<SeededAccount> = {},
): Promise<SeededAccount> {
  const { accountId, email, storeSlug } = { ...createUniqueIdentity(), ...identity };
  const { firestore, auth } = getAdminServices();
  const { account, networks, networkProducts, ...subcollections } = accountData;
  const accountReference = getAccountReference(firestore, accountId);

  await Promise.all([
    auth.createUser({ uid: accountId, email, emailVerified: true }),
    getStoreSlugReference(firestore, storeSlug).set({ accountId }),
    seedDocuments(accountReference.parent, [{ ...account[0], id: accountId, email, storeSlug }]),
    seedNetworks(networks, networkProducts),
    seedPhotos(accountReference, accountData.ownProducts),
    ...Object.entries(subcollections).map(([collectionName, documents]) =>
      seedDocuments<{ id: string }>(accountReference.collection(collectionName), documents),
    ),
  ]);
  return { accountId, email, storeSlug };
}
