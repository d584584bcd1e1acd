import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Dependencies } from '../dependencies';
import { findAccountIdByEmail, readAccount } from '../shared/accountDocuments';

export async function findUser(
  auth: Auth,
  identifier: { uid: string } | { email: string },
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

export async function deleteUserIfExists(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Returns the id of the Auth user for `email`, which the caller has proved to be hers. */
export async function findOrCreateUserId({ auth, firestore }: Dependencies, email: string): Promise<string> {
  // The account comes first: a client can delete its own Auth user, which must not orphan records or end a suspension.
  const accountId = await findAccountIdByEmail(firestore, email);
  if (accountId) return accountId;

  const user = await findUser(auth, { email });
  if (user?.emailVerified) {
    const account = await readAccount(firestore, user.uid);
    if (account?.status !== 'deleted') return user.uid;
    // Her account's deletion was interrupted, and she starts afresh without waiting for it to resume.
    await deleteUserIfExists(auth, user.uid);
  } else if (user) {
    // Auth's public API can put any unverified address on a user. Signing her in to it would share her data.
    await auth.updateUser(user.uid, { email: `${user.uid}@unverified.invalid` });
  }
  const { uid } = await auth.createUser({ email, emailVerified: true });
  return uid;
}
