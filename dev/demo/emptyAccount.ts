import { buildNewAccount, type Account } from '@freguesia/domain/documents/account';
import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import type { WithId } from '@freguesia/domain/documents/fields';
import type { DemoAccountData, DemoOptions } from './accountData';
import { buildDemoCatalog } from './demoCatalog';
import { DEMO_LOGIN } from './demoLogin';

/** Returns the demo reseller's account document after an onboarding that skipped every optional step. */
export function buildOnboardedAccountDocument(createdAt: number): WithId<Account> {
  const { email, displayName, storeSlug } = DEMO_LOGIN;
  const account = buildNewAccount({ email, displayName, storeSlug, storeVersion: 'demo-empty', createdAt });
  return { ...account, id: ACCOUNT_DOCUMENT_ID, onboardingCompleted: true };
}

/** Returns a demo account with no records. The networks and their products exist, but none is linked. */
export function buildEmptyAccount({ now, photoBaseUrl }: DemoOptions): DemoAccountData {
  const { networks, networkProducts } = buildDemoCatalog(photoBaseUrl);
  return {
    account: [buildOnboardedAccountDocument(now)],
    customers: [],
    sales: [],
    orders: [],
    ownProducts: [],
    storeItems: [],
    networkLinks: [],
    repurchasePreferences: [],
    networks,
    networkProducts,
  };
}
