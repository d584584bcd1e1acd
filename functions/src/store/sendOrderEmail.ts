import { isTombstone } from '@freguesia/domain/documents/tombstone';
import type { Dependencies } from '../dependencies';
import { createFirestoreRepository } from './firestoreRepository';
import { buildOrderEmail } from './orderEmail';

/** E-mails a `new` order to its reseller, unless she turned these e-mails off. Rejects when sending fails. */
export async function sendOrderEmail(dependencies: Dependencies, accountId: string, orderId: string): Promise<void> {
  const repository = createFirestoreRepository(dependencies);
  const [account, order] = await Promise.all([
    repository.readAccount(accountId),
    repository.readOrder(accountId, orderId),
  ]);
  if (account?.status !== 'active' || !account.orderEmailsEnabled) return;
  // A retry can come after she has converted, rejected or deleted the order.
  if (!order || isTombstone(order) || order.status !== 'new') return;
  await dependencies.sendEmail(buildOrderEmail(account.email, order));
}
