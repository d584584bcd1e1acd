import type { CallableErrorCode } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import type { Account, DeletedAccount } from '@freguesia/domain/documents/account';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getAccountReference(firestore: Firestore, accountId: string): DocumentReference {
  return firestore.collection('accounts').doc(accountId);
}

/** The document holds `{ accountId }`, and outlives its account, so that nobody inherits a store's shared links. */
export function getStoreSlugReference(firestore: Firestore, storeSlug: string): DocumentReference {
  return firestore.collection('storeSlugs').doc(storeSlug);
}

/** Returns the id of the account that claimed `storeSlug`, which must already match `storeSlugSchema`. */
export async function findAccountIdBySlug(firestore: Firestore, storeSlug: string): Promise<string | undefined> {
  const snapshot = await getStoreSlugReference(firestore, storeSlug).get();
  return snapshot.get('accountId');
}

/** A deleted account keeps no address, so it is never found. */
export async function findAccountIdByEmail(firestore: Firestore, email: string): Promise<string | undefined> {
  const { docs } = await firestore.collection('accounts').where('email', '==', email).limit(1).get();
  return docs[0]?.id;
}

export async function readAccount(
  firestore: Firestore,
  accountId: string,
): Promise<Account | DeletedAccount | undefined> {
  const snapshot = await getAccountReference(firestore, accountId).get();
  return snapshot.data() as Account | DeletedAccount | undefined;
}

/** Throws the `CodedError` `accountInactive` when `account` is missing, suspended or deleted. */
export function assertAccountActive(account: DocumentData | undefined): asserts account is Account {
  if (account?.status !== 'active') {
    throw new CodedError<CallableErrorCode>('accountInactive', `Account status is ${account?.status ?? 'missing'}`);
  }
}

export async function requireActiveAccount(firestore: Firestore, accountId: string): Promise<Account> {
  const account = await readAccount(firestore, accountId);
  assertAccountActive(account);
  return account;
}
