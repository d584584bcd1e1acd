import { emailSchema } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { storeSlugSchema, type Account } from '@freguesia/domain/documents/account';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { findUser } from '../auth/authUsers';
import type { AdminServices } from '../dependencies';
import { findAccountIdByEmail, findAccountIdBySlug, getAccountReference } from '../shared/accountDocuments';
import { compareAndSet } from '../shared/compareAndSet';

/** Returns the id of the user who has `emailOrSlug` as her verified address or her store slug. */
export async function resolveUserId(services: AdminServices, emailOrSlug: string): Promise<string> {
  const email = emailSchema.safeParse(emailOrSlug).data;
  const storeSlug = storeSlugSchema.safeParse(emailOrSlug.trim().toLowerCase()).data;
  const userId = email
    ? await findUserIdByEmail(services, email)
    : storeSlug && (await findAccountIdBySlug(services.firestore, storeSlug));
  if (userId) return userId;
  throw new CodedError('userMissing', `"${emailOrSlug}" is neither an address that has signed in nor a store slug`);
}

/** The account comes first, since a client can delete its own Auth user. A curator may have no account. */
async function findUserIdByEmail({ auth, firestore }: AdminServices, email: string): Promise<string | undefined> {
  const accountId = await findAccountIdByEmail(firestore, email);
  if (accountId) return accountId;
  const user = await findUser(auth, { email });
  return user?.emailVerified ? user.uid : undefined;
}

/** The change reaches her ID token when it is next refreshed, within an hour. */
export async function setCuratorClaim({ auth }: AdminServices, userId: string, isCurator: boolean): Promise<void> {
  const { customClaims } = await auth.getUser(userId);
  await auth.setCustomUserClaims(userId, { ...customClaims, curator: isCurator });
}

export function setAccountStatus(
  { firestore }: AdminServices,
  accountId: string,
  status: Account['status'],
): Promise<void> {
  return compareAndSet(getAccountReference(firestore, accountId), (account?: DocumentData) => {
    if (!account || account.status === 'deleted') {
      throw new CodedError('accountInactive', `Account ${accountId} is ${account?.status ?? 'not created yet'}`);
    }
    return { fields: { status, updatedAt: FieldValue.serverTimestamp() }, result: undefined };
  });
}
